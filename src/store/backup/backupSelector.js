export const selectRestore = state => state.backup.restore;
export const selectExportProgress = state => state.backup.exportProgress;
