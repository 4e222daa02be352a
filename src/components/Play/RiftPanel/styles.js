import {StyleSheet} from 'react-native';

export const TRACK_HEIGHT = 11;

export default StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  summary: {justifyContent: 'space-between'},
  total: {
    alignSelf: 'center',
    paddingHorizontal: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  track: {
    height: TRACK_HEIGHT,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 3,
  },
  segment: {flex: 1, borderRadius: 3},
});
