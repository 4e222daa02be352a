import {SCREEN_PADDING, TOUCH_TARGET} from 'theme/metrics';
import {scaleWidth} from 'theme/textScale';
import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({colors, radius}) => ({
  search: {
    marginHorizontal: SCREEN_PADDING,
    marginBottom: 8,
    justifyContent: 'center',
  },
  searchField: {paddingLeft: 42},
  searchIcon: {position: 'absolute', left: 12, pointerEvents: 'none'},
  list: {flexGrow: 1, paddingHorizontal: SCREEN_PADDING},
  card: {
    marginBottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  row: {
    flex: 1,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radius.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
  rowText: {flex: 1, minWidth: scaleWidth(126)},
  face: {
    flex: 1,
    paddingBottom: 4,
    borderBottomWidth: 4,
    borderColor: colors.card,
  },
  checkedFace: {borderColor: colors.accent},
  symbols: {flexDirection: 'row', flexWrap: 'wrap'},
  symbol: {
    width: '16.6%',
    height: TOUCH_TARGET,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
