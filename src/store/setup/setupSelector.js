import {createSelector} from 'reselect';
import {sortByLastUse} from 'rules/setupMemory';

const listByLastUse = record => sortByLastUse(Object.values(record));

export const selectLastSetups = createSelector(
  [state => state.setup.lastSetups],
  listByLastUse,
);
export const selectKnownPlayers = createSelector(
  [state => state.setup.knownPlayers],
  listByLastUse,
);
export const selectUnfinishedForm = state => state.setup.unfinishedForm;
export const selectCustomProfiles = state => state.setup.customProfiles;
