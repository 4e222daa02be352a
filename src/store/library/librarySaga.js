import {
  call,
  getContext,
  put,
  select,
  takeEvery,
  takeLatest,
  takeLeading,
} from 'redux-saga/effects';
import {getErrorCode} from 'rules/DataError';
import {buildStatistics, tallySeries} from 'rules/statistics';
import {convertToLiveGame} from 'rules/storedGame';
import {
  addLibraryPage,
  closeGame,
  loadLibraryPage,
  setCurrentGame,
  setLibraryError,
  setSeries,
  setStatistics,
  showNotice,
} from 'store/actions';
import * as types from 'store/actionsTypes';
import {
  selectCurrentSummaries,
  selectGame,
  selectGamesInMemory,
  selectIsLibraryLoaded,
} from 'store/selectors';
import {runSerially} from 'store/storage/storageMutex';

const PAGE_SIZE = 12;

export function* loadGame(gameId) {
  const gameRepository = yield getContext('gameRepository');
  try {
    const game = yield call(gameRepository.loadGame, gameId);
    if (game !== null) {
      yield put(setCurrentGame(convertToLiveGame(game)));
    }
  } catch (error) {
    yield put(showNotice(`gameErrors.${getErrorCode(error, 'unreadable')}`));
  }
}

function* openGame({gameId, onOpened}) {
  const gameInMemory = (yield select(selectGamesInMemory)).find(
    ({id}) => id === gameId,
  );
  if (gameInMemory) {
    yield put(setCurrentGame(gameInMemory));
  } else {
    yield call(runSerially, loadGame, gameId);
  }
  const game = yield select(selectGame);
  if (game?.id === gameId) {
    onOpened?.(game);
  }
}

export function* loadNextPage() {
  const gameRepository = yield getContext('gameRepository');
  const afterListKey = yield select(state => state.library.lastListKey);
  try {
    const summaries = yield call(gameRepository.listSummaries, {
      afterListKey,
      limit: PAGE_SIZE,
    });
    yield put(addLibraryPage(summaries, summaries.length === PAGE_SIZE));
  } catch (error) {
    yield put(setLibraryError(getErrorCode(error, 'unreadable')));
  }
}

function* showLibrary() {
  if (yield select(selectGame)) {
    yield put(closeGame());
  }
  if (!(yield select(selectIsLibraryLoaded))) {
    yield put(loadLibraryPage());
  }
}

/** Returns {summaries, error}. After a failed read, `summaries` covers only the games in memory. */
function* querySummaries(listStoredSummaries) {
  let storedSummaries = [];
  let error = null;
  try {
    storedSummaries = yield call(listStoredSummaries);
  } catch (cause) {
    error = getErrorCode(cause, 'unreadable');
  }
  return {
    summaries: yield select(selectCurrentSummaries, storedSummaries),
    error,
  };
}

export function* queryAllSummaries() {
  const gameRepository = yield getContext('gameRepository');
  return yield call(
    runSerially,
    querySummaries,
    gameRepository.listAllSummaries,
  );
}

function* loadSeries() {
  const gameRepository = yield getContext('gameRepository');
  const {id, seriesId, players} = yield select(selectGame);
  const {summaries} = yield call(runSerially, querySummaries, () =>
    gameRepository.listSeriesSummaries(seriesId),
  );
  if ((yield select(selectGame))?.id === id) {
    const seriesSummaries = summaries.filter(
      summary => summary.seriesId === seriesId,
    );
    yield put(setSeries(tallySeries(seriesSummaries, players.length)));
  }
}

function* loadStatistics() {
  const {summaries, error} = yield call(queryAllSummaries);
  yield put(setStatistics({records: buildStatistics(summaries), error}));
}

export default function* watchLibrary() {
  yield takeEvery(types.SHOW_LIBRARY, showLibrary);
  yield takeLeading(types.OPEN_GAME, openGame);
  yield takeLeading(types.LOAD_LIBRARY_PAGE, runSerially, loadNextPage);
  yield takeLatest(types.LOAD_SERIES, loadSeries);
  yield takeLatest(types.LOAD_STATISTICS, loadStatistics);
}
