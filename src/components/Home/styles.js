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
    gap: 10,
  },
  result: {maxWidth: '38%', alignItems: 'flex-end'},
  leader: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  modeTile: {
    width: 44,
    height: 44,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.ink,
  },
  finishedModeTile: {backgroundColor: colors.well},
  emptyPicture: {marginBottom: 26, flexDirection: 'row', gap: 14},
}));
