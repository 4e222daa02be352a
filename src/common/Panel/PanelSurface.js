import {memo} from 'react';
import {View} from 'react-native';
import layout from 'common/layout';
import Pattern from 'common/Pattern/Pattern';
import {addAlpha} from 'theme/colorMath';
import {useTheme} from 'theme/ThemeContext';
import Ornament from './Ornament';
import styles from './styles';

const OPEN_BOTTOM = {
  borderBottomWidth: 0,
  borderBottomLeftRadius: 0,
  borderBottomRightRadius: 0,
};

/** Paints the theme's panel treatment behind its siblings. `bottomInset` leaves an open edge for a tail. */
const PanelSurface = ({colors, bottomInset = 0}) => {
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
  const openBottom = bottomInset > 0 && OPEN_BOTTOM;
  const innerRadius = Math.max(0, radius.card - panel.borderWidth);
  return (
    <View
      style={[
        layout.overlay,
        {...surface, ...openBottom, bottom: bottomInset},
      ]}>
      {(panel.pattern || panel.ornament) && (
        <View style={[styles.clip, {borderRadius: innerRadius, ...openBottom}]}>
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
