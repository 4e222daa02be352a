import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  clip: {flex: 1, overflow: 'hidden'},
  band: {height: 5},
  inset: {
    position: 'absolute',
    top: 3,
    right: 3,
    bottom: 3,
    left: 3,
    borderWidth: 2,
  },
  corner: {position: 'absolute', width: 8, height: 8},
  number: {includeFontPadding: false, pointerEvents: 'none'},
});
