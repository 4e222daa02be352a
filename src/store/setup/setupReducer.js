import {rememberPlayers, rememberSetup} from 'rules/setupMemory';
import * as types from 'store/actionsTypes';

const INITIAL_STATE = {
  lastSetups: {},
  knownPlayers: {},
  customProfiles: {},
  unfinishedForm: null,
};

const reduceSetup = (state = INITIAL_STATE, action) => {
  const {lastSetups, knownPlayers, customProfiles} = state;
  switch (action.type) {
    case types.MERGE_PREFERENCES:
      return {
        ...state,
        lastSetups: {...action.preferences.lastSetups, ...lastSetups},
        knownPlayers: {...action.preferences.knownPlayers, ...knownPlayers},
        customProfiles: {
          ...action.preferences.customProfiles,
          ...customProfiles,
        },
      };
    case types.KEEP_UNFINISHED_FORM:
      return {...state, unfinishedForm: action.form};
    case types.START_GAME:
      return {
        ...state,
        unfinishedForm: null,
        lastSetups: rememberSetup(lastSetups, action.form, action.time.at),
        knownPlayers: rememberPlayers(
          knownPlayers,
          action.form.players,
          action.time.at,
        ),
      };
    case types.RUN_GAME_COMMAND:
      return action.name === 'editGame'
        ? {
            ...state,
            knownPlayers: rememberPlayers(
              knownPlayers,
              action.payload.setup.players,
              action.time.at,
            ),
          }
        : state;
    case types.SAVE_CUSTOM_PROFILE:
      return {
        ...state,
        customProfiles: {
          ...customProfiles,
          [action.profile.id]: action.profile,
        },
      };
    case types.DELETE_CUSTOM_PROFILE: {
      const {[action.profileId]: _deleted, ...remaining} = customProfiles;
      return {...state, customProfiles: remaining};
    }
    default:
      return state;
  }
};

export default reduceSetup;
