import {commitChanges, createChange, recordClamp} from './counters';
import {appendAction, clearRedo} from './eventLog';
import {clampValue} from './limits';
import {getMode} from './modes';
import {buildScoreSheet} from './scoreSheet';
import {createTurnChange} from './turns';

const getScoreKey = game => getMode(game.mode).scoreKeys[0];

/** Returns {value, isBust, hand}, or null while the entry is blank. */
export const getDraft = (game, seat) =>
  game.drafts[game.currentTurn]?.[seat] ?? null;

export const hasPendingDrafts = game =>
  game.players.some(({seat}) => getDraft(game, seat) !== null);

export const sumDrafts = game =>
  game.players.reduce(
    (sum, {seat}) => sum + (getDraft(game, seat)?.value ?? 0),
    0,
  );

/** A `value` of null blanks the entry. */
export const setDraft = (game, {seat, value, isBust = false, hand = null}) => {
  const draft =
    value === null ? null : {value: clampValue(value), isBust, hand};
  const turnDrafts = {...game.drafts[game.currentTurn], [seat]: draft};
  const result = {
    ...clearRedo(game),
    drafts: {...game.drafts, [game.currentTurn]: turnDrafts},
  };
  const isClamped = draft !== null && draft.value !== value;
  return recordClamp(result, {seat, key: getScoreKey(game), isClamped});
};

// Drafts stay in place, so undoing the round returns to them.
export const confirmRound = (game, _payload, time) => {
  const key = getScoreKey(game);
  const changes = game.players.map(({seat, counters}) => {
    const draft = getDraft(game, seat);
    return {
      ...createChange(
        game,
        {seat, key, kind: 'round'},
        counters[key] + (draft?.value ?? 0),
      ),
      detail: draft?.isBust ? {isBust: true} : null,
    };
  });
  return appendAction(
    changes.reduce(recordClamp, game),
    [...changes, createTurnChange(game)],
    time.at,
  );
};

// A score that sums several counters has no single counter to correct.
export const canCorrectRounds = game =>
  game.finishedAt === null && getMode(game.mode).scoreKeys.length === 1;

/** Adds to the current total the difference between `value` and what `round` scored. */
export const correctRound = (game, {seat, round, value}, time) => {
  if (!canCorrectRounds(game) || round > game.currentRound) {
    return game;
  }
  const key = getScoreKey(game);
  const recordedValue = buildScoreSheet(game)[round - 1]?.scores[seat] ?? 0;
  const total = game.players[seat].counters[key] + value - recordedValue;
  const change = createChange(game, {seat, key, kind: 'correction'}, total);
  return commitChanges(game, [{...change, round}], time.at);
};
