import {TOUCH_TARGET} from 'theme/metrics';
import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({colors, radius}) => ({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  segment: {flexGrow: 1, minWidth: '25%', minHeight: TOUCH_TARGET, padding: 3},
  segmentFace: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: Math.max(0, radius.control - 3),
    borderWidth: 1,
    borderColor: colors.well,
  },
  selectedSegmentFace: {
    backgroundColor: colors.card,
    borderColor: colors.track,
  },
  chip: {
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    backgroundColor: colors.well,
  },
  checkedChip: {backgroundColor: colors.ink},
  palette: {flexDirection: 'row', flexWrap: 'wrap', paddingBottom: 6},
  swatch: {
    width: '16.6%',
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
