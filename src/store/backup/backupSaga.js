import {
  call,
  getContext,
  put,
  select,
  takeEvery,
  takeLatest,
  takeLeading,
} from 'redux-saga/effects';
import {serializeBackup} from 'rules/backup';
import {convertToStoredGame} from 'rules/storedGame';
import {setExportProgress, showNotice} from 'store/actions';
import * as types from 'store/actionsTypes';
import {queryAllSummaries} from 'store/library/librarySaga';
import {selectGamesInMemory, selectPreferences} from 'store/selectors';
import {runSerially} from 'store/storage/storageMutex';
import restoreBackup, {GAMES_PER_PROGRESS_STEP} from './restoreSaga';

/** Returns whether the file was saved. */
function* saveFile({file}) {
  const files = yield getContext('files');
  try {
    return yield call(files.saveFile, file);
  } catch {
    yield put(showNotice('backup.saveFailed'));
    return false;
  }
}

/** Prefers the game in memory, which may be unsaved. Returns null for an unreadable game. */
function* readLatestGame(gameId) {
  const gameInMemory = (yield select(selectGamesInMemory)).find(
    ({id}) => id === gameId,
  );
  if (gameInMemory) {
    return convertToStoredGame(
      gameInMemory,
      (yield getContext('time')).getTime(),
    );
  }
  try {
    return yield call((yield getContext('gameRepository')).readGame, gameId);
  } catch {
    return null;
  }
}

function* exportBackup({time}) {
  const {summaries, error} = yield call(queryAllSummaries);
  const games = [];
  for (const [index, {id}] of summaries.entries()) {
    if (index % GAMES_PER_PROGRESS_STEP === 0) {
      yield put(setExportProgress(index / summaries.length));
    }
    // One mutex turn per game, so that a long backup never delays a save.
    const game = yield call(runSerially, readLatestGame, id);
    if (game !== null) {
      games.push(game);
    }
  }
  const file = {
    fileName: `pipkeep-backup-${time.at.slice(0, 10)}.json`,
    mimeType: 'application/json',
    text: serializeBackup({
      games,
      preferences: yield select(selectPreferences),
      exportedAt: time.at,
    }),
  };
  yield put(setExportProgress(null));
  if (yield call(saveFile, {file})) {
    const isComplete = error === null && games.length === summaries.length;
    yield put(
      showNotice(isComplete ? 'backup.saved' : 'backup.savedPartly', {
        count: games.length,
      }),
    );
  }
}

export default function* watchBackup() {
  yield takeEvery(types.EXPORT_FILE, saveFile);
  yield takeLeading(types.EXPORT_BACKUP, exportBackup);
  yield takeLatest(types.START_RESTORE, restoreBackup);
}
