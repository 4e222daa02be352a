import {CONTENT_MAX_WIDTH, HEADER_HEIGHT, SCREEN_PADDING} from 'theme/metrics';
import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({colors}) => ({
  ground: {flex: 1, overflow: 'hidden', backgroundColor: colors.ground},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
  },
  header: {
    height: HEADER_HEIGHT,
    paddingLeft: 2,
    paddingRight: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  rootHeader: {height: 68, paddingLeft: SCREEN_PADDING + 2, paddingRight: 10},
  rootTitle: {marginLeft: 10},
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 4,
    paddingBottom: SCREEN_PADDING,
    gap: 8,
  },
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 8,
    paddingBottom: SCREEN_PADDING,
  },
}));
