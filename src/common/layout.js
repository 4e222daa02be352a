import {StyleSheet} from 'react-native';

/** Layout styles that need no theme. */
export default StyleSheet.create({
  fill: {flex: 1, minWidth: 0},
  grow: {flexGrow: 1},
  shrink: {flexShrink: 1},
  center: {alignItems: 'center', justifyContent: 'center'},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  tightRow: {flexDirection: 'row', alignItems: 'center', gap: 4},
  wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  stack: {gap: 10},
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
  inert: {pointerEvents: 'none'},
});
