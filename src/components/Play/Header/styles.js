import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  status: {paddingHorizontal: 6, alignItems: 'flex-end'},
  line: {fontSize: 14},
  smallLine: {fontSize: 12, lineHeight: 16},
  timer: {paddingHorizontal: 6, flexDirection: 'row', alignItems: 'center'},
  // Poppins has no tabular digits, so a minimum width keeps the header still.
  timerDigits: {minWidth: 36, fontSize: 15},
});
