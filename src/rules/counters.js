import {appendAction, applyEvent} from './eventLog';
import {updateTransient} from './game';
import {clampValue} from './limits';
import {getCounter} from './modes';

const MERGE_WINDOW_MS = 1500;

export const getCounterId = (seat, key) => `${seat}:${key}`;

/** Describes the move of one counter towards `requestedValue`, within its range. */
export const createChange = (game, {seat, key, kind}, requestedValue) => {
  const {min, max} = getCounter(game, seat, key);
  const newValue = clampValue(requestedValue, min, max);
  const oldValue = game.players[seat].counters[key];
  return {
    seat,
    key,
    kind,
    oldValue,
    newValue,
    isClamped: newValue !== requestedValue,
  };
};

/** The board shakes a counter each time its clamp count increases. */
export const recordClamp = (game, {seat, key, isClamped}) => {
  if (!isClamped) {
    return game;
  }
  const {clampCounts} = game.transient;
  const counterId = getCounterId(seat, key);
  const clampCount = (clampCounts[counterId] ?? 0) + 1;
  return updateTransient(game, {
    clampCounts: {...clampCounts, [counterId]: clampCount},
  });
};

/** Logs, as one action, those of `changes` that alter a value. */
export const commitChanges = (game, changes, at) => {
  const effectiveChanges = changes.filter(
    change => change.newValue !== change.oldValue,
  );
  const result = changes.reduce(recordClamp, game);
  return effectiveChanges.length > 0
    ? appendAction(result, effectiveChanges, at)
    : result;
};

const filterMergeWindows = (game, shouldKeep) => {
  const entries = Object.entries(game.transient.mergeWindows);
  const keptEntries = entries.filter(([counterId, mergeWindow]) =>
    shouldKeep(mergeWindow, counterId),
  );
  return keptEntries.length === entries.length
    ? game
    : updateTransient(game, {mergeWindows: Object.fromEntries(keptEntries)});
};

export const closeMergeWindows = game => filterMergeWindows(game, () => false);

export const closeExpiredMergeWindows = (game, monotonicMs) =>
  filterMergeWindows(game, ({expiresAt}) => expiresAt > monotonicMs);

export const hasMergeWindow = game =>
  Object.keys(game.transient.mergeWindows).length > 0;

/** Reverts and deletes the event of the counter's merge window, if one is open. */
const removeOpenEvent = (game, counterId) => {
  const mergeWindow = game.transient.mergeWindows[counterId];
  if (!mergeWindow) {
    return game;
  }
  const events = game.events.slice();
  const index = events.findLastIndex(
    event => event.sequence === mergeWindow.sequence,
  );
  const [openEvent] = events.splice(index, 1);
  const reverted = applyEvent({...game, events}, openEvent, 'before');
  return filterMergeWindows(reverted, (_, id) => id !== counterId);
};

/**
 * Applies `stepCount` steps of `kind` ('tap' or 'swipe'). Within the merge
 * window, the counter's open event is replaced by one at the end of the log.
 */
export const stepCounter = (game, {seat, key, kind, stepCount}, time) => {
  const counterId = getCounterId(seat, key);
  const {tapStep, swipeStep} = getCounter(game, seat, key);
  const value = game.players[seat].counters[key];
  const requestedValue =
    value + stepCount * (kind === 'tap' ? tapStep : swipeStep);

  const base = removeOpenEvent(game, counterId);
  const change = createChange(base, {seat, key, kind}, requestedValue);
  if (change.newValue === value) {
    return recordClamp(game, change);
  }
  const result = commitChanges(base, [change], time.at);
  const delta = change.newValue - change.oldValue;
  if (delta === 0) {
    return result;
  }
  const mergeWindow = {
    sequence: result.events.at(-1).sequence,
    delta,
    expiresAt: time.monotonicMs + MERGE_WINDOW_MS,
  };
  return updateTransient(result, {
    mergeWindows: {...result.transient.mergeWindows, [counterId]: mergeWindow},
  });
};

const computeRequestedValue = (game, {seat, key, kind, amount}) => {
  const value = game.players[seat].counters[key];
  switch (kind) {
    case 'set':
      return amount;
    case 'add':
    case 'dice':
      return value + amount;
    case 'double':
      return value * 2;
    case 'halve':
      return Math.floor((game.options.roundHalvesUp ? value + 1 : value) / 2);
    default:
      throw new Error(`Unsupported counter change: kind=${kind}`);
  }
};

const previewChange = (game, request) =>
  createChange(game, request, computeRequestedValue(game, request));

/** Applies `requests` ({seat, key, kind, amount}, one per counter) as one action. */
export const changeCounters = (game, {requests}, time) =>
  commitChanges(
    game,
    requests.map(request => previewChange(game, request)),
    time.at,
  );
