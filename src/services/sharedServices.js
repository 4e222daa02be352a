import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {supportUrl} from '../../app.json';
import {version} from '../../package.json';
import appState from './appState';
import haptics from './haptics';
import random from './random';
import {KEY_VALUE_STORE_NAME, createStorageServices} from './storage';
import systemLocale from './systemLocale';
import time from './time';

/** The services that are the same on phones and on the web. */
export const createSharedServices = createAdapter => ({
  ...createStorageServices({
    createAdapter,
    // The package's default export uses localStorage on the web, which loses writes in a crash.
    keyValueStore: createAsyncStorage(KEY_VALUE_STORE_NAME),
  }),
  appState,
  haptics,
  random,
  systemLocale,
  time,
  config: {supportUrl, version},
});
