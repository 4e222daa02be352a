import {countAppliedEvents} from './eventLog';
import {confirmRound, hasPendingDrafts} from './rounds';
import {getStartScore} from './scoreSheet';
import {getScore, getStandings, isOut} from './standings';
import {pauseTime} from './time';

export const isCountdown = game =>
  game.targetScore !== null && game.targetScore < getStartScore(game, 0);

const hasReachedTarget = (game, player) =>
  isCountdown(game)
    ? getScore(game, player) <= game.targetScore
    : getScore(game, player) >= game.targetScore;

// Drafts left over from an undone round do not make the round that was just confirmed incomplete.
const isRoundIncomplete = game =>
  hasPendingDrafts(game) &&
  game.events[countAppliedEvents(game.events) - 1]?.kind !== 'turn';

/** Lists the end conditions that hold, as "reason" or "reason:seat". */
const listEndConditions = game => {
  const {players, targetScore, options} = game;
  const conditions = [];
  const remainingPlayers = players.filter(player => !isOut(game, player));
  if (remainingPlayers.length === 0) {
    conditions.push('allOut');
  } else if (remainingPlayers.length === 1 && players.length > 1) {
    conditions.push(`lastPlayer:${remainingPlayers[0].seat}`);
  }
  if (targetScore !== null) {
    const finishers = players.filter(player => hasReachedTarget(game, player));
    conditions.push(...finishers.map(({seat}) => `target:${seat}`));
  }
  if (options.roundLimit && game.currentRound > options.roundLimit) {
    conditions.push('roundLimit');
  }
  return conditions;
};

/** Why "Winner?" is due: 'allOut', 'lastPlayer', 'target', 'roundLimit' or null. */
export const getEndReason = game => {
  if (isRoundIncomplete(game)) {
    return null;
  }
  const dismissed = game.dismissedEnding?.conditions ?? [];
  const condition = listEndConditions(game).find(
    candidate => !dismissed.includes(candidate),
  );
  return condition?.split(':')[0] ?? null;
};

export const dismissEnding = game => ({
  ...game,
  dismissedEnding: {
    round: game.currentRound,
    conditions: listEndConditions(game),
  },
});

/** A dismissal lapses in a new round, and for each condition that stops holding. */
export const pruneDismissal = game => {
  if (game.dismissedEnding === null) {
    return game;
  }
  const {round, conditions} = game.dismissedEnding;
  const current = game.currentRound > round ? [] : listEndConditions(game);
  const kept = conditions.filter(condition => current.includes(condition));
  if (kept.length === 0) {
    return {...game, dismissedEnding: null};
  }
  return kept.length === conditions.length && round === game.currentRound
    ? game
    : {...game, dismissedEnding: {round: game.currentRound, conditions: kept}};
};

/** `winnerSeat` settles a tie for first: the others take rank 2. `countsDrafts` confirms the open round. */
export const finishGame = (
  game,
  {winnerSeat = null, countsDrafts = false},
  time,
) => {
  const paused = pauseTime(
    countsDrafts ? confirmRound(game, {}, time) : game,
    time,
  );
  const standings = getStandings(paused);
  const isTieSettled = standings[winnerSeat]?.rank === 1;
  const players = paused.players.map(player => {
    const {rank} = standings[player.seat];
    const hasLostTie = isTieSettled && rank === 1 && player.seat !== winnerSeat;
    return {...player, finalRank: hasLostTie ? 2 : rank};
  });
  return {...paused, players, finishedAt: time.at};
};

export const reopenGame = game =>
  dismissEnding({
    ...game,
    finishedAt: null,
    players: game.players.map(player => ({...player, finalRank: null})),
  });
