// Hermes has neither Intl.PluralRules nor crypto.getRandomValues.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import announcer from 'services/announcer';
import backButton from 'services/backButton';
import files from 'services/files';
import keepAwake from 'services/keepAwake';
import links from 'services/links';
import {createSharedServices} from 'services/sharedServices';
import {createSqliteAdapter} from 'services/storage/sqliteAdapter';
import {name} from './app.json';
import {createApp} from './src/app';

const {App} = createApp({
  ...createSharedServices(createSqliteAdapter),
  announcer,
  backButton,
  files,
  keepAwake,
  links,
});

AppRegistry.registerComponent(name, () => App);
