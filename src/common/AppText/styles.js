import {Platform} from 'react-native';
import {FONTS} from 'theme/metrics';
import {createThemedStyles} from 'theme/ThemeContext';

const TONES = [
  'ink',
  'mutedInk',
  'accentInk',
  'onAccent',
  'onBar',
  'gain',
  'loss',
  'card',
];

// Phones scale text by the system's size. A browser does so only for rem units.
export const scaleFontSize = size =>
  Platform.OS === 'web' ? `${size / 16}rem` : size;

export default createThemedStyles(({colors, headingFont}) => {
  const defineText = (fontFamily, size) => ({
    fontFamily,
    fontSize: scaleFontSize(size),
    includeFontPadding: false,
  });
  const defineHeading = (fontFamily, size) =>
    headingFont
      ? defineText(headingFont.family, size * headingFont.headingScale)
      : defineText(fontFamily, size);
  return {
    title: defineHeading(FONTS.bold, 26),
    heading: defineHeading(FONTS.semibold, 17),
    figure: defineText(FONTS.bold, 20),
    strong: defineText(FONTS.semibold, 15),
    body: defineText(FONTS.regular, 15),
    label: defineText(FONTS.semibold, 13),
    caption: defineText(FONTS.regular, 13),
    centered: {textAlign: 'center'},
    ...Object.fromEntries(TONES.map(tone => [tone, {color: colors[tone]}])),
  };
});
