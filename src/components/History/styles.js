import {SCREEN_PADDING, TOUCH_TARGET} from 'theme/metrics';
import {createThemedStyles} from 'theme/ThemeContext';

export const LABEL_COLUMN_WIDTH = 58;

export default createThemedStyles(({colors}) => ({
  body: {flex: 1, paddingHorizontal: SCREEN_PADDING, paddingTop: 4, gap: 10},
  gameLength: {maxWidth: '50%', paddingHorizontal: 10},
  rematch: {flexGrow: 4},
  standingRow: {
    minHeight: 46,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  rank: {minWidth: 16},
  note: {paddingVertical: 12},

  groupHeading: {paddingTop: 12},
  eventRow: {
    paddingVertical: 5,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  eventLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 10,
  },
  eventName: {flex: 1, minWidth: 72},
  eventDetail: {paddingLeft: 24},
  delta: {minWidth: 44, textAlign: 'right'},
  listButton: {marginTop: 8},
  rollRow: {
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },

  sheetHeader: {flexDirection: 'row', alignItems: 'center'},
  labelCell: {width: LABEL_COLUMN_WIDTH},
  nameCell: {
    flex: 1,
    marginHorizontal: 2,
    paddingVertical: 6,
    borderBottomWidth: 4,
  },
  scoreRow: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  totalRow: {borderTopWidth: 2, borderBottomWidth: 0, borderColor: colors.ink},
  scoreCell: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
