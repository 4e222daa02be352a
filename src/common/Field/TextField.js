import {TextInput} from 'react-native';
import {useTheme} from 'theme/ThemeContext';
import useStyles from './styles';

const TextField = ({label, isInvalid, isPlain, style, ...inputProps}) => {
  const {colors, isDark} = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      maxFontSizeMultiplier={2}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.mutedInk}
      {...inputProps}
      style={[
        styles.input,
        !isPlain && styles.filled,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  );
};

export default TextField;
