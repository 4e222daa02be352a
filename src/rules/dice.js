import {updatePlayer} from './game';

export const COIN_SIDES = 2;
export const COIN_HEADS = 1;
export const SIDES_RANGE = {min: 2, max: 100};
export const PRESET_SIDES = [COIN_SIDES, 4, 6, 8, 10, 12, 20, 100];
export const DICE_COUNT_MAX = 10;
const ROLL_HISTORY_LENGTH = 20;
export const PLAYER_DIE_SIDES = 6;

const BYTE_VALUE_COUNT = 256;

/** Uniform over 1..sides: bytes beyond the last whole multiple of `sides` are rejected. */
export const rollDie = (sides, getRandomByte) => {
  const acceptedCount = BYTE_VALUE_COUNT - (BYTE_VALUE_COUNT % sides);
  let byte = getRandomByte();
  while (byte >= acceptedCount) {
    byte = getRandomByte();
  }
  return (byte % sides) + 1;
};

export const rollDice = (sides, count, getRandomByte) =>
  Array.from({length: count}, () => rollDie(sides, getRandomByte));

export const sumRoll = roll =>
  roll.results.reduce((sum, result) => sum + result, 0);

export const tallyCoins = ({results}) => {
  const heads = results.filter(result => result === COIN_HEADS).length;
  return {heads, tails: results.length - heads};
};

export const recordRoll = (game, {sides, results}, time) => {
  const sequence = (game.rolls.at(-1)?.sequence ?? 0) + 1;
  const rolls = [...game.rolls, {sequence, sides, results, at: time.at}];
  return {...game, rolls: rolls.slice(-ROLL_HISTORY_LENGTH)};
};

/** `faces` has one result per die. Held dice ignore theirs. */
export const recordPlayerRoll = (game, {seat, faces}) => {
  const {dice, rollCount} = game.players[seat];
  if (dice.every(die => die.held)) {
    return game;
  }
  return updatePlayer(game, seat, {
    dice: dice.map((die, index) =>
      die.held ? die : {...die, face: faces[index]},
    ),
    rollCount: rollCount + 1,
  });
};

const updateDie = (game, seat, dieIndex, changes) =>
  updatePlayer(game, seat, {
    dice: game.players[seat].dice.map((die, index) =>
      index === dieIndex ? {...die, ...changes} : die,
    ),
  });

export const setDieFace = (game, {seat, dieIndex, face}) =>
  updateDie(game, seat, dieIndex, {face});

export const toggleDieHold = (game, {seat, dieIndex}) =>
  updateDie(game, seat, dieIndex, {
    held: !game.players[seat].dice[dieIndex].held,
  });
