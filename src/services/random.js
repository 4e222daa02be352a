/* global crypto */
import {v4 as createUuid} from 'uuid';

// On phones, react-native-get-random-values provides crypto.getRandomValues.
export default {
  createId: () => createUuid(),
  getRandomByte: () => crypto.getRandomValues(new Uint8Array(1))[0],
};
