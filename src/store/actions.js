export * from './backup/backupAction';
export * from './game/gameAction';
export * from './library/libraryAction';
export * from './notice/noticeAction';
export * from './settings/settingsAction';
export * from './setup/setupAction';
export * from './storage/storageAction';
