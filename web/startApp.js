import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import {createApp} from '../src/app';
import {installInputListeners} from './inputEvents';

export const startApp = services => {
  installInputListeners();
  const {App} = createApp(services);
  AppRegistry.registerComponent(name, () => App);
  AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
};
