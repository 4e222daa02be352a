import watchGameFeedback from './game/feedbackSaga';
import watchGame from './game/gameSaga';
import watchSettings from './settings/settingsSaga';
import watchStorage from './storage/storageSaga';

// Each runs as its own root, so that an error in one cannot cancel the others.
export default [watchSettings, watchGame, watchGameFeedback, watchStorage];
