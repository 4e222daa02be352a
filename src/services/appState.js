import {AppState} from 'react-native';

export default {
  subscribeToForeground: listener => {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
