import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  pointer: {cursor: 'pointer'},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
