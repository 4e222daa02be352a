import {
  applyFlags,
  getFlagTimestamp,
  settleClocks,
  startClocks,
} from './clocks';
import {closeExpiredMergeWindows} from './counters';
import {updateTransient} from './game';
import {hasClocks} from './modes';

// A game has either player clocks or the turn timer. These functions serve both.

export const isTimeRunning = game => game.transient.runningSince !== null;

/** Moves the time run so far into the stored fields. Time keeps running. */
export const settleTime = (game, time) => {
  if (!isTimeRunning(game)) {
    return game;
  }
  if (hasClocks(game)) {
    return settleClocks(game, time);
  }
  const timerMs = game.timerMs + time.monotonicMs - game.transient.runningSince;
  return updateTransient({...game, timerMs}, {runningSince: time.monotonicMs});
};

export const pauseTime = (game, time) =>
  isTimeRunning(game)
    ? updateTransient(settleTime(game, time), {runningSince: null})
    : game;

/** Pauses or resumes. A hidden turn timer is shown and started. */
export const toggleTime = (game, _payload, time) => {
  if (isTimeRunning(game)) {
    return pauseTime(game, time);
  }
  return hasClocks(game)
    ? startClocks(game, time)
    : updateTransient(
        {...game, timerMs: game.timerMs ?? 0},
        {runningSince: time.monotonicMs},
      );
};

export const hideTimer = game =>
  game.timerMs === null
    ? game
    : updateTransient({...game, timerMs: null}, {runningSince: null});

// A change of turn means that play has resumed, so a paused timer starts too.
export const restartTimer = (game, time) =>
  game.timerMs === null || game.finishedAt !== null
    ? game
    : updateTransient({...game, timerMs: 0}, {runningSince: time.monotonicMs});

/** The next monotonic timestamp at which applyDeadlines changes the game, or null. */
export const getNextDeadline = game => {
  const deadlines = Object.values(game.transient.mergeWindows).map(
    ({expiresAt}) => expiresAt,
  );
  if (hasClocks(game) && isTimeRunning(game)) {
    deadlines.push(getFlagTimestamp(game));
  }
  return deadlines.length > 0 ? Math.min(...deadlines) : null;
};

export const applyDeadlines = (game, time) =>
  closeExpiredMergeWindows(
    hasClocks(game) ? applyFlags(game, time) : game,
    time.monotonicMs,
  );

export const getStatus = (game, isRunning) => {
  if (game.finishedAt !== null) {
    return 'finished';
  }
  const isTimed = hasClocks(game) || game.timerMs !== null;
  return isTimed && !isRunning ? 'paused' : 'active';
};
