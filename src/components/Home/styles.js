import {SCREEN_PADDING} from 'theme/metrics';
import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({colors, radius}) => ({
  list: {paddingHorizontal: SCREEN_PADDING},
  item: {marginBottom: 8, gap: 8},
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  row: {
    flex: 1,
    paddingLeft: 12,
    paddingVertical: 12,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  title: {flexGrow: 1, flexShrink: 1},
  modeTile: {
    width: 48,
    height: 48,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.ink,
  },
  finishedModeTile: {backgroundColor: colors.well},
  emptyPicture: {marginBottom: 26, flexDirection: 'row', gap: 14},
}));
