import {
  delay,
  getContext,
  put,
  select,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import {PLAYER_DIE_SIDES, rollDice} from 'rules/dice';
import {createGame, createRematchSetup} from 'rules/game';
import {parseSetup} from 'rules/setup';
import {getNextDeadline} from 'rules/time';
import * as types from 'store/actionsTypes';
import {
  applyDeadlines,
  recordPlayerRoll,
  recordRoll,
  setCurrentGame,
  setDieFace,
  suspendGame,
} from './gameAction';
import {selectGame} from './gameSelector';

function* openNewGame(setup, time) {
  const random = yield getContext('random');
  yield put(setCurrentGame(createGame(setup, random.createId(), time)));
}

function* startGame({form, time}) {
  yield* openNewGame(parseSetup(form).setup, time);
}

function* startRematch({time}) {
  const game = yield select(selectGame);
  if (game.finishedAt !== null) {
    yield* openNewGame(createRematchSetup(game), time);
  }
}

function* generateResults(sides, count) {
  const random = yield getContext('random');
  return rollDice(sides, count, random.getRandomByte);
}

function* rollTableDice({sides, count}) {
  yield put(recordRoll({sides, results: yield* generateResults(sides, count)}));
}

function* rollPlayerDice({seat}) {
  const {players} = yield select(selectGame);
  const faces = yield* generateResults(
    PLAYER_DIE_SIDES,
    players[seat].dice.length,
  );
  yield put(recordPlayerRoll({seat, faces}));
}

function* rollPlayerDie({seat, dieIndex}) {
  const [face] = yield* generateResults(PLAYER_DIE_SIDES, 1);
  yield put(setDieFace({seat, dieIndex, face}));
}

/** Waits until the next merge window closes or the next flag falls. */
function* awaitDeadline() {
  const game = yield select(selectGame);
  const deadline = game && getNextDeadline(game);
  if (deadline !== null) {
    const time = yield getContext('time');
    yield delay(Math.max(0, deadline - time.getMonotonicMs()));
    yield put(applyDeadlines());
  }
}

const isBoardHiddenBy = action =>
  (action.type === types.SET_BOARD_VISIBLE && !action.isVisible) ||
  (action.type === types.SET_FOREGROUND && !action.isForeground);

function* suspendCurrentGame() {
  yield put(suspendGame());
}

export default function* watchGame() {
  yield takeEvery(types.START_GAME, startGame);
  yield takeEvery(types.START_REMATCH, startRematch);
  yield takeEvery(types.ROLL_DICE, rollTableDice);
  yield takeEvery(types.ROLL_PLAYER_DICE, rollPlayerDice);
  yield takeEvery(types.ROLL_PLAYER_DIE, rollPlayerDie);
  yield takeEvery(isBoardHiddenBy, suspendCurrentGame);
  yield takeLatest(
    [types.RUN_GAME_COMMAND, types.APPLY_DEADLINES, types.SUSPEND_GAME],
    awaitDeadline,
  );
}
