import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  inlineRoll: {paddingHorizontal: 0, gap: 2},
  editor: {justifyContent: 'space-between'},
  editorFace: {flex: 1, justifyContent: 'center'},
});
