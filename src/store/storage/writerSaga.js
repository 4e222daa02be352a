import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  flush,
  getContext,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';
import {convertToStoredGame} from 'rules/storedGame';
import {isTimeRunning} from 'rules/time';
import {
  completeDeletion,
  markPreferencesLoaded,
  mergePreferences,
  releaseGame,
  setSaveFailed,
  showNotice,
} from 'store/actions';
import * as types from 'store/actionsTypes';
import {
  selectArePreferencesLoaded,
  selectClosedGames,
  selectGame,
  selectGamesInMemory,
  selectHasSaveFailed,
  selectPendingDeleteIds,
  selectPreferences,
} from 'store/selectors';
import {runSerially} from './storageMutex';

// Long enough for a tap to be painted first, and for the fastest taps to share a write.
const SAVE_DELAY_MS = 70;
const RUNNING_TIME_SAVE_INTERVAL_MS = 500;
const RETRY_INTERVAL_MS = 1000;

const CHANGE_TYPES = [
  types.RUN_GAME_COMMAND,
  types.APPLY_DEADLINES,
  types.SUSPEND_GAME,
  types.SET_CURRENT_GAME,
  types.CLOSE_GAME,
  types.DELETE_GAME,
  types.UPDATE_SETTINGS,
  types.SAVE_CUSTOM_PROFILE,
  types.DELETE_CUSTOM_PROFILE,
  types.APPLY_RESTORED_GAMES,
];

export function* loadPreferences() {
  const preferenceRepository = yield getContext('preferenceRepository');
  const preferences = yield call(preferenceRepository.loadPreferences);
  yield put(mergePreferences(preferences));
  yield put(markPreferencesLoaded());
  return preferences;
}

function* savePreferences() {
  // Writing before a successful read would overwrite records that were never loaded.
  if (!(yield select(selectArePreferencesLoaded))) {
    yield* loadPreferences();
  }
  const preferenceRepository = yield getContext('preferenceRepository');
  yield call(
    preferenceRepository.savePreferences,
    yield select(selectPreferences),
  );
}

function* deleteGame(gameId) {
  const gameRepository = yield getContext('gameRepository');
  yield call(gameRepository.deleteGame, gameId);
  yield put(completeDeletion(gameId));
}

function* saveGame(game, time) {
  const gameRepository = yield getContext('gameRepository');
  yield call(
    gameRepository.saveGame,
    convertToStoredGame(game, time),
    isTimeRunning(game),
  );
  if ((yield select(selectClosedGames)).includes(game)) {
    gameRepository.releaseGame(game.id);
    yield put(releaseGame(game));
  }
}

/** Writes everything that differs from storage. Returns whether all of it was written. */
export function* savePendingChanges() {
  const state = yield select();
  const time = (yield getContext('time')).getTime();
  // Deletions go first because they free space.
  const writes = [
    ...selectPendingDeleteIds(state).map(deleteGame),
    ...selectGamesInMemory(state).map(game => saveGame(game, time)),
    savePreferences(),
  ];
  let hasFailed = false;
  for (const write of writes) {
    try {
      yield* write;
    } catch {
      hasFailed = true;
    }
  }
  if (hasFailed !== selectHasSaveFailed(state)) {
    yield put(setSaveFailed(hasFailed));
    if (hasFailed) {
      yield put(showNotice('storage.saveFailed'));
    }
  }
  return !hasFailed;
}

const selectSaveInterval = state => {
  const game = selectGame(state);
  if (game !== null && isTimeRunning(game)) {
    return RUNNING_TIME_SAVE_INTERVAL_MS;
  }
  return selectHasSaveFailed(state) ? RETRY_INTERVAL_MS : null;
};

export default function* watchChanges() {
  const changes = yield actionChannel(CHANGE_TYPES, buffers.sliding(1));
  try {
    while (true) {
      const intervalMs = yield select(selectSaveInterval);
      const [change] = yield race(
        intervalMs === null
          ? [take(changes)]
          : [take(changes), delay(intervalMs)],
      );
      // Timers may not fire in the background, so a suspension saves without delay.
      if (change && change.type !== types.SUSPEND_GAME) {
        yield race([delay(SAVE_DELAY_MS), take(types.SUSPEND_GAME)]);
      }
      yield flush(changes);
      yield call(runSerially, savePendingChanges);
    }
  } finally {
    changes.close();
  }
}
