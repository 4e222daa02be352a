import {TOUCH_TARGET} from 'theme/metrics';
import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({radius}) => ({
  pill: {paddingHorizontal: 10, borderRadius: radius.control * 2},
  tightPill: {paddingHorizontal: 6, gap: 3},
  struckText: {textDecorationLine: 'line-through'},
  countingPill: {
    height: TOUCH_TARGET,
    borderRadius: radius.control * 2,
    flexDirection: 'row',
  },
  pillLine: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  pillColumn: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  pillName: {maxWidth: '100%'},
  pillValue: {flexShrink: 0},
}));
