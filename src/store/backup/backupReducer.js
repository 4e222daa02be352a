import * as types from 'store/actionsTypes';

const INITIAL_STATE = {restore: null, exportProgress: null};

const reduceBackup = (state = INITIAL_STATE, action) => {
  switch (action.type) {
    case types.SET_RESTORE:
      return {...state, restore: action.restore};
    case types.CLOSE_RESTORE:
      // The write is one transaction and cannot be cancelled.
      return state.restore?.phase === 'writing'
        ? state
        : {...state, restore: null};
    case types.SET_EXPORT_PROGRESS:
      return {...state, exportProgress: action.progress};
    default:
      return state;
  }
};

export default reduceBackup;
