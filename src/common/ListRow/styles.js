import {BUTTON_HEIGHT} from 'theme/metrics';
import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({colors}) => ({
  row: {
    minHeight: BUTTON_HEIGHT,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  track: {
    width: 48,
    height: 28,
    padding: 3,
    borderRadius: 14,
    backgroundColor: colors.track,
  },
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.card,
  },
}));
