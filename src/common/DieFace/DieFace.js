import {StyleSheet, Text, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import layout from 'common/layout';
import {FONTS} from 'theme/metrics';
import {useTheme} from 'theme/ThemeContext';

// Silhouettes on a 100-unit square, by number of sides.
const OUTLINES = {
  2: 'M50 6a44 44 0 1 0 .01 0z',
  4: 'M50 6L94 84H6z',
  6: 'M20 10h60q10 0 10 10v60q0 10-10 10H20q-10 0-10-10V20q0-10 10-10z',
  8: 'M50 5L95 50 50 95 5 50z',
  10: 'M50 5L94 42v18L50 95 6 60V42z',
  12: 'M50 5L95 38 78 91H22L5 38z',
  20: 'M50 5l40 22v46L50 95 10 73V27z',
};
const DEFAULT_OUTLINE = 'M32 7h36l25 25v36L68 93H32L7 68V32z';

const DieFace = ({sides, text, size, testID}) => {
  const {colors} = useTheme();
  const fontSize = size * Math.min(0.4, 1.05 / text.length);
  return (
    <View style={[layout.center, {width: size, height: size}]}>
      <View aria-hidden style={layout.overlay}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path
            d={OUTLINES[sides] ?? DEFAULT_OUTLINE}
            fill={colors.ink}
            stroke={colors.ink}
            strokeWidth={8}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text
        testID={testID}
        allowFontScaling={false}
        style={[styles.text, {fontSize, color: colors.card}]}>
        {text}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  text: {fontFamily: FONTS.bold, includeFontPadding: false},
});

export default DieFace;
