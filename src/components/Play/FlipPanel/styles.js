import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  cards: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  card: {width: '18.8%', minHeight: 54, paddingHorizontal: 0},
  modifier: {flex: 1},
});
