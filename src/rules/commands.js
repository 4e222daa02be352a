import {adjustClock, pressClock} from './clocks';
import {changeCounters, closeMergeWindows, stepCounter} from './counters';
import {recordPlayerRoll, recordRoll, setDieFace, toggleDieHold} from './dice';
import {
  editGame,
  setSeating,
  toggleProfileColor,
  toggleReversed,
} from './editing';
import {dismissEnding, finishGame, pruneDismissal, reopenGame} from './ending';
import {redoNextAction, undoLastAction, undoToEvent} from './eventLog';
import {markUpdated} from './game';
import {hasClocks} from './modes';
import {confirmRound, correctRound, setDraft} from './rounds';
import {
  applyDeadlines,
  hideTimer,
  pauseTime,
  restartTimer,
  toggleTime,
} from './time';
import {advanceTurn, moveInTurnOrder, setFirstPlayer} from './turns';

const pauseClocksBefore = command => (game, payload, time) =>
  command(hasClocks(game) ? pauseTime(game, time) : game, payload, time);

/** Everything that a player can do to a game, each as (game, payload, time) => game. */
const COMMANDS = {
  stepCounter,
  changeCounters,
  advanceTurn,
  moveInTurnOrder,
  setFirstPlayer: pauseClocksBefore(setFirstPlayer),
  setDraft,
  confirmRound,
  correctRound,
  undoLastAction: pauseClocksBefore(undoLastAction),
  redoNextAction: pauseClocksBefore(redoNextAction),
  undoToEvent: pauseClocksBefore(undoToEvent),
  pressClock,
  adjustClock: pauseClocksBefore(adjustClock),
  toggleTime,
  hideTimer,
  recordRoll,
  recordPlayerRoll,
  setDieFace,
  toggleDieHold,
  editGame,
  setSeating,
  toggleReversed,
  toggleProfileColor,
  dismissEnding,
  finishGame,
  reopenGame,
};

/** Runs command `name`. `time` is {at: ISO string, monotonicMs: integer}. */
export const applyCommand = (game, name, payload, time) => {
  const isAllowed =
    game.finishedAt === null ? name !== 'reopenGame' : name === 'reopenGame';
  if (!isAllowed) {
    return game;
  }
  const current = applyDeadlines(game, time);
  const before = name === 'stepCounter' ? current : closeMergeWindows(current);
  const after = COMMANDS[name](before, payload, time);
  if (after === before) {
    return before;
  }
  const timed =
    after.currentTurn === before.currentTurn
      ? after
      : restartTimer(after, time);
  return markUpdated(pruneDismissal(timed), time.at);
};

/** Stops time when the game leaves the screen. Not a player's action, so updatedAt stays. */
export const suspendGame = (game, time) =>
  closeMergeWindows(pauseTime(game, time));
