import {FONTS, TOUCH_TARGET} from 'theme/metrics';
import {createThemedStyles} from 'theme/ThemeContext';
import {PANEL_GAP} from './panelMetrics';

const RING_OFFSET = -4;

export default createThemedStyles(({colors, radius}) => ({
  frame: {position: 'absolute'},
  activeRing: {
    position: 'absolute',
    top: RING_OFFSET,
    right: RING_OFFSET,
    bottom: RING_OFFSET,
    left: RING_OFFSET,
    borderWidth: 3,
    borderColor: colors.ink,
    borderRadius: radius.card && radius.card - RING_OFFSET,
    pointerEvents: 'none',
  },
  header: {paddingTop: 4, flexDirection: 'row', alignItems: 'center', gap: 3},
  overlayHeader: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1, fontFamily: FONTS.semibold, includeFontPadding: false},
  regularText: {fontFamily: FONTS.regular},
  button: {
    height: TOUCH_TARGET,
    paddingHorizontal: 4,
    borderRadius: Math.min(radius.control, 14),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  stack: {alignSelf: 'center', gap: PANEL_GAP},
  row: {alignSelf: 'center', flexDirection: 'row', gap: PANEL_GAP},
}));
