import {TOUCH_TARGET} from 'theme/metrics';
import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({colors, radius}) => ({
  preset: {flexGrow: 1, minWidth: '22%'},
  tray: {
    minHeight: 146,
    paddingTop: 8,
    paddingHorizontal: 8,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    backgroundColor: colors.ground,
  },
  dice: {
    maxWidth: 260,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
  },
  total: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 16,
  },
  addSum: {minHeight: TOUCH_TARGET, flexShrink: 1, justifyContent: 'center'},
}));
