import {Platform, Vibration} from 'react-native';

const TICK_MS = 8;
const ALERT_MS = 120;

export default {
  playTick: () => {
    // iOS ignores the duration and vibrates for about 400 ms, too long for a tap.
    if (Platform.OS !== 'ios') {
      Vibration.vibrate(TICK_MS);
    }
  },
  playAlert: () => Vibration.vibrate(ALERT_MS),
};
