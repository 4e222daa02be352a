import * as types from 'store/actionsTypes';

export const exportBackup = () => ({
  type: types.EXPORT_BACKUP,
  needsTime: true,
});
/** `file` is {fileName, mimeType, text}. */
export const exportFile = file => ({type: types.EXPORT_FILE, file});
export const startRestore = () => ({type: types.START_RESTORE});
export const confirmRestore = () => ({type: types.CONFIRM_RESTORE});
export const closeRestore = () => ({type: types.CLOSE_RESTORE});
/** `restore.phase` is 'reading', 'confirming', 'writing', 'done' or 'failed'. */
export const setRestore = restore => ({type: types.SET_RESTORE, restore});
/** `progress` is from 0 to 1, or null when no backup is being made. */
export const setExportProgress = progress => ({
  type: types.SET_EXPORT_PROGRESS,
  progress,
});
export const applyRestoredGames = games => ({
  type: types.APPLY_RESTORED_GAMES,
  games,
});
