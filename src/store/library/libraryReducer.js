import {mergeSummaries, summarizeGame} from 'rules/summary';
import * as types from 'store/actionsTypes';

const UNLOADED_LIST = {
  summaries: [],
  lastListKey: null,
  hasMore: false,
  isLoaded: false,
  error: null,
};

const INITIAL_STATE = {
  ...UNLOADED_LIST,
  pendingDeleteIds: [],
  series: null,
  statistics: null,
};

const reduceLibrary = (state = INITIAL_STATE, action) => {
  switch (action.type) {
    case types.ADD_LIBRARY_PAGE:
      return {
        ...state,
        summaries: mergeSummaries(state.summaries, action.summaries),
        lastListKey: action.summaries.at(-1)?.listKey ?? state.lastListKey,
        hasMore: action.hasMore,
        isLoaded: true,
        error: null,
      };
    case types.SET_LIBRARY_ERROR:
      return {...state, error: action.error};
    case types.RELEASE_GAME:
      return {
        ...state,
        summaries: mergeSummaries(state.summaries, [
          summarizeGame(action.game),
        ]),
      };
    case types.DELETE_GAME:
      return {
        ...state,
        pendingDeleteIds: [...state.pendingDeleteIds, action.gameId],
      };
    case types.COMPLETE_DELETION:
      return {
        ...state,
        summaries: state.summaries.filter(({id}) => id !== action.gameId),
        pendingDeleteIds: state.pendingDeleteIds.filter(
          id => id !== action.gameId,
        ),
      };
    case types.APPLY_RESTORED_GAMES:
      return {...state, ...UNLOADED_LIST};
    case types.SET_CURRENT_GAME:
      return {...state, series: null, statistics: null};
    case types.SET_SERIES:
      return {...state, series: action.series};
    case types.SET_STATISTICS:
      return {...state, statistics: action.statistics};
    default:
      return state;
  }
};

export default reduceLibrary;
