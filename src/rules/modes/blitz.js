import {
  HEAD_TO_HEAD_OPTION,
  defineChoiceOption,
  defineIntegerOption,
  defineMode,
} from './defineMode';

const PRESETS = [
  [1, 0],
  [3, 0],
  [3, 2],
  [5, 3],
  [10, 5],
  [15, 10],
];

const defineBaseOptions = overrides => [
  defineIntegerOption('baseMinutes', {min: 0, max: 600, ...overrides}),
  defineIntegerOption('baseSeconds', {min: 0, max: 3600, ...overrides}),
];

const [BASE_MINUTES_OPTION, BASE_SECONDS_OPTION] = defineBaseOptions({
  blankValue: 0,
});

/** Returns null when both fields are blank, which only a player's override can be. */
const readBaseMs = ({baseMinutes, baseSeconds}) =>
  baseMinutes === null && baseSeconds === null
    ? null
    : ((baseMinutes ?? 0) * 60 + (baseSeconds ?? 0)) * 1000;

const validateBase = options =>
  readBaseMs(options) === 0 ? {baseMinutes: {code: 'zeroBase'}} : {};

export default defineMode({
  id: 'blitz',
  icon: 'timer-sand',
  minPlayers: 2,
  maxPlayers: 4,
  scoreKeys: [],
  scoreUnit: null,
  presets: PRESETS.map(([minutes, bonus]) => ({
    label: `${minutes}+${bonus}`,
    values: {
      baseMinutes: String(minutes),
      baseSeconds: '0',
      bonusSeconds: String(bonus),
    },
  })),
  options: [
    {...BASE_MINUTES_OPTION, defaultValue: '3'},
    {...BASE_SECONDS_OPTION, defaultValue: '0'},
    defineIntegerOption('bonusSeconds', {
      defaultValue: '2',
      min: 0,
      max: 600,
      blankValue: 0,
    }),
    HEAD_TO_HEAD_OPTION,
    defineChoiceOption(
      'bonusType',
      [{id: 'increment'}, {id: 'bronstein'}, {id: 'delay'}],
      {isAdvanced: true},
    ),
  ],
  getPlayerOptions: () =>
    defineBaseOptions({blankValue: null, isAdvanced: true}),
  getCounters: () => [],
  getBaseTimeMs: (options, player) =>
    readBaseMs(player.options) ?? readBaseMs(options),
  validateOptions: validateBase,
  validatePlayerOptions: validateBase,
});
