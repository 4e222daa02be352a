import {countAppliedEvents} from './eventLog';

/**
 * Lists the newest `eventLimit` events, newest first, as {turn} headers and
 * {event} rows. The current turn's header is always present.
 */
export const listHistoryRows = (game, eventLimit) => {
  const rows = [{turn: game.currentTurn}];
  let turn = game.currentTurn;
  let eventCount = 0;
  for (let index = countAppliedEvents(game.events) - 1; index >= 0; index--) {
    const event = game.events[index];
    if (event.kind === 'turn') {
      continue;
    }
    if (eventCount === eventLimit) {
      return {rows, hasMore: true};
    }
    if (event.turn !== turn) {
      turn = event.turn;
      rows.push({turn});
    }
    rows.push({event});
    eventCount++;
  }
  return {rows, hasMore: false};
};

export const hasLaterAction = (game, event) =>
  game.events[countAppliedEvents(game.events) - 1].actionId > event.actionId;
