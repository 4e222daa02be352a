import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  player: {gap: 4},
  adjustments: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  adjustment: {flexGrow: 1, paddingHorizontal: 4},
});
