import {buffers, eventChannel} from 'redux-saga';
import {
  call,
  cancel,
  fork,
  getContext,
  put,
  race,
  select,
  setContext,
  spawn,
  take,
} from 'redux-saga/effects';
import {
  relinquishStorage,
  setStorageStatus,
  showNotice,
  suspendGame,
} from 'store/actions';
import {RECLAIM_STORAGE} from 'store/actionsTypes';
import watchBackup from 'store/backup/backupSaga';
import watchLibrary, {loadGame, loadNextPage} from 'store/library/librarySaga';
import {selectGame} from 'store/selectors';
import {createStorageMutex, runSerially} from './storageMutex';
import watchChanges, {loadPreferences, savePendingChanges} from './writerSaga';

function* loadInitialState() {
  yield put(setStorageStatus('loading'));
  try {
    const {session} = yield call(loadPreferences);
    if (session.openGameId) {
      yield call(loadGame, session.openGameId);
    }
  } catch {
    yield put(showNotice('storage.settingsUnreadable'));
  }
  if ((yield select(selectGame)) === null) {
    yield call(loadNextPage);
  }
  yield put(setStorageStatus('ready'));
}

/** Every saga that uses storage runs under this one, and stops when the lock is lost. */
function* runStorageSagas() {
  // Detached, so that an error in one of them cannot stop the writer.
  const detachedTasks = [yield spawn(watchLibrary), yield spawn(watchBackup)];
  try {
    yield fork(runSerially, loadInitialState);
    yield call(watchChanges);
  } finally {
    yield cancel(detachedTasks);
  }
}

/** Saves until the state stops changing. Returns false if a write fails. */
function* drainChanges() {
  let state;
  do {
    yield put(suspendGame());
    state = yield select();
    if (!(yield call(runSerially, savePendingChanges))) {
      return false;
    }
  } while (state !== (yield select()));
  return true;
}

/** Returns once another tab owns the storage. */
function* awaitLockLoss(storageLock) {
  const lockEvents = eventChannel(
    storageLock.subscribeToLock,
    buffers.expanding(),
  );
  try {
    while ((yield take(lockEvents)) === 'requested') {
      const {isDrained, isLost} = yield race({
        isDrained: call(drainChanges),
        isLost: call(takeLossEvent, lockEvents),
      });
      if (isDrained || isLost) {
        return;
      }
      storageLock.declineRequest();
    }
  } finally {
    lockEvents.close();
    storageLock.releaseLock();
  }
}

function* takeLossEvent(lockEvents) {
  let event;
  do {
    event = yield take(lockEvents);
  } while (event !== 'lost');
  return true;
}

export default function* watchStorage() {
  yield setContext({storageMutex: createStorageMutex()});
  // Only browsers, where two tabs share one database, have a lock.
  const storageLock = yield getContext('storageLock');
  if (!storageLock) {
    yield call(runStorageSagas);
    return;
  }
  while (true) {
    if (yield call(storageLock.acquireLock)) {
      yield race([call(runStorageSagas), call(awaitLockLoss, storageLock)]);
      yield put(relinquishStorage());
    } else {
      yield put(setStorageStatus('declined'));
    }
    yield take(RECLAIM_STORAGE);
  }
}
