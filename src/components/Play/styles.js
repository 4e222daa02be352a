import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  surface: {flex: 1, userSelect: 'none'},
  region: {position: 'absolute'},
});
