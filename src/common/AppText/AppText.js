import {Text} from 'react-native';
import {FONT_SCALE_MAX} from 'theme/textScale';
import {useTheme} from 'theme/ThemeContext';
import getStyles from './styles';

/** `variant` is a step of the type scale and `tone` is a colour role. */
const AppText = ({
  variant = 'body',
  tone = 'ink',
  isCentered,
  maxFontSizeMultiplier = FONT_SCALE_MAX,
  style,
  ...textProps
}) => {
  const styles = getStyles(useTheme(), maxFontSizeMultiplier);
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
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
