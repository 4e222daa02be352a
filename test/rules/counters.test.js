import GameSession from '../support/GameSession';

describe('merging taps', () => {
  test('the first tap logs its event at once', () => {
    const {game} = new GameSession().tapCounter(0);
    expect(game.events).toMatchObject([
      {kind: 'tap', seat: 0, oldValue: 0, newValue: 1, turn: 1},
    ]);
  });

  test('each tap restarts the 1.5 s window', () => {
    const {game} = new GameSession()
      .tapCounter(0)
      .advanceTime(1499)
      .tapCounter(0)
      .advanceTime(1499)
      .tapCounter(0);
    expect(game.events).toMatchObject([{oldValue: 0, newValue: 3}]);
  });

  test('a tap after the window starts a new event', () => {
    const {game} = new GameSession()
      .tapCounter(0)
      .advanceTime(1500)
      .tapCounter(0);
    expect(game.events).toMatchObject([
      {newValue: 1},
      {oldValue: 1, newValue: 2},
    ]);
  });

  test('a tap on another counter closes no window, and extending moves the event to the end', () => {
    const {game} = new GameSession().tapCounter(0).tapCounter(1).tapCounter(0);
    expect(game.events).toMatchObject([
      {seat: 1, newValue: 1},
      {seat: 0, newValue: 2},
    ]);
  });

  test('any other action closes the windows', () => {
    const {game} = new GameSession()
      .tapCounter(0)
      .runCommand('recordRoll', {sides: 6, results: [3]})
      .tapCounter(0);
    expect(game.events).toHaveLength(2);
  });

  test('a net change of zero leaves no event', () => {
    expect(
      new GameSession().tapCounter(0, 3).tapCounter(0, -3).game.events,
    ).toEqual([]);
  });

  test('windows are not stored', () => {
    expect(new GameSession().tapCounter(0).getStoredGame()).not.toHaveProperty(
      'transient',
    );
  });
});

describe('limits', () => {
  test.each([
    ['standard', 'score', 5000000, 999999],
    ['standard', 'score', -5000000, -999999],
    ['duel', 'health', -1, 0],
    ['rift', 'hold', -1, 0],
    ['throne', 'health', -1, 0],
    ['throne', 'cp', 16, 15],
    ['matchless', 'health', 40, 40],
    ['emblems', 'token', -1, 0],
  ])('in %s, %s set to %i becomes %i', (mode, key, amount, expected) => {
    const {game} = new GameSession({mode}).changeCounter(0, 'set', amount, key);
    expect(game.players[0].counters[key]).toBe(expected);
  });

  test('a wholly clamped tap logs nothing', () => {
    expect(
      new GameSession({mode: 'rift'}).tapCounter(0, -1).game.events,
    ).toEqual([]);
  });

  test('a wholly clamped tap keeps redo', () => {
    const session = new GameSession({mode: 'rift'})
      .tapCounter(0)
      .runCommand('undoLastAction')
      .tapCounter(0, -1);
    expect(session.runCommand('redoNextAction').listScores()).toEqual([1, 0]);
  });

  test('each clamp is counted, for the shake', () => {
    const {game} = new GameSession({mode: 'rift'}).tapCounter(0, -2);
    expect(game.transient.clampCounts).toEqual({'0:conquer': 2});
  });
});

describe('steps', () => {
  test.each([
    ['standard', 'score', 2],
    ['duel', 'health', 8100],
    ['throne', 'health', 60],
    ['throne', 'cp', 4],
  ])('in %s, two swipe steps take %s to %i', (mode, key, expected) => {
    const {game} = new GameSession({mode}).runCommand('stepCounter', {
      seat: 0,
      key,
      kind: 'swipe',
      stepCount: 2,
    });
    expect(game.players[0].counters[key]).toBe(expected);
  });

  test('a custom tap step applies to the score but not to extra counters', () => {
    const {game} = new GameSession({tapStep: '5', extra1: 'Poison'})
      .tapCounter(0, 2)
      .tapCounter(0, 2, 'extra1');
    expect(game.players[0].counters).toEqual({score: 10, extra1: 2});
  });
});

describe('doubling and halving', () => {
  test.each([
    ['halve', '7', 3],
    ['halve', '-7', -4],
    ['double', '-7', -14],
    ['double', '600000', 999999],
  ])('%s takes %s to %i', (kind, start, expected) => {
    expect(
      new GameSession({start}).changeCounter(0, kind).listScores()[0],
    ).toBe(expected);
  });

  test('Duel can round halves up', () => {
    const session = new GameSession({
      mode: 'duel',
      start: '125',
      roundHalvesUp: true,
    });
    expect(session.changeCounter(0, 'halve').listScores()[0]).toBe(63);
  });
});
