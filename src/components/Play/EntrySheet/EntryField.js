import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import TextField from 'common/Field/TextField';
import ValueChange from 'common/ValueChange/ValueChange';
import {formatValue} from 'localization/formatting';
import useStyles from './styles';

const EntryField = ({text, oldValue, newValue, onChangeText, onSubmit}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const input = useRef(null);

  // autoFocus would run before the modal records the element to return the focus to.
  useEffect(() => {
    const timeout = setTimeout(() => input.current.focus());
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View style={styles.field}>
      <TextField
        ref={input}
        testID="entry-input"
        label={t('entry.value')}
        isPlain
        inputMode="none"
        submitBehavior="submit"
        blurOnSubmit={false}
        maxFontSizeMultiplier={1}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      <ValueChange
        testID="entry-preview"
        variant="figure"
        oldText={formatValue(oldValue)}
        newText={newValue === null ? null : formatValue(newValue)}
      />
    </View>
  );
};

export default EntryField;
