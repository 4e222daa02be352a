import {SCREEN_PADDING} from 'theme/metrics';
import {scaleWidth} from 'theme/textScale';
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
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  description: {flex: 1, minWidth: scaleWidth(78)},
  result: {flexShrink: 1, maxWidth: scaleWidth(120), alignItems: 'flex-end'},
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
