import {Text} from 'react-native';
import useStyles from './styles';

const FONT_SCALE_MAX = 2;

/** `variant` is a step of the type scale and `tone` is a colour role. */
const AppText = ({
  variant = 'body',
  tone = 'ink',
  isCentered,
  style,
  ...textProps
}) => {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={FONT_SCALE_MAX}
      {...textProps}
      style={[
        styles[variant],
        styles[tone],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
};

export default AppText;
