import {combineReducers} from 'redux';
import {RELINQUISH_STORAGE} from './actionsTypes';
import reduceBackup from './backup/backupReducer';
import reduceGame from './game/gameReducer';
import reduceLibrary from './library/libraryReducer';
import reduceNotice from './notice/noticeReducer';
import reduceSettings from './settings/settingsReducer';
import reduceSetup from './setup/setupReducer';
import reduceStorage from './storage/storageReducer';

const reduceDomains = combineReducers({
  backup: reduceBackup,
  game: reduceGame,
  library: reduceLibrary,
  notice: reduceNotice,
  settings: reduceSettings,
  setup: reduceSetup,
  storage: reduceStorage,
});

// Once another tab owns the storage, the state in memory is stale.
const reduceRoot = (state, action) =>
  reduceDomains(
    action.type === RELINQUISH_STORAGE ? {settings: state.settings} : state,
    action,
  );

export default reduceRoot;
