import {FONTS} from 'theme/metrics';
import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({colors, radius}) => ({
  field: {
    paddingHorizontal: 10,
    borderWidth: 2,
    borderColor: colors.ink,
    borderRadius: radius.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  // The field's border and the caret show the focus.
  input: {
    flex: 1,
    minWidth: 96,
    height: 58,
    fontFamily: FONTS.bold,
    fontSize: 30,
    outlineStyle: 'solid',
    outlineWidth: 0,
    boxShadow: 'none',
  },
  save: {flexGrow: 1, paddingHorizontal: 2},
}));
