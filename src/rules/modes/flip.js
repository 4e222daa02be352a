import {
  DOUBLING_OPTION,
  FACE_TO_FACE_OPTION,
  TIMER_OPTION,
  defineCounter,
  defineMode,
  defineTargetOption,
} from './defineMode';

export const NUMBER_CARDS = Array.from({length: 13}, (_, index) => index);
export const BONUS_CARDS = [2, 4, 6, 8, 10];
export const FULL_HAND_SIZE = 7;
export const FULL_HAND_BONUS = 15;
export const EMPTY_HAND = {numbers: [], bonuses: [], isDoubled: false};
export const BUST_DRAFT = {value: 0, isBust: true};

const sumCards = cards => cards.reduce((sum, card) => sum + card, 0);

export const scoreHand = ({numbers, bonuses, isDoubled}) =>
  sumCards(numbers) * (isDoubled ? 2 : 1) +
  sumCards(bonuses) +
  (numbers.length === FULL_HAND_SIZE ? FULL_HAND_BONUS : 0);

export default defineMode({
  id: 'flip',
  icon: 'cards',
  options: [
    defineTargetOption({defaultValue: '200'}),
    TIMER_OPTION,
    FACE_TO_FACE_OPTION,
    DOUBLING_OPTION,
  ],
  getCounters: () => [defineCounter('score')],
  isScoredByRounds: () => true,
});
