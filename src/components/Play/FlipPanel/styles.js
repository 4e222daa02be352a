import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  cards: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  card: {width: '13.2%', minHeight: 62, paddingHorizontal: 0},
});
