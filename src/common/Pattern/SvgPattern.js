import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';
import layout from 'common/layout';
import {PATTERNS} from 'theme/patterns';

/** Fills its parent with the tile named `pattern`. */
const SvgPattern = ({pattern, color, opacity = 1}) => {
  const id = useId();
  const {size, path, strokeWidth} = PATTERNS[pattern];
  const paint = strokeWidth
    ? {fill: 'none', stroke: color, strokeWidth, strokeLinecap: 'round'}
    : {fill: color};
  return (
    <View aria-hidden style={layout.overlay}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={id}
            width={size}
            height={size}
            patternUnits="userSpaceOnUse">
            <Path d={path} opacity={opacity} {...paint} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

export default SvgPattern;
