import {NAME_MAX_LENGTH, VALUE_MIN} from 'rules/limits';
import {
  DOUBLING_OPTION,
  FACE_TO_FACE_OPTION,
  TIMER_OPTION,
  defineBooleanOption,
  defineCounter,
  defineIntegerOption,
  defineMode,
  defineTargetOption,
  defineTextOption,
} from './defineMode';

const EXTRA_COUNTER_KEYS = ['extra1', 'extra2'];

export default defineMode({
  id: 'standard',
  icon: 'counter',
  options: [
    defineIntegerOption('start', {defaultValue: '0', blankValue: 0}),
    TIMER_OPTION,
    FACE_TO_FACE_OPTION,
    defineBooleanOption('lowestWins', {isAdvanced: true}),
    defineTargetOption({min: VALUE_MIN, isAdvanced: true}),
    defineIntegerOption('roundLimit', {
      min: 1,
      max: 999,
      blankValue: null,
      isAdvanced: true,
    }),
    defineBooleanOption('byRounds', {isAdvanced: true}),
    defineIntegerOption('tapStep', {
      defaultValue: '1',
      min: 1,
      blankValue: 1,
      isAdvanced: true,
    }),
    DOUBLING_OPTION,
    ...EXTRA_COUNTER_KEYS.map(key => defineTextOption(key, NAME_MAX_LENGTH)),
  ],
  getCounters: options => [
    defineCounter('score', {
      start: options.start,
      tapStep: options.tapStep,
      swipeStep: options.tapStep,
    }),
    ...EXTRA_COUNTER_KEYS.filter(key => options[key] !== null).map(key =>
      defineCounter(key, {name: options[key]}),
    ),
  ],
  isScoredByRounds: options => options.byRounds,
  isLowestWinning: options => options.lowestWins,
  validateOptions: ({start, target}) =>
    start === target ? {target: {code: 'targetEqualsStart'}} : {},
});
