import {SCREEN_PADDING} from 'theme/metrics';
import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({colors, radius}) => ({
  modal: {margin: 0, alignItems: 'center', justifyContent: 'center'},
  scrim: {flex: 1, backgroundColor: colors.scrim},
  stage: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sideStage: {alignItems: 'flex-end'},
  bottomSheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.card * 1.25,
    borderTopRightRadius: radius.card * 1.25,
    backgroundColor: colors.card,
  },
  sideSheet: {flex: 1, backgroundColor: colors.card},
  content: {flexGrow: 1, flexShrink: 1},
  scroll: {flexGrow: 0},
  columns: {flexDirection: 'row', gap: SCREEN_PADDING},
  header: {
    paddingTop: 10,
    paddingBottom: 2,
    paddingLeft: SCREEN_PADDING,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  body: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 4,
    paddingBottom: SCREEN_PADDING,
    gap: 10,
  },
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 4,
    paddingBottom: SCREEN_PADDING,
  },
}));
