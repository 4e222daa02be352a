import {Linking} from 'react-native';

export default {
  openUrl: url => Linking.openURL(url),
};
