import {lruMemoize} from 'reselect';
import {getCounterId, hasMergeWindow} from 'rules/counters';
import {getEndReason} from 'rules/ending';
import {hasScores} from 'rules/modes';
import {getStandings, listLeaders} from 'rules/standings';

export const selectGame = state => state.game.current;

export const selectClosedGames = state => state.game.closed;

export const selectGamesInMemory = ({game: {current, closed}}) =>
  current ? [...closed, current] : closed;

// The selectors below take the current game and are read through useGame.

// A mark on most of a large table would single nobody out.
const listMarkedSeats = game => {
  const seats = listLeaders(getStandings(game)).map(({seat}) => seat);
  const maxCount = hasScores(game) ? Math.max(2, game.players.length / 2) : 1;
  return seats.length <= maxCount ? seats : [];
};

export const selectLeaderSeats = lruMemoize(
  listMarkedSeats,
  (game, previousGame) => game.players === previousGame.players,
);

export const selectPendingDelta = (game, seat, key) =>
  game.transient.mergeWindows[getCounterId(seat, key)]?.delta ?? 0;

export const selectClampCount = (game, seat, key) =>
  game.transient.clampCounts[getCounterId(seat, key)] ?? 0;

/** "Winner?" waits until every bubble has closed. */
export const selectPromptReason = game =>
  game.finishedAt !== null || hasMergeWindow(game) ? null : getEndReason(game);
