import {
  DOUBLING_OPTION,
  FACE_TO_FACE_OPTION,
  TIMER_OPTION,
  defineCounter,
  defineIntegerOption,
  defineMode,
} from './defineMode';

export const COMBAT_POINTS_MAX = 15;
export const DICE_PER_PLAYER = 5;
export const ROLLS_PER_TURN = 3;

export default defineMode({
  id: 'throne',
  icon: 'crown',
  minPlayers: 2,
  maxPlayers: 6,
  scoreKeys: ['health'],
  scoreUnit: 'health',
  catalog: 'characters',
  diceCount: DICE_PER_PLAYER,
  options: [TIMER_OPTION, FACE_TO_FACE_OPTION, DOUBLING_OPTION],
  getPlayerOptions: profile => [
    defineIntegerOption('startHealth', {
      min: 1,
      blankValue: profile.startHealth,
    }),
  ],
  getCounters: (options, player) => [
    defineCounter('health', {
      start: player.options.startHealth,
      min: 0,
      swipeStep: 5,
    }),
    defineCounter('cp', {
      start: player.profile.startCp,
      min: 0,
      max: COMBAT_POINTS_MAX,
    }),
  ],
  isPlayerOut: player => player.counters.health === 0,
});
