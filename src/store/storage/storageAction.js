import * as types from 'store/actionsTypes';

export const setStorageStatus = status => ({
  type: types.SET_STORAGE_STATUS,
  status,
});
export const setSaveFailed = hasSaveFailed => ({
  type: types.SET_SAVE_FAILED,
  hasSaveFailed,
});
export const markPreferencesLoaded = () => ({
  type: types.MARK_PREFERENCES_LOADED,
});
export const relinquishStorage = () => ({type: types.RELINQUISH_STORAGE});
export const reclaimStorage = () => ({type: types.RECLAIM_STORAGE});
