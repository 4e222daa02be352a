import {getSetupOptions} from './game';
import {NAME_MAX_LENGTH} from './limits';
import {getMode} from './modes';
import {parseIntegerInRange, parseText} from './textInput';

// A form is {mode, values, players: [{name, color, profile, values}]}, where
// `values` holds the raw input of the fields that were edited.

export const getFieldValue = (option, values, playerCount) => {
  const {key, defaultValue} = option;
  return (
    values[key] ??
    (typeof defaultValue === 'function'
      ? defaultValue(playerCount)
      : defaultValue)
  );
};

export const listPlayerOptions = (mode, profile) =>
  mode.catalog !== null && profile === null
    ? []
    : mode.getPlayerOptions(profile);

const parseField = (option, input) => {
  switch (option.type) {
    case 'integer':
      return String(input).trim() === '' && option.blankValue !== undefined
        ? {value: option.blankValue}
        : parseIntegerInRange(String(input), option);
    case 'text':
      return parseText(String(input), option.maxLength);
    case 'choice':
      return {
        value: option.choices.some(({id}) => id === input)
          ? input
          : option.defaultValue,
      };
    default:
      return {value: input === true};
  }
};

/** Returns {parsed, errors}, both by option key. `validate` checks the fields against each other. */
export const parseFields = (options, values, {playerCount, validate} = {}) => {
  const parsed = {};
  const errors = {};
  for (const option of options) {
    const {value, error} = parseField(
      option,
      getFieldValue(option, values, playerCount),
    );
    if (error) {
      errors[option.key] = error;
    } else {
      parsed[option.key] = value;
    }
  }
  const isParsed = Object.keys(errors).length === 0;
  return {parsed, errors: isParsed && validate ? validate(parsed) : errors};
};

const parsePlayer = (mode, {name, color, profile, values}) => {
  const parsedName = parseText(name, NAME_MAX_LENGTH);
  const {parsed, errors} = parseFields(
    listPlayerOptions(mode, profile),
    values,
    {
      validate: mode.validatePlayerOptions,
    },
  );
  if (parsedName.error) {
    errors.name = parsedName.error;
  }
  if (mode.catalog !== null && profile === null) {
    errors.profile = {code: 'missingProfile', context: mode.catalog};
  }
  return {
    player: {name: parsedName.value, color, profile, options: parsed},
    errors,
  };
};

export const listErrors = (errorsByKey, seat) =>
  Object.entries(errorsByKey).map(([key, error]) => ({seat, key, error}));

/** Returns {setup, errors}. Each error is {seat, key, error}, and any error makes `setup` null. */
export const parseSetup = form => {
  const mode = getMode(form.mode);
  const {minPlayers: min, maxPlayers: max} = mode;
  const playerCount = form.players.length;
  const players = form.players.map(player => parsePlayer(mode, player));
  const fields = parseFields(mode.options, form.values, {
    playerCount,
    validate: mode.validateOptions,
  });
  if (playerCount < min || playerCount > max) {
    fields.errors.players = {code: 'playerCount', min, max};
  }
  const errors = [
    ...players.flatMap((result, seat) => listErrors(result.errors, seat)),
    ...listErrors(fields.errors, null),
  ];
  const setup = {
    mode: mode.id,
    options: fields.parsed,
    players: players.map(({player}) => player),
  };
  return {setup: errors.length === 0 ? setup : null, errors};
};

const formatFields = options =>
  Object.fromEntries(
    Object.entries(options).map(([key, value]) => [
      key,
      typeof value === 'boolean' ? value : String(value ?? ''),
    ]),
  );

/** The form that would set `game` up again. */
export const createFormFromGame = game => ({
  mode: game.mode,
  values: formatFields(getSetupOptions(game)),
  players: game.players.map(({name, color, profile, options}) => ({
    name: name ?? '',
    color,
    profile,
    values: formatFields(options),
  })),
});
