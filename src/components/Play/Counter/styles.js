import {addAlpha} from 'theme/colorMath';
import {FONTS} from 'theme/metrics';
import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({colors, radius}) => ({
  well: {borderRadius: Math.min(radius.control, 14)},
  control: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    cursor: 'pointer',
  },
  hints: {alignItems: 'center'},
  hint: {position: 'absolute', opacity: 0.75},
  label: {alignSelf: 'stretch', paddingHorizontal: 2, justifyContent: 'center'},
  labelText: {flexShrink: 0, textAlign: 'center'},
  boldText: {flexShrink: 0, fontFamily: FONTS.bold},
  bubble: {
    position: 'absolute',
    justifyContent: 'center',
    borderRadius: radius.control * 2,
    pointerEvents: 'none',
  },
  scaleButton: {
    position: 'absolute',
    paddingHorizontal: 0,
    boxShadow: `0 2px 8px ${addAlpha(colors.scrim, 0.35)}`,
  },
}));
