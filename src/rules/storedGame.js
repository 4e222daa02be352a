import * as v from 'valibot';
import DataError from './DataError';
import {applyEvent, countAppliedEvents} from './eventLog';
import {INITIAL_TRANSIENT, createGame} from './game';
import {gameSchema, summarySchema} from './gameSchema';
import {getMode} from './modes';
import {matchesCatalog} from './profileSchema';
import {createFormFromGame, parseSetup} from './setup';
import {settleTime} from './time';

const assertIntact = (condition, field) => {
  if (!condition) {
    throw new DataError(
      'damaged',
      `Stored game is inconsistent: field=${field}`,
    );
  }
};

const parseWithSchema = (schema, data) => {
  if (typeof data?.mode === 'string' && !getMode(data.mode)) {
    throw new DataError('newer', `Unknown game mode: mode=${data.mode}`);
  }
  const {success, output, issues} = v.safeParse(schema, data, {
    abortEarly: true,
  });
  assertIntact(success, issues && v.getDotPath(issues[0]));
  return output;
};

const hasEntries = (actual, expected) =>
  Object.entries(expected).every(([key, value]) => actual[key] === value);

const isAscending = items =>
  items.every(
    (item, index) => index === 0 || item.sequence > items[index - 1].sequence,
  );

const isSeatPermutation = (turnOrder, playerCount) =>
  turnOrder.length > 0 &&
  turnOrder.length <= playerCount &&
  turnOrder.every((_, seat) => turnOrder.includes(seat));

const canApplyEvent = (game, event) => {
  const player = game.players[event.seat];
  if (
    !player ||
    event.turn !== game.currentTurn ||
    event.round > game.currentRound
  ) {
    return false;
  }
  switch (event.kind) {
    case 'turn':
      return (
        event.oldValue === game.currentTurn &&
        event.newValue === game.currentTurn + 1 &&
        hasEntries(event.detail.before, {
          seat: game.activePlayerIndex,
          round: game.currentRound,
        }) &&
        [0, 1].includes(event.detail.after.round - game.currentRound) &&
        event.detail.after.seat < game.players.length
      );
    case 'order':
      return [event.detail.before, event.detail.after].every(
        ({seat, turnOrder}) =>
          seat < game.players.length &&
          isSeatPermutation(turnOrder, game.players.length),
      );
    case 'clock':
      return player.clock !== null;
    default:
      return player.counters[event.key] === event.oldValue;
  }
};

const replayEvents = (initialGame, events) =>
  events.reduce((game, event) => {
    assertIntact(canApplyEvent(game, event), 'events');
    return applyEvent(game, event, 'after');
  }, initialGame);

/** The log must replay from the game's setup to its stored values. */
const assertConsistent = game => {
  const {catalog} = getMode(game.mode);
  assertIntact(
    game.players.every(({profile}) => matchesCatalog(profile, catalog)),
    'players.profile',
  );
  const {setup} = parseSetup(createFormFromGame(game));
  assertIntact(setup !== null, 'options');
  assertIntact(isAscending(game.events) && isAscending(game.rolls), 'sequence');

  const appliedEvents = game.events.slice(0, countAppliedEvents(game.events));
  assertIntact(
    appliedEvents.every(event => !event.undone),
    'events.undone',
  );
  const initialGame = createGame(setup, game.id, {
    at: game.createdAt,
    monotonicMs: 0,
  });
  const replayed = replayEvents(initialGame, appliedEvents);
  replayEvents(replayed, game.events.slice(appliedEvents.length));

  const {currentTurn, currentRound, activePlayerIndex} = replayed;
  assertIntact(
    hasEntries(game, {currentTurn, currentRound, activePlayerIndex}),
    'currentTurn',
  );
  assertIntact(hasEntries(game.options, replayed.options), 'options');
  assertIntact(
    isSeatPermutation(game.turnOrder, game.players.length),
    'turnOrder',
  );
  replayed.players.forEach((expected, seat) => {
    const player = game.players[seat];
    assertIntact(
      player.seat === seat &&
        hasEntries(player.options, expected.options) &&
        hasEntries(player.counters, expected.counters) &&
        player.dice.length === expected.dice.length &&
        (player.clock === null) === (expected.clock === null) &&
        (player.finalRank === null) === (game.finishedAt === null),
      `players.${seat}`,
    );
  });
};

/** Validates a game from the database or a backup. Throws DataError 'damaged' or 'newer'. */
export const parseStoredGame = data => {
  const game = parseWithSchema(gameSchema, data);
  assertConsistent(game);
  return game;
};

export const parseStoredSummary = data => parseWithSchema(summarySchema, data);

/** The stored form has elapsed time folded in, because monotonic timestamps end with the process. */
export const convertToStoredGame = (game, time) => {
  const {transient: _transient, ...storedGame} = settleTime(game, time);
  return storedGame;
};

export const convertToLiveGame = storedGame => ({
  ...storedGame,
  transient: INITIAL_TRANSIENT,
});
