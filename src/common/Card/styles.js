import {CARD_PADDING} from 'theme/metrics';
import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({colors, radius}) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.control,
    paddingHorizontal: CARD_PADDING,
  },
  padded: {paddingVertical: CARD_PADDING, gap: 10},
  sectionLabel: {marginTop: 8, marginHorizontal: 4},
  divider: {height: 1, backgroundColor: colors.line},
}));
