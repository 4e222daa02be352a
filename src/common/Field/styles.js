import {FONTS, TOUCH_TARGET} from 'theme/metrics';
import {scaleFontSize} from 'theme/textScale';
import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({colors, radius}) => ({
  row: {
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  input: {
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 4,
    paddingVertical: 0,
    borderRadius: radius.control,
    color: colors.ink,
    fontFamily: FONTS.regular,
    // Below 16, Safari on iOS zooms the page when a field takes focus.
    fontSize: scaleFontSize(16),
  },
  filled: {paddingHorizontal: 12, backgroundColor: colors.well},
  invalid: {borderWidth: 2, borderColor: colors.loss},
  numberInput: {
    width: '36%',
    maxWidth: 160,
    textAlign: 'right',
    fontFamily: FONTS.semibold,
  },
  textInput: {width: '52%'},
  error: {paddingTop: 2, paddingBottom: 4},
  stepperButton: {backgroundColor: colors.well},
  stepperValue: {minWidth: 32},
}));
