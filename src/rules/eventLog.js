import {updatePlayer} from './game';

/** Sets the state that `event` recorded for `phase`, which is 'before' or 'after'. */
export const applyEvent = (game, event, phase) => {
  const value = phase === 'after' ? event.newValue : event.oldValue;
  switch (event.kind) {
    case 'turn': {
      const {seat, round} = event.detail[phase];
      return {
        ...game,
        currentTurn: value,
        currentRound: round,
        activePlayerIndex: seat,
      };
    }
    case 'order': {
      const {seat, turnOrder} = event.detail[phase];
      return {...game, turnOrder, activePlayerIndex: seat};
    }
    case 'clock':
      return event.detail[phase].reduce(
        (result, {seat, clock}) => updatePlayer(result, seat, {clock}),
        game,
      );
    default: {
      const {counters} = game.players[event.seat];
      return updatePlayer(game, event.seat, {
        counters: {...counters, [event.key]: value},
      });
    }
  }
};

// Undone events are always the tail, so this scans only that tail.
export const countAppliedEvents = events =>
  events.findLastIndex(event => !event.undone) + 1;

export const canUndo = game => game.events.length > 0 && !game.events[0].undone;

export const canRedo = game => game.events.at(-1)?.undone ?? false;

export const clearRedo = game =>
  canRedo(game)
    ? {...game, events: game.events.slice(0, countAppliedEvents(game.events))}
    : game;

/** Logs and applies `changes` as one action, and deletes the undone tail. */
export const appendAction = (game, changes, at) => {
  const {events} = clearRedo(game);
  const actionId = (events.at(-1)?.sequence ?? 0) + 1;
  const newEvents = changes.map((change, index) => ({
    sequence: actionId + index,
    actionId,
    kind: change.kind,
    seat: change.seat,
    key: change.key,
    turn: game.currentTurn,
    round: change.round ?? game.currentRound,
    oldValue: change.oldValue,
    newValue: change.newValue,
    detail: change.detail ?? null,
    at,
    undone: false,
  }));
  return newEvents.reduce(
    (result, event) => applyEvent(result, event, 'after'),
    {
      ...game,
      events: events.concat(newEvents),
    },
  );
};

/** Undoes or redoes events until exactly `targetCount` are applied. */
const seekLog = (game, targetCount) => {
  const appliedCount = countAppliedEvents(game.events);
  const events = game.events.slice();
  let result = game;
  for (let index = appliedCount - 1; index >= targetCount; index--) {
    result = applyEvent(result, events[index], 'before');
    events[index] = {...events[index], undone: true};
  }
  for (let index = appliedCount; index < targetCount; index++) {
    result = applyEvent(result, events[index], 'after');
    events[index] = {...events[index], undone: false};
  }
  return result === game ? game : {...result, events};
};

const findActionEnd = (events, index) => {
  let end = index + 1;
  while (events[end]?.actionId === events[index].actionId) {
    end++;
  }
  return end;
};

export const undoLastAction = game => {
  if (!canUndo(game)) {
    return game;
  }
  const {actionId} = game.events[countAppliedEvents(game.events) - 1];
  return seekLog(
    game,
    game.events.findLastIndex(event => event.actionId < actionId) + 1,
  );
};

export const redoNextAction = game =>
  canRedo(game)
    ? seekLog(game, findActionEnd(game.events, countAppliedEvents(game.events)))
    : game;

/** Keeps the whole action that contains event `sequence` and undoes all later ones. */
export const undoToEvent = (game, {sequence}) => {
  const index = game.events.findLastIndex(
    event => event.sequence === sequence && !event.undone,
  );
  return index === -1 ? game : seekLog(game, findActionEnd(game.events, index));
};
