import * as types from 'store/actionsTypes';

const INITIAL_STATE = {
  // 'loading', 'ready', or, while another tab owns the storage, 'relinquished' or 'declined'.
  status: 'loading',
  hasSaveFailed: false,
  arePreferencesLoaded: false,
};

const reduceStorage = (state = INITIAL_STATE, action) => {
  switch (action.type) {
    case types.SET_STORAGE_STATUS:
      return {...state, status: action.status};
    case types.RELINQUISH_STORAGE:
      return {...state, status: 'relinquished'};
    case types.SET_SAVE_FAILED:
      return {...state, hasSaveFailed: action.hasSaveFailed};
    case types.MARK_PREFERENCES_LOADED:
      return {...state, arePreferencesLoaded: true};
    default:
      return state;
  }
};

export default reduceStorage;
