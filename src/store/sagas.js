import {fork} from 'redux-saga/effects';
import watchGameFeedback from './game/feedbackSaga';
import watchGame from './game/gameSaga';
import watchSettings from './settings/settingsSaga';
import watchStorage from './storage/storageSaga';

export default function* runSagas() {
  yield fork(watchSettings);
  yield fork(watchGame);
  yield fork(watchGameFeedback);
  yield fork(watchStorage);
}
