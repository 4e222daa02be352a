import {appendAction, clearRedo} from './eventLog';
import {updatePlayer, updateTransient} from './game';
import {clampValue} from './limits';
import {createTurnChange} from './turns';

const ADJUSTED_TIME_MIN_MS = 1000;
const ADJUSTED_TIME_MAX_MS = 24 * 60 * 60 * 1000;

export const getBonusMs = options => options.bonusSeconds * 1000;

const getDelayMs = options =>
  options.bonusType === 'delay' ? getBonusMs(options) : 0;

/** The part of `moveElapsedMs` that is deducted from the clock. */
const getChargedMs = (options, moveElapsedMs) =>
  Math.max(0, moveElapsedMs - getDelayMs(options));

const getEarnedMs = (options, moveElapsedMs) => {
  switch (options.bonusType) {
    case 'increment':
      return getBonusMs(options);
    case 'bronstein':
      return Math.min(getBonusMs(options), moveElapsedMs);
    default:
      return 0;
  }
};

/** Returns `clock` after it has run for `elapsedMs` more. */
export const advanceClock = (clock, options, elapsedMs) => {
  const moveElapsedMs = clock.moveElapsedMs + elapsedMs;
  const chargedMs =
    getChargedMs(options, moveElapsedMs) -
    getChargedMs(options, clock.moveElapsedMs);
  return {
    ...clock,
    moveElapsedMs,
    remainingMs: Math.max(0, clock.remainingMs - chargedMs),
  };
};

const getActiveClock = game => game.players[game.activePlayerIndex].clock;

/** The monotonic timestamp at which the running clock reaches zero. */
export const getFlagTimestamp = game => {
  const {remainingMs, moveElapsedMs} = getActiveClock(game);
  const unusedDelayMs = Math.max(0, getDelayMs(game.options) - moveElapsedMs);
  return game.transient.runningSince + unusedDelayMs + remainingMs;
};

export const canRunClocks = game =>
  game.players.filter(({clock}) => clock.remainingMs > 0).length > 1;

export const isAwaitingFirstPress = game =>
  game.transient.runningSince === null &&
  game.players.every(
    ({clock}) =>
      clock.moveCount === 0 &&
      clock.moveElapsedMs === 0 &&
      clock.remainingMs > 0,
  );

const createClockChange = (seat, cause, before, after) => ({
  kind: 'clock',
  key: 'clock',
  seat,
  oldValue: before.remainingMs,
  newValue: after.remainingMs,
  detail: {
    cause,
    before: [{seat, clock: before}],
    after: [{seat, clock: after}],
  },
});

/** Logs `change` with the next seat's clock, so that Undo restores both clocks. */
const passClock = (game, change, at) => {
  const turnChange = createTurnChange(game);
  const {seat} = turnChange.detail.after;
  const nextEntry = {seat, clock: game.players[seat].clock};
  const {cause, before, after} = change.detail;
  const detail = {
    cause,
    before: [...before, nextEntry],
    after: [...after, nextEntry],
  };
  return appendAction(game, [{...change, detail}, turnChange], at);
};

const flagActiveClock = (game, at) => {
  const seat = game.activePlayerIndex;
  const clock = getActiveClock(game);
  const moveStartMs =
    clock.remainingMs + getChargedMs(game.options, clock.moveElapsedMs);
  const before = {...clock, moveElapsedMs: 0, remainingMs: moveStartMs};
  const after = {...before, remainingMs: 0};
  const change = createClockChange(seat, 'flag', before, after);
  return canRunClocks(updatePlayer(game, seat, {clock: after}))
    ? updateTransient(passClock(game, change, at), {
        runningSince: getFlagTimestamp(game),
      })
    : updateTransient(appendAction(game, [change], at), {runningSince: null});
};

/** Logs every flag that fell up to `time`, each at its exact timestamp. */
export const applyFlags = (game, time) => {
  let result = game;
  while (
    result.transient.runningSince !== null &&
    getFlagTimestamp(result) <= time.monotonicMs
  ) {
    result = flagActiveClock(result, time.at);
  }
  return result;
};

/** Deducts the time run so far from the active clock, which keeps running. */
export const settleClocks = (game, time) => {
  const flagged = applyFlags(game, time);
  const {runningSince} = flagged.transient;
  if (runningSince === null) {
    return flagged;
  }
  const clock = advanceClock(
    getActiveClock(flagged),
    game.options,
    time.monotonicMs - runningSince,
  );
  const settled = updatePlayer(flagged, flagged.activePlayerIndex, {clock});
  return updateTransient(settled, {runningSince: time.monotonicMs});
};

// Redo is cleared because it would refund the time that runs from here on.
export const startClocks = (game, time) => {
  if (!canRunClocks(game)) {
    return game;
  }
  // The active seat is flagged if its flag stopped the game and another clock was then adjusted.
  const ready =
    getActiveClock(game).remainingMs === 0
      ? appendAction(game, [createTurnChange(game)], time.at)
      : clearRedo(game);
  return updateTransient(ready, {runningSince: time.monotonicMs});
};

export const pressClock = (game, {seat}, time) => {
  if (isAwaitingFirstPress(game)) {
    return startClocks(game, time);
  }
  if (game.transient.runningSince === null || seat !== game.activePlayerIndex) {
    return game;
  }
  const settled = settleClocks(game, time);
  const before = getActiveClock(settled);
  const after = {
    remainingMs:
      before.remainingMs + getEarnedMs(game.options, before.moveElapsedMs),
    moveElapsedMs: 0,
    moveCount: before.moveCount + 1,
  };
  return passClock(
    settled,
    createClockChange(seat, 'move', before, after),
    time.at,
  );
};

/** An adjustment never flags a clock. Requires stopped clocks. */
export const adjustClock = (game, {seat, deltaMs}, time) => {
  const before = game.players[seat].clock;
  const remainingMs = clampValue(
    before.remainingMs + deltaMs,
    Math.min(before.remainingMs, ADJUSTED_TIME_MIN_MS),
    Math.max(before.remainingMs, ADJUSTED_TIME_MAX_MS),
  );
  if (remainingMs === before.remainingMs) {
    return game;
  }
  return appendAction(
    game,
    [createClockChange(seat, 'adjust', before, {...before, remainingMs})],
    time.at,
  );
};
