import {Platform, View} from 'react-native';
import AppText from 'common/AppText/AppText';
import layout from 'common/layout';
import FieldError from './FieldError';
import useStyles from './styles';
import TextField from './TextField';

// iOS's number pad has no minus key.
const SIGNED_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
});

/** A labelled field. With `min` it takes integers. */
const FieldRow = ({title, label = title, min, error, ...fieldProps}) => {
  const styles = useStyles();
  const isNumeric = min !== undefined;
  const numericProps = {
    keyboardType: min < 0 ? SIGNED_KEYBOARD : 'number-pad',
    selectTextOnFocus: true,
  };
  return (
    <View>
      <View style={styles.row}>
        <AppText style={layout.fill}>{title}</AppText>
        <TextField
          {...(isNumeric && numericProps)}
          {...fieldProps}
          label={label}
          isInvalid={Boolean(error)}
          style={isNumeric ? styles.numberInput : styles.textInput}
        />
      </View>
      <FieldError error={error} />
    </View>
  );
};

export default FieldRow;
