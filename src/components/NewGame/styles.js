import {TOUCH_TARGET} from 'theme/metrics';
import {scaleFontSize, scaleWidth} from 'theme/textScale';
import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({colors, radius}) => ({
  modeGrid: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  modeTile: {
    flexGrow: 1,
    flexBasis: '22%',
    minWidth: scaleWidth(66),
    minHeight: 78,
    gap: 2,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  modeName: {fontSize: scaleFontSize(12)},
  checkedModeTile: {backgroundColor: colors.ink},
  modeDescription: {marginHorizontal: 4},
  playerRow: {
    marginHorizontal: -8,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  colorButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  profileButton: {
    minHeight: TOUCH_TARGET,
    marginBottom: 6,
    paddingLeft: 12,
    paddingRight: 6,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.well,
  },
  optionsCard: {paddingVertical: 4},
  choiceField: {paddingVertical: 8, gap: 6},
  presets: {paddingVertical: 8},
  preset: {flexGrow: 1, minWidth: '30%'},
}));
