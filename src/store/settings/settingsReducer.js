import * as types from 'store/actionsTypes';

// The state holds only the settings that the player has changed.
const reduceSettings = (state = {}, action) => {
  switch (action.type) {
    case types.UPDATE_SETTINGS:
      return {...state, ...action.changes};
    case types.MERGE_PREFERENCES:
      return {...action.preferences.settings, ...state};
    case types.SET_STORAGE_STATUS:
      // Another tab may have changed the stored settings.
      return action.status === 'loading' ? {} : state;
    default:
      return state;
  }
};

export default reduceSettings;
