import {appendAction} from './eventLog';
import {getMode, isScoredByRounds} from './modes';
import {isOut} from './standings';

const rotateToSeat = (seats, firstSeat) => {
  const index = seats.indexOf(firstSeat);
  return [...seats.slice(index), ...seats.slice(0, index)];
};

/** game.turnOrder lacks the seats that joined after it was logged. */
export const getTurnOrder = game => {
  const seats = game.players.map(player => player.seat);
  return getMode(game.mode).hasCustomOrder
    ? [...game.turnOrder, ...seats.slice(game.turnOrder.length)]
    : rotateToSeat(seats, game.turnOrder[0]);
};

/** Describes the turn passing to the next seat that is not out. */
export const createTurnChange = game => {
  const turnOrder = getTurnOrder(game);
  const {activePlayerIndex: seat, currentRound: round} = game;
  const nextSeat =
    rotateToSeat(turnOrder, seat)
      .slice(1)
      .find(candidate => !isOut(game, game.players[candidate])) ?? seat;
  const isNewRound =
    isScoredByRounds(game) ||
    turnOrder.indexOf(nextSeat) <= turnOrder.indexOf(seat);
  return {
    kind: 'turn',
    key: 'turn',
    seat,
    oldValue: game.currentTurn,
    newValue: game.currentTurn + 1,
    detail: {
      before: {seat, round},
      after: {seat: nextSeat, round: isNewRound ? round + 1 : round},
    },
  };
};

const releaseDice = player =>
  player.rollCount > 0 || player.dice.some(die => die.held)
    ? {
        ...player,
        rollCount: 0,
        dice: player.dice.map(die => (die.held ? {...die, held: false} : die)),
      }
    : player;

export const advanceTurn = (game, _payload, time) => {
  const result = appendAction(game, [createTurnChange(game)], time.at);
  return {...result, players: result.players.map(releaseDice)};
};

/** The turn goes to the first seat of `turnOrder` that has not played this round, so nobody is skipped. */
const setTurnOrder = (game, turnOrder, movedSeat, time) => {
  const oldOrder = getTurnOrder(game);
  if (turnOrder.every((seat, index) => seat === oldOrder[index])) {
    return game;
  }
  const seat = game.activePlayerIndex;
  const waitingSeats = oldOrder.slice(oldOrder.indexOf(seat));
  const change = {
    kind: 'order',
    key: 'order',
    seat: movedSeat,
    oldValue: oldOrder.indexOf(movedSeat) + 1,
    newValue: turnOrder.indexOf(movedSeat) + 1,
    detail: {
      before: {seat, turnOrder: game.turnOrder},
      after: {
        seat: turnOrder.find(candidate => waitingSeats.includes(candidate)),
        turnOrder,
      },
    },
  };
  return appendAction(game, [change], time.at);
};

export const moveSeat = (turnOrder, seat, toIndex) => {
  const result = turnOrder.filter(other => other !== seat);
  result.splice(Math.max(0, toIndex), 0, seat);
  return result;
};

export const moveInTurnOrder = (game, {seat, toIndex}, time) =>
  setTurnOrder(game, moveSeat(getTurnOrder(game), seat, toIndex), seat, time);

export const canSetFirstPlayer = game => game.currentTurn === 1;

export const setFirstPlayer = (game, {seat}, time) =>
  canSetFirstPlayer(game)
    ? setTurnOrder(game, rotateToSeat(getTurnOrder(game), seat), seat, time)
    : game;
