import {
  DOUBLING_OPTION,
  FACE_TO_FACE_OPTION,
  TIMER_OPTION,
  defineCounter,
  defineIntegerOption,
  defineMode,
} from './defineMode';

export default defineMode({
  id: 'emblems',
  icon: 'shield-half-full',
  scoreKeys: ['token'],
  scoreUnit: 'tokens',
  hasCustomOrder: true,
  options: [
    defineIntegerOption('start', {
      labelKey: 'startTokens',
      defaultValue: '1',
      min: 0,
    }),
    TIMER_OPTION,
    FACE_TO_FACE_OPTION,
    DOUBLING_OPTION,
  ],
  getCounters: options => [
    defineCounter('token', {start: options.start, min: 0}),
  ],
});
