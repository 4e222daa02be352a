import {
  HEAD_TO_HEAD_OPTION,
  DOUBLING_OPTION,
  TIMER_OPTION,
  defineBooleanOption,
  defineCounter,
  defineIntegerOption,
  defineMode,
} from './defineMode';

export default defineMode({
  id: 'duel',
  icon: 'sword-cross',
  minPlayers: 2,
  maxPlayers: 4,
  scoreKeys: ['health'],
  scoreUnit: 'life',
  options: [
    defineIntegerOption('start', {
      labelKey: 'startLife',
      defaultValue: '8000',
      min: 1,
    }),
    TIMER_OPTION,
    HEAD_TO_HEAD_OPTION,
    defineBooleanOption('roundHalvesUp'),
    {...DOUBLING_OPTION, defaultValue: true},
  ],
  getCounters: options => [
    defineCounter('health', {
      labelKey: 'life',
      start: options.start,
      min: 0,
      swipeStep: 50,
    }),
  ],
  isPlayerOut: player => player.counters.health === 0,
});
