export * from './backup/backupSelector';
export * from './game/gameSelector';
export * from './library/librarySelector';
export * from './notice/noticeSelector';
export * from './settings/settingsSelector';
export * from './setup/setupSelector';
export * from './storage/storageSelector';
