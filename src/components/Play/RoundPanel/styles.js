import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  part: {position: 'absolute'},
  blankDraft: {borderWidth: 2, borderStyle: 'dashed'},
});
