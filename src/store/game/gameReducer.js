import {applyCommand, suspendGame} from 'rules/commands';
import {convertToLiveGame} from 'rules/storedGame';
import {applyDeadlines} from 'rules/time';
import * as types from 'store/actionsTypes';

// `closed` holds the games that have left the screen but are not saved yet.
const INITIAL_STATE = {current: null, closed: []};

const updateCurrent = (state, updateGame) => {
  const current = state.current && updateGame(state.current);
  return current === state.current ? state : {...state, current};
};

const replaceCurrent = (state, game, time) => {
  const closed = state.current
    ? [...state.closed, suspendGame(state.current, time)]
    : state.closed;
  return {current: game, closed: closed.filter(({id}) => id !== game?.id)};
};

const reduceGame = (state = INITIAL_STATE, action) => {
  switch (action.type) {
    case types.RUN_GAME_COMMAND:
      return updateCurrent(state, game =>
        applyCommand(game, action.name, action.payload, action.time),
      );
    case types.APPLY_DEADLINES:
      return updateCurrent(state, game => applyDeadlines(game, action.time));
    case types.SUSPEND_GAME:
      return updateCurrent(state, game => suspendGame(game, action.time));
    case types.APPLY_RESTORED_GAMES:
      return updateCurrent(state, game => {
        const restoredGame = action.games.find(({id}) => id === game.id);
        return restoredGame ? convertToLiveGame(restoredGame) : game;
      });
    case types.SET_CURRENT_GAME:
      return replaceCurrent(state, action.game, action.time);
    case types.CLOSE_GAME:
      return replaceCurrent(state, null, action.time);
    case types.RELEASE_GAME:
      return {
        ...state,
        closed: state.closed.filter(game => game !== action.game),
      };
    case types.DELETE_GAME:
      return {
        ...state,
        closed: state.closed.filter(({id}) => id !== action.gameId),
      };
    default:
      return state;
  }
};

export default reduceGame;
