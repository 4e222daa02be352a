import {BUTTON_HEIGHT} from 'theme/metrics';
import {createThemedStyles} from 'theme/ThemeContext';

export const BAR_PADDING = 8;

export default createThemedStyles(({colors, radius}) => ({
  toolbar: {position: 'absolute', backgroundColor: colors.bar},
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  primary: {backgroundColor: colors.accent},
  title: {fontSize: 15, lineHeight: 21},
  caption: {marginTop: 2, fontSize: 13},
  logo: {paddingVertical: 12, alignItems: 'center'},

  bar: {
    flex: 1,
    paddingRight: BAR_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
  },
  barTool: {flex: 1, height: BUTTON_HEIGHT},
  barPrimary: {width: BUTTON_HEIGHT, height: BUTTON_HEIGHT},

  rail: {flex: 1, padding: 6},
  railTool: {flex: 1},
  railPrimary: {height: BUTTON_HEIGHT},

  labelledRail: {flex: 1, padding: BAR_PADDING},
  labelledRailTool: {height: 68},
  labelledRailPrimary: {height: 88, marginTop: 'auto'},
}));
