import {StyleSheet} from 'react-native';
import {weakMapMemoize} from 'reselect';
import {FONTS} from 'theme/metrics';
import {scaleFontSize} from 'theme/textScale';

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

export default weakMapMemoize(({colors, headingFont}, maxScale) => {
  const defineText = (fontFamily, size) => ({
    fontFamily,
    fontSize: scaleFontSize(size, maxScale),
    includeFontPadding: false,
  });
  const defineHeading = (fontFamily, size) =>
    headingFont
      ? defineText(headingFont.family, size * headingFont.headingScale)
      : defineText(fontFamily, size);
  return StyleSheet.create({
    title: defineHeading(FONTS.bold, 26),
    heading: defineHeading(FONTS.semibold, 17),
    figure: defineText(FONTS.bold, 20),
    strong: defineText(FONTS.semibold, 15),
    body: defineText(FONTS.regular, 15),
    label: defineText(FONTS.semibold, 13),
    caption: defineText(FONTS.regular, 13),
    centered: {textAlign: 'center'},
    ...Object.fromEntries(TONES.map(tone => [tone, {color: colors[tone]}])),
  });
});
