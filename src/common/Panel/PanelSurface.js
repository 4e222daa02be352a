import {memo} from 'react';
import {View} from 'react-native';
import layout from 'common/layout';
import Pattern from 'common/Pattern/Pattern';
import {addAlpha} from 'theme/colorMath';
import {useTheme} from 'theme/ThemeContext';
import Ornament from './Ornament';
import styles from './styles';

/** Paints the theme's panel treatment behind its siblings. `colors` come from getPanelColors. */
const PanelSurface = ({colors, style}) => {
  const {panel, radius} = useTheme();
  const glow = `0 0 10px ${addAlpha(colors.trim, 0.7)}, inset 0 0 14px ${addAlpha(colors.trim, 0.4)}`;
  const surface = {
    backgroundColor: colors.background,
    borderRadius: radius.card,
    borderWidth: panel.borderWidth,
    borderStyle: panel.borderStyle,
    borderColor: panel.borderColor ?? colors.trim,
    boxShadow:
      (panel.hasGlow && !panel.borderColor ? glow : panel.shadow) ?? undefined,
  };
  const innerRadius = Math.max(0, radius.card - panel.borderWidth);
  return (
    <View style={[layout.overlay, surface, style]}>
      {(panel.pattern || panel.ornament) && (
        <View style={[styles.clip, {borderRadius: innerRadius}]}>
          {panel.pattern && (
            <Pattern pattern={panel.pattern} color={colors.well} />
          )}
          {panel.ornament && (
            <Ornament
              name={panel.ornament}
              color={colors.trim}
              radius={innerRadius}
            />
          )}
        </View>
      )}
    </View>
  );
};

export default memo(PanelSurface);
