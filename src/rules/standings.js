import {getMode} from './modes';

export const getScore = (game, player) =>
  getMode(game.mode).scoreKeys.reduce(
    (sum, key) => sum + (player.counters[key] ?? 0),
    0,
  );

export const isOut = (game, player) =>
  player.clock?.remainingMs === 0 || getMode(game.mode).isPlayerOut(player);

/**
 * Returns {seat, score, isOut, rank} in seat order. Ties share a rank
 * (1, 1, 3), and a finished game keeps its stored ranks.
 */
export const getStandings = game => {
  const direction = getMode(game.mode).isLowestWinning(game.options) ? -1 : 1;
  const entries = game.players.map(player => ({
    seat: player.seat,
    score: getScore(game, player),
    isOut: isOut(game, player),
  }));
  const isAhead = (entry, other) =>
    entry.isOut === other.isOut
      ? direction * (entry.score - other.score) > 0
      : other.isOut;
  return entries.map(entry => ({
    ...entry,
    rank:
      game.players[entry.seat].finalRank ??
      entries.filter(other => isAhead(other, entry)).length + 1,
  }));
};

export const listTopRanked = standings =>
  standings.filter(({rank}) => rank === 1);

/** Nobody leads while every player has the same rank. */
export const listLeaders = standings => {
  const topRanked = listTopRanked(standings);
  return topRanked.length < standings.length ? topRanked : [];
};

export const sortByRank = standings =>
  [...standings].sort((a, b) => a.rank - b.rank);
