import {getNameKey} from './textInput';

const KNOWN_PLAYER_COUNT_MAX = 100;

export const sortByLastUse = entries =>
  [...entries].sort((a, b) => Date.parse(b.usedAt) - Date.parse(a.usedAt));

// A title names one game, so the next setup starts without it.
export const rememberSetup = (lastSetups, form, usedAt) => ({
  ...lastSetups,
  [form.mode]: {...form, values: {...form.values, title: ''}, usedAt},
});

export const rememberPlayers = (knownPlayers, players, usedAt) => {
  const playersByKey = new Map(Object.entries(knownPlayers));
  for (const {name, color} of players.filter(player => player.name?.trim())) {
    playersByKey.set(getNameKey(name), {
      name: name.normalize('NFC').trim(),
      color,
      usedAt,
    });
  }
  const recentPlayers = sortByLastUse(playersByKey.values()).slice(
    0,
    KNOWN_PLAYER_COUNT_MAX,
  );
  return Object.fromEntries(
    recentPlayers.map(player => [getNameKey(player.name), player]),
  );
};
