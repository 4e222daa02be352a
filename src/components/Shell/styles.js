import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  unsavedMark: {paddingHorizontal: 6, alignItems: 'center'},
  unsavedText: {fontSize: 11},
});
