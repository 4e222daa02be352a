import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({radius}) => ({
  face: {
    flex: 1,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  digits: {flexDirection: 'row', borderRadius: radius.control},
  cell: {alignItems: 'center', pointerEvents: 'none'},
  hint: {
    position: 'absolute',
    maxWidth: '94%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    pointerEvents: 'none',
  },
}));
