import {buffers, channel} from 'redux-saga';
import {call, delay, getContext, put, race, take} from 'redux-saga/effects';
import {
  assertBackupSize,
  parseBackup,
  parseBackupGame,
  planRestore,
} from 'rules/backup';
import DataError, {getErrorCode} from 'rules/DataError';
import {applyRestoredGames, mergePreferences, setRestore} from 'store/actions';
import {CLOSE_RESTORE, CONFIRM_RESTORE} from 'store/actionsTypes';
import {queryAllSummaries} from 'store/library/librarySaga';
import {runSerially} from 'store/storage/storageMutex';
import {savePendingChanges} from 'store/storage/writerSaga';

export const GAMES_PER_PROGRESS_STEP = 25;

function* readBackup(file) {
  assertBackupSize(file.byteCount);
  yield put(setRestore({phase: 'reading', progress: 0}));
  const backup = parseBackup(yield call(file.readText));
  const games = [];
  for (const [index, data] of backup.games.entries()) {
    games.push(parseBackupGame(data, index));
    if (games.length % GAMES_PER_PROGRESS_STEP === 0) {
      yield put(
        setRestore({
          phase: 'reading',
          progress: games.length / backup.games.length,
        }),
      );
      // Yields to the event loop, so that the progress bar is painted.
      yield delay(0);
    }
  }
  return {...backup, games};
}

function* requestConfirmation(file) {
  const backup = yield call(readBackup, file);
  const {summaries} = yield call(queryAllSummaries);
  yield put(
    setRestore({
      phase: 'confirming',
      counts: planRestore(backup.games, summaries).counts,
    }),
  );
  yield take(CONFIRM_RESTORE);
  return backup;
}

function* reportProgress(progressChannel) {
  while (true) {
    yield put(
      setRestore({phase: 'writing', progress: yield take(progressChannel)}),
    );
  }
}

function* writeBackup(backup) {
  const gameRepository = yield getContext('gameRepository');
  try {
    // Storage must be current, or an unsaved game would look older than its backup.
    if (!(yield call(savePendingChanges))) {
      throw new Error('Pending changes could not be saved');
    }
    const {games, counts} = planRestore(
      backup.games,
      yield call(gameRepository.listAllSummaries),
    );
    const progressChannel = channel(buffers.sliding(1));
    yield race([
      call(gameRepository.replaceGames, games, progressChannel.put),
      call(reportProgress, progressChannel),
    ]);
    yield put(mergePreferences(backup.preferences));
    yield put(applyRestoredGames(games));
    return counts;
  } catch (error) {
    throw new DataError('notWritten', `Restore failed: ${error.message}`);
  }
}

export default function* restoreBackup() {
  const files = yield getContext('files');
  try {
    const file = yield call(files.pickFile);
    if (file === null) {
      return;
    }
    const [backup] = yield race([
      call(requestConfirmation, file),
      take(CLOSE_RESTORE),
    ]);
    if (backup) {
      yield put(setRestore({phase: 'writing', progress: 0}));
      const counts = yield call(runSerially, writeBackup, backup);
      yield put(setRestore({phase: 'done', counts}));
    }
  } catch (error) {
    yield put(
      setRestore({
        phase: 'failed',
        error: getErrorCode(error, 'unreadable'),
        params: error.params,
      }),
    );
  }
}
