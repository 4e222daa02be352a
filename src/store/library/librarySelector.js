import {createSelector} from 'reselect';
import {mergeSummaries, summarizeGame} from 'rules/summary';
import {selectClosedGames, selectGamesInMemory} from 'store/game/gameSelector';

export const selectPendingDeleteIds = state => state.library.pendingDeleteIds;
export const selectIsLibraryLoaded = state => state.library.isLoaded;
export const selectHasMoreGames = state => state.library.hasMore;
export const selectLibraryError = state => state.library.error;
export const selectSeries = state => state.library.series;
export const selectStatistics = state => state.library.statistics;

const applyUnsavedChanges = (storedSummaries, games, deletedIds) =>
  mergeSummaries(storedSummaries, games.map(summarizeGame)).filter(
    ({id}) => !deletedIds.includes(id),
  );

/** `storedSummaries` as they will be once every pending write has succeeded. */
export const selectCurrentSummaries = (state, storedSummaries) =>
  applyUnsavedChanges(
    storedSummaries,
    selectGamesInMemory(state),
    selectPendingDeleteIds(state),
  );

// The current game is no input, so Home does not render while a game is played.
export const selectListedSummaries = createSelector(
  [state => state.library.summaries, selectClosedGames, selectPendingDeleteIds],
  (summaries, closedGames, deletedIds) =>
    applyUnsavedChanges(summaries, closedGames, deletedIds).sort((a, b) =>
      a.listKey < b.listKey ? 1 : -1,
    ),
);
