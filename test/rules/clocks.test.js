import {applyCommand, suspendGame} from 'rules/commands';
import {getEndReason} from 'rules/ending';
import {createGame, createRematchSetup} from 'rules/game';
import {isTimeRunning} from 'rules/time';
import GameSession from '../support/GameSession';

const createSession = parameters =>
  new GameSession({
    mode: 'blitz',
    baseMinutes: '1',
    bonusSeconds: '5',
    ...parameters,
  });

const startSession = parameters =>
  createSession(parameters).runCommand('pressClock', {seat: 1});

describe('starting', () => {
  test('clocks wait for the first press', () => {
    expect(createSession().advanceTime(30000).listClocks()).toEqual([
      60000, 60000,
    ]);
  });

  test('the first press, on any side, starts Player 1 with no bonus', () => {
    expect(startSession().advanceTime(1000).listClocks()).toEqual([
      59000, 60000,
    ]);
  });

  test('a base above the counters’ limit is kept', () => {
    expect(startSession({baseMinutes: '90'}).playMove(1).listClocks()).toEqual([
      5404999, 5400000,
    ]);
  });
});

describe('moves', () => {
  test.each([
    ['increment', 10000, 55000],
    ['increment', 2000, 63000],
    ['bronstein', 10000, 55000],
    ['bronstein', 2000, 60000],
    ['delay', 10000, 55000],
    ['delay', 2000, 60000],
  ])(
    'with a 5 s %s, a move of %i ms leaves %i ms',
    (bonusType, durationMs, expected) => {
      expect(
        startSession({bonusType}).playMove(durationMs).listClocks()[0],
      ).toBe(expected);
    },
  );

  test('100 moves each of 50 ms cost 5 s each', () => {
    const session = startSession({bonusSeconds: '0'});
    for (let move = 0; move < 200; move++) {
      session.playMove(50);
    }
    expect(session.listClocks()).toEqual([55000, 55000]);
  });

  test('a press out of turn does nothing', () => {
    const session = startSession().advanceTime(1000);
    const {game} = session;
    expect(session.runCommand('pressClock', {seat: 1}).game).toBe(game);
  });

  test('a change of the date does not move a clock', () => {
    const game = applyCommand(
      startSession().game,
      'pressClock',
      {seat: 0},
      {at: '2031-06-01T00:00:00.000Z', monotonicMs: 10000},
    );
    expect(game.players[0].clock.remainingMs).toBe(55000);
  });
});

describe('flags', () => {
  test('a press 1 ms before zero earns the bonus', () => {
    expect(startSession().playMove(59999).listClocks()[0]).toBe(5001);
  });

  test('a press 1 ms after zero is flagged', () => {
    expect(startSession().playMove(60001).listClocks()).toEqual([0, 60000]);
  });

  test('a delay postpones the flag', () => {
    expect(
      startSession({bonusType: 'delay'}).advanceTime(64999).listClocks()[0],
    ).toBe(1);
  });

  test('with two players a flag stops the game', () => {
    const {game} = startSession().advanceTime(70000);
    expect(isTimeRunning(game)).toBe(false);
    expect(getEndReason(game)).toBe('lastPlayer');
  });

  test('with three players the next clock runs from the moment of the flag', () => {
    expect(
      startSession({playerCount: 3}).advanceTime(70000).listClocks(),
    ).toEqual([0, 50000, 60000]);
  });

  test('undoing a flag returns to the time at the start of that move', () => {
    const session = startSession()
      .playMove(10000)
      .playMove(1000)
      .advanceTime(60000);
    expect(session.runCommand('undoLastAction').listClocks()).toEqual([
      55000, 64000,
    ]);
  });
});

describe('pausing', () => {
  test('Undo gives the move back with both clocks as they were, paused', () => {
    const session = startSession()
      .playMove(10000)
      .advanceTime(3000)
      .runCommand('undoLastAction')
      .advanceTime(9000);
    expect(session.game.activePlayerIndex).toBe(0);
    expect(session.listClocks()).toEqual([50000, 60000]);
  });

  test('Redo leaves the clocks paused', () => {
    const session = startSession()
      .playMove(10000)
      .runCommand('undoLastAction')
      .runCommand('redoNextAction');
    expect(session.advanceTime(9000).listClocks()).toEqual([55000, 60000]);
  });

  test('a suspended game loses no time', () => {
    const session = startSession().advanceTime(18000);
    session.game = suspendGame(session.game, session.getTime());
    expect(session.advanceTime(60000).listClocks()[0]).toBe(42000);
  });

  test('a press does not resume a paused clock', () => {
    const {game} = startSession()
      .advanceTime(1000)
      .runCommand('toggleTime')
      .playMove(1000);
    expect(isTimeRunning(game)).toBe(false);
  });

  test('pausing does not renew the delay', () => {
    const session = startSession({bonusType: 'delay'})
      .advanceTime(4000)
      .runCommand('toggleTime')
      .runCommand('toggleTime');
    expect(session.playMove(4000).listClocks()[0]).toBe(57000);
  });
});

describe('adjusting', () => {
  test('can be undone', () => {
    const session = createSession().runCommand('adjustClock', {
      seat: 1,
      deltaMs: 10000,
    });
    expect(session.listClocks()).toEqual([60000, 70000]);
    expect(session.runCommand('undoLastAction').listClocks()).toEqual([
      60000, 60000,
    ]);
  });

  test('never flags a clock', () => {
    expect(
      createSession()
        .runCommand('adjustClock', {seat: 0, deltaMs: -60000})
        .listClocks()[0],
    ).toBe(1000);
  });
});

test('a rematch keeps time odds', () => {
  const session = startSession({
    baseMinutes: '5',
    playerValues: [{}, {baseMinutes: '3'}],
  })
    .playMove(20000)
    .runCommand('finishGame');
  const rematch = createGame(
    createRematchSetup(session.game),
    'game-2',
    session.getTime(),
  );
  expect(rematch.players.map(player => player.clock.remainingMs)).toEqual([
    300000, 180000,
  ]);
});
