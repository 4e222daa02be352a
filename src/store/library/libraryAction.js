import * as types from 'store/actionsTypes';

export const showLibrary = () => ({type: types.SHOW_LIBRARY});
export const loadLibraryPage = () => ({type: types.LOAD_LIBRARY_PAGE});
export const addLibraryPage = (summaries, hasMore) => ({
  type: types.ADD_LIBRARY_PAGE,
  summaries,
  hasMore,
});
export const setLibraryError = error => ({
  type: types.SET_LIBRARY_ERROR,
  error,
});
export const deleteGame = gameId => ({type: types.DELETE_GAME, gameId});
export const completeDeletion = gameId => ({
  type: types.COMPLETE_DELETION,
  gameId,
});
export const loadSeries = () => ({type: types.LOAD_SERIES});
export const setSeries = series => ({type: types.SET_SERIES, series});
export const loadStatistics = () => ({type: types.LOAD_STATISTICS});
export const setStatistics = statistics => ({
  type: types.SET_STATISTICS,
  statistics,
});
