import {createThemedStyles} from 'theme/ThemeContext';

export default createThemedStyles(({colors, radius}) => ({
  stackedBody: {alignItems: 'center'},
  sideBySideBody: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },

  bannerTail: {position: 'absolute', left: 0, bottom: 0, pointerEvents: 'none'},
  strip: {
    position: 'absolute',
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  item: {position: 'absolute', borderRadius: radius.control},
  // No zIndex: on phones, restacking a view cancels its gesture.
  draggedItem: {backgroundColor: colors.well},
  itemContent: {
    flex: 1,
    paddingBottom: 4,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  itemName: {maxWidth: '94%', fontSize: 13},
  handle: {position: 'absolute', left: '50%', marginLeft: -42},
  activeBar: {
    position: 'absolute',
    bottom: 3,
    width: '70%',
    maxWidth: 72,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.ink,
  },
}));
