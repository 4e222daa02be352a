import {
  DOUBLING_OPTION,
  FACE_TO_FACE_OPTION,
  TIMER_OPTION,
  defineCounter,
  defineMode,
  defineTargetOption,
} from './defineMode';

const COLUMN_KEYS = ['conquer', 'hold', 'ability'];

export default defineMode({
  id: 'rift',
  icon: 'flag-variant',
  minPlayers: 2,
  maxPlayers: 4,
  scoreKeys: COLUMN_KEYS,
  options: [
    defineTargetOption({defaultValue: '8'}),
    TIMER_OPTION,
    FACE_TO_FACE_OPTION,
    DOUBLING_OPTION,
  ],
  getCounters: () => COLUMN_KEYS.map(key => defineCounter(key, {min: 0})),
});
