import {getStartScore} from './scoreSheet';
import {getScore, getStandings, isOut} from './standings';
import {pauseTime} from './time';

// A target below the starting score is a countdown.
const hasReachedTarget = (game, player) => {
  const score = getScore(game, player);
  return game.targetScore < getStartScore(game, player.seat)
    ? score <= game.targetScore
    : score >= game.targetScore;
};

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
  return kept.length === conditions.length
    ? game
    : {...game, dismissedEnding: {round, conditions: kept}};
};

/** `winnerSeat` settles a tie for first: the other tied players take rank 2. */
export const finishGame = (game, {winnerSeat = null}, time) => {
  const paused = pauseTime(game, time);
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
