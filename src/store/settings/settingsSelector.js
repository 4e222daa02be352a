import {createSelector} from 'reselect';
import {DEFAULT_SETTINGS} from 'rules/preferences';

export const selectSettings = createSelector(
  [state => state.settings],
  changedSettings => ({
    ...DEFAULT_SETTINGS,
    ...changedSettings,
  }),
);

/** The records that the key-value store holds. */
export const selectPreferences = createSelector(
  [
    state => state.settings,
    state => state.setup,
    state => state.game.current?.id,
  ],
  (settings, {lastSetups, knownPlayers, customProfiles}, openGameId) => ({
    settings,
    lastSetups,
    knownPlayers,
    customProfiles,
    session: openGameId ? {openGameId} : {},
  }),
);
