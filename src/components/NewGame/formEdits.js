import {getMode} from 'rules/modes';
import {PLAYER_COLORS} from 'theme/playerColors';

const DEFAULT_PLAYER_COUNT = 2;

export const addPlayer = form => {
  const color = PLAYER_COLORS.find(candidate =>
    form.players.every(player => player.color !== candidate),
  );
  return {
    ...form,
    players: [...form.players, {name: '', color, profile: null, values: {}}],
  };
};

const fillSeats = (form, minCount) =>
  form.players.length < minCount ? fillSeats(addPlayer(form), minCount) : form;

export const createForm = modeId =>
  fillSeats({mode: modeId, values: {}, players: []}, DEFAULT_PLAYER_COUNT);

export const removePlayer = (form, seat) => ({
  ...form,
  players: form.players.filter((_, index) => index !== seat),
});

/** Taking another seat's colour swaps the two, so colours stay distinct. */
export const editPlayer = (form, seat, changes) => ({
  ...form,
  players: form.players.map((player, index) => {
    if (index === seat) {
      return {...player, ...changes};
    }
    return player.color === changes.color
      ? {...player, color: form.players[seat].color}
      : player;
  }),
});

/**
 * Loads the last setup of `modeId`. With `keepsPlayers`, or with no such setup,
 * the form's players stay, and only unnamed ones are dropped to fit the mode.
 */
export const switchMode = (form, modeId, lastSetup, keepsPlayers) => {
  const values = {...lastSetup?.values, title: form.values.title ?? ''};
  if (lastSetup && !keepsPlayers) {
    return {...lastSetup, values};
  }
  const {minPlayers, maxPlayers} = getMode(modeId);
  const players = form.players
    .filter((player, seat) => seat < maxPlayers || player.name.trim() !== '')
    .map(({name, color}, seat) => ({
      profile: null,
      values: {},
      ...lastSetup?.players[seat],
      name,
      color,
    }));
  return fillSeats({mode: modeId, values, players}, minPlayers);
};
