import {View} from 'react-native';
import layout from 'common/layout';
import {ensureContrast} from 'theme/colorMath';
import {useTheme} from 'theme/ThemeContext';

const GRAPHIC_CONTRAST = 3;

/** Lightens a player's colour where a dark card would swallow it. */
export const getMarkColor = ({isDark, colors}, color) =>
  isDark ? ensureContrast(color, colors.card, GRAPHIC_CONTRAST) : color;

const ColorDot = ({color, size = 14, children}) => {
  const backgroundColor = getMarkColor(useTheme(), color);
  return (
    <View
      style={[
        layout.center,
        {width: size, height: size, borderRadius: size / 2, backgroundColor},
      ]}>
      {children}
    </View>
  );
};

export default ColorDot;
