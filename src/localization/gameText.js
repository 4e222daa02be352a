import {COIN_SIDES, sumRoll, tallyCoins} from 'rules/dice';
import {clampValue} from 'rules/limits';
import {getMode, isScoredByRounds} from 'rules/modes';
import {formatValue} from './formatting';

export const getPlayerName = (t, {name, seat}) =>
  name ?? t('players.defaultName', {number: seat + 1});

/** For catalog entries, which carry their own French name where it differs. */
export const getLocalizedName = (t, {name, nameFr = name}) =>
  t('localizedName', {name, nameFr});

export const getCounterLabel = (t, counter) =>
  counter.name
    ? getLocalizedName(t, counter)
    : t(`counters.${counter.labelKey ?? counter.key}`);

// Clamped because French has a third plural form, for whole millions, with the same wording.
export const formatScore = (t, modeId, score) =>
  t(`units.${getMode(modeId).scoreUnit}`, {
    count: clampValue(score),
    value: formatValue(score),
  });

export const formatTurn = (t, game) =>
  t(isScoredByRounds(game) ? 'play.round' : 'play.turn', {
    number: game.currentTurn,
  });

export const formatDice = (t, {sides, results}) =>
  t(sides === COIN_SIDES ? 'dice.coinCount' : 'dice.diceCount', {
    count: results.length,
    sides,
  });

export const formatRollResults = (t, roll) => {
  if (roll.sides !== COIN_SIDES) {
    return roll.results.join(', ');
  }
  const {heads, tails} = tallyCoins(roll);
  return `${t('dice.headsCount', {count: heads})}, ${t('dice.tailsCount', {count: tails})}`;
};

export const describeRoll = (t, roll) => {
  const params = {
    dice: formatDice(t, roll),
    results: formatRollResults(t, roll),
    sum: sumRoll(roll),
  };
  const hasSum = roll.sides !== COIN_SIDES && roll.results.length > 1;
  return t(hasSum ? 'dice.rolledWithSum' : 'dice.rolled', params);
};
