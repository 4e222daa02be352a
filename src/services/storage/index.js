import {createDatabase} from './database';
import {createGameRepository} from './gameRepository';
import {createPreferenceRepository} from './preferenceRepository';

export const KEY_VALUE_STORE_NAME = 'pipkeep-preferences';

export const createStorageServices = ({createAdapter, keyValueStore}) => {
  const database = createDatabase({createAdapter, keyValueStore});
  return {
    gameRepository: createGameRepository({database, keyValueStore}),
    preferenceRepository: createPreferenceRepository({database, keyValueStore}),
  };
};
