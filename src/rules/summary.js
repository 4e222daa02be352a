import {getMode, isScoredByRounds} from './modes';
import {getStandings} from './standings';

/** In descending order this key lists ongoing games first, each group newest first. */
const getListKey = ({finishedAt, updatedAt, id}) =>
  `${finishedAt === null ? 1 : 0} ${updatedAt} ${id}`;

/** What Home, Statistics and the series tally need, without the game's events. */
export const summarizeGame = game => ({
  id: game.id,
  listKey: getListKey(game),
  seriesId: game.seriesId,
  mode: game.mode,
  title: game.title,
  updatedAt: game.updatedAt,
  isFinished: game.finishedAt !== null,
  currentTurn: game.currentTurn,
  isScoredByRounds: isScoredByRounds(game),
  isLowestWinning: getMode(game.mode).isLowestWinning(game.options),
  players: getStandings(game).map(({seat, score, rank}) => {
    const {name, color} = game.players[seat];
    return {seat, name, color, score, rank};
  }),
});

/** Where both lists have a game, `overrides` wins. */
export const mergeSummaries = (summaries, overrides) => {
  const overriddenIds = new Set(overrides.map(({id}) => id));
  return [...summaries.filter(({id}) => !overriddenIds.has(id)), ...overrides];
};
