import {BackHandler} from 'react-native';

export default {
  /** The handler added last receives Back. Returns the function that removes it. */
  addBackHandler: handler => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handler();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
