import * as types from 'store/actionsTypes';

export const updateSettings = changes => ({
  type: types.UPDATE_SETTINGS,
  changes,
});
/** Adds stored or restored preferences. Entries already in memory win. */
export const mergePreferences = preferences => ({
  type: types.MERGE_PREFERENCES,
  preferences,
});
export const openSupportLink = () => ({type: types.OPEN_SUPPORT_LINK});
export const setForeground = isForeground => ({
  type: types.SET_FOREGROUND,
  isForeground,
});
