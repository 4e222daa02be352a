import blitz from './blitz';
import duel from './duel';
import emblems from './emblems';
import flip from './flip';
import matchless from './matchless';
import rift from './rift';
import standard from './standard';
import throne from './throne';

export const MODES = [
  standard,
  duel,
  rift,
  throne,
  matchless,
  flip,
  emblems,
  blitz,
];

export const getMode = modeId => MODES.find(mode => mode.id === modeId);

export const hasClocks = game => getMode(game.mode).getBaseTimeMs !== null;

export const hasScores = game => getMode(game.mode).scoreKeys.length > 0;

export const isScoredByRounds = game =>
  getMode(game.mode).isScoredByRounds(game.options);

export const listCounters = (game, seat) =>
  getMode(game.mode).getCounters(game.options, game.players[seat]);

export const getCounter = (game, seat, key) =>
  listCounters(game, seat).find(counter => counter.key === key);
