import {AccessibilityInfo} from 'react-native';

export default {
  announceText: text =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true}),
};
