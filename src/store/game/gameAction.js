import * as types from 'store/actionsTypes';

/** `form` must be valid according to parseSetup. */
export const startGame = form => ({
  type: types.START_GAME,
  form,
  needsTime: true,
});
export const startRematch = () => ({
  type: types.START_REMATCH,
  needsTime: true,
});
export const openGame = (gameId, onOpened) => ({
  type: types.OPEN_GAME,
  gameId,
  onOpened,
});
export const setCurrentGame = game => ({
  type: types.SET_CURRENT_GAME,
  game,
  needsTime: true,
});
export const closeGame = () => ({type: types.CLOSE_GAME, needsTime: true});
export const releaseGame = game => ({type: types.RELEASE_GAME, game});
export const applyDeadlines = () => ({
  type: types.APPLY_DEADLINES,
  needsTime: true,
});
export const suspendGame = () => ({type: types.SUSPEND_GAME, needsTime: true});
export const setBoardVisible = isVisible => ({
  type: types.SET_BOARD_VISIBLE,
  isVisible,
});

export const rollDice = (sides, count) => ({
  type: types.ROLL_DICE,
  sides,
  count,
});
export const rollPlayerDice = seat => ({type: types.ROLL_PLAYER_DICE, seat});
export const rollPlayerDie = (seat, dieIndex) => ({
  type: types.ROLL_PLAYER_DIE,
  seat,
  dieIndex,
});

/** `name` is a command in rules/commands. */
export const runGameCommand = (name, payload = {}) => ({
  type: types.RUN_GAME_COMMAND,
  name,
  payload,
  needsTime: true,
});

const bindCommand = name => payload => runGameCommand(name, payload);

export const changeCounter = request =>
  runGameCommand('changeCounters', {requests: [request]});
export const changeCounters = bindCommand('changeCounters');
export const stepCounter = bindCommand('stepCounter');
export const advanceTurn = bindCommand('advanceTurn');
export const moveInTurnOrder = bindCommand('moveInTurnOrder');
export const setFirstPlayer = bindCommand('setFirstPlayer');
export const setDraft = bindCommand('setDraft');
export const confirmRound = bindCommand('confirmRound');
export const correctRound = bindCommand('correctRound');
export const undoLastAction = bindCommand('undoLastAction');
export const redoNextAction = bindCommand('redoNextAction');
export const undoToEvent = bindCommand('undoToEvent');
export const pressClock = bindCommand('pressClock');
export const adjustClock = bindCommand('adjustClock');
export const toggleTime = bindCommand('toggleTime');
export const hideTimer = bindCommand('hideTimer');
export const recordRoll = bindCommand('recordRoll');
export const recordPlayerRoll = bindCommand('recordPlayerRoll');
export const setDieFace = bindCommand('setDieFace');
export const toggleDieHold = bindCommand('toggleDieHold');
export const editGame = bindCommand('editGame');
export const setSeating = bindCommand('setSeating');
export const toggleReversed = bindCommand('toggleReversed');
export const toggleProfileColor = bindCommand('toggleProfileColor');
export const dismissEnding = bindCommand('dismissEnding');
export const finishGame = bindCommand('finishGame');
export const reopenGame = bindCommand('reopenGame');
