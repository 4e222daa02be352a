export const selectStorageStatus = state => state.storage.status;
export const selectHasSaveFailed = state => state.storage.hasSaveFailed;
export const selectArePreferencesLoaded = state =>
  state.storage.arePreferencesLoaded;
