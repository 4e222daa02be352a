import {
  DOUBLING_OPTION,
  FACE_TO_FACE_OPTION,
  TIMER_OPTION,
  defineChoiceOption,
  defineCounter,
  defineMode,
} from './defineMode';

export const HERO_KEYS = ['health', 'health2', 'health3'];
export const SIDEKICK_COUNT_MAX = 8;
export const MOVE_MAX = 99;

/** The player's deck with the variant chosen at setup applied. */
export const resolveDeck = ({profile, options}) => {
  const variant = profile.variants?.find(({id}) => id === options.variant);
  return {...profile, ...variant?.overrides};
};

export const canRevive = ({counters}) =>
  counters.health === 0 && counters.revival === 1;

export const listRevivalRequests = ({seat, profile}) => [
  {seat, key: 'revival', kind: 'set', amount: 0},
  {seat, key: 'health', kind: 'set', amount: profile.revivalHealth},
];

const getCounters = (options, player) => {
  const deck = resolveDeck(player);
  const heroes = (deck.heroes ?? [{}]).map((hero, index) =>
    defineCounter(HERO_KEYS[index], {
      ...hero,
      role: 'hero',
      start: deck.startHealth,
      min: 0,
    }),
  );
  const sidekicks = deck.sidekicks.map((sidekick, index) =>
    defineCounter(`sidekick${index}`, {
      name: sidekick.name,
      nameFr: sidekick.nameFr,
      role: 'sidekick',
      sidekickIndex: index,
      start: sidekick.startsOffBoard ? 0 : sidekick.health,
      min: 0,
      ...(sidekick.health === 1 && {max: 1}),
    }),
  );
  const move = defineCounter('move', {start: deck.move, min: 0, max: MOVE_MAX});
  const revival = defineCounter('revival', {start: 1, min: 0, max: 1});
  return [
    ...heroes,
    ...sidekicks,
    move,
    ...(deck.revivalHealth ? [revival] : []),
  ];
};

export default defineMode({
  id: 'matchless',
  icon: 'chess-knight',
  minPlayers: 2,
  maxPlayers: 4,
  scoreKeys: HERO_KEYS,
  scoreUnit: 'health',
  catalog: 'decks',
  options: [TIMER_OPTION, FACE_TO_FACE_OPTION, DOUBLING_OPTION],
  getPlayerOptions: ({variants, variantRole}) =>
    variants
      ? [defineChoiceOption('variant', variants, {labelKey: variantRole})]
      : [],
  getCounters,
  isPlayerOut: ({counters}) =>
    HERO_KEYS.every(key => !counters[key]) && !counters.revival,
});
