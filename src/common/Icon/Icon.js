import {createIconSet} from '@react-native-vector-icons/common';
import glyphMap from 'assets/glyphMap.json';
import {useTheme} from 'theme/ThemeContext';

// A subset of Material Design Icons. Add names in scripts/buildFonts.js.
const Glyph = createIconSet(glyphMap, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

/** Without `label` the icon is decorative. */
const Icon = ({name, size = 24, tone = 'ink', color, label, ...glyphProps}) => {
  const {colors} = useTheme();
  const accessibilityProps = label
    ? {role: 'img', 'aria-label': label}
    : {'aria-hidden': true};
  return (
    <Glyph
      name={name}
      size={size}
      color={color ?? colors[tone]}
      {...accessibilityProps}
      {...glyphProps}
    />
  );
};

export default Icon;
