import {
  PLAYER_COUNT_MAX,
  TITLE_MAX_LENGTH,
  VALUE_MAX,
  VALUE_MIN,
} from 'rules/limits';

export const defineCounter = (key, overrides) => ({
  key,
  start: 0,
  min: VALUE_MIN,
  max: VALUE_MAX,
  tapStep: 1,
  swipeStep: 1,
  ...overrides,
});

/** With `blankValue` set, the field is optional and a blank parses to that value. */
export const defineIntegerOption = (key, overrides) => ({
  key,
  type: 'integer',
  defaultValue: '',
  min: VALUE_MIN,
  max: VALUE_MAX,
  ...overrides,
});

/** `defaultValue` may be a function of the player count. */
export const defineBooleanOption = (key, overrides) => ({
  key,
  type: 'boolean',
  defaultValue: false,
  ...overrides,
});

export const defineChoiceOption = (key, choices, overrides) => ({
  key,
  type: 'choice',
  choices,
  defaultValue: choices[0].id,
  ...overrides,
});

export const defineTextOption = (key, maxLength) => ({
  key,
  type: 'text',
  defaultValue: '',
  maxLength,
  isAdvanced: true,
});

export const defineTargetOption = overrides =>
  defineIntegerOption('target', {min: 1, blankValue: null, ...overrides});

export const TIMER_OPTION = defineBooleanOption('timer');
export const DOUBLING_OPTION = defineBooleanOption('doubling', {
  isAdvanced: true,
});
export const FACE_TO_FACE_OPTION = defineBooleanOption('faceToFace', {
  excludes: 'roundTable',
});
export const HEAD_TO_HEAD_OPTION = {
  ...FACE_TO_FACE_OPTION,
  defaultValue: playerCount => playerCount === 2,
};

const COMMON_OPTIONS = [
  defineBooleanOption('roundTable', {excludes: 'faceToFace', isAdvanced: true}),
  defineTextOption('title', TITLE_MAX_LENGTH),
];

/** Fills in a mode description. docs/architecture.md describes each field. */
export const defineMode = description => ({
  minPlayers: 1,
  maxPlayers: PLAYER_COUNT_MAX,
  scoreKeys: ['score'],
  scoreUnit: 'points',
  catalog: null,
  presets: [],
  diceCount: 0,
  hasCustomOrder: false,
  getBaseTimeMs: null,
  getPlayerOptions: () => [],
  isScoredByRounds: () => false,
  isLowestWinning: () => false,
  isPlayerOut: () => false,
  validateOptions: () => ({}),
  validatePlayerOptions: () => ({}),
  ...description,
  options: [...description.options, ...COMMON_OPTIONS],
});
