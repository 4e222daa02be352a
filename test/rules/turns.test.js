import {parseSetup} from 'rules/setup';
import {getTurnOrder} from 'rules/turns';
import GameSession, {buildForm} from '../support/GameSession';

const listNextSeats = (session, turnCount) =>
  Array.from(
    {length: turnCount},
    () => session.runCommand('advanceTurn').game.activePlayerIndex,
  );

const editGame = (session, formParameters) =>
  session.runCommand('editGame', {
    setup: parseSetup(buildForm(formParameters)).setup,
  });

describe('Next turn', () => {
  test('a round is one pass through the seats', () => {
    const session = new GameSession({playerCount: 3});
    expect(listNextSeats(session, 3)).toEqual([1, 2, 0]);
    expect(session.game).toMatchObject({currentTurn: 4, currentRound: 2});
  });

  test('skips a player who is out', () => {
    expect(
      listNextSeats(
        new GameSession({mode: 'duel', playerCount: 3}).changeCounter(
          1,
          'set',
          0,
        ),
        2,
      ),
    ).toEqual([2, 0]);
  });

  test('includes a player again after healing', () => {
    const session = new GameSession({mode: 'duel', playerCount: 3})
      .changeCounter(1, 'set', 0)
      .tapCounter(1);
    expect(listNextSeats(session, 1)).toEqual([1]);
  });

  test('is unaffected by Reverse order', () => {
    expect(
      listNextSeats(
        new GameSession({playerCount: 3}).runCommand('toggleReversed'),
        2,
      ),
    ).toEqual([1, 2]);
  });

  test('restarts a paused turn timer', () => {
    const session = new GameSession({timer: true})
      .runCommand('toggleTime')
      .runCommand('advanceTurn')
      .advanceTime(3000);
    expect(session.getStoredGame().timerMs).toBe(3000);
  });

  test('resets the turn timer', () => {
    const session = new GameSession({timer: true})
      .advanceTime(42000)
      .runCommand('advanceTurn')
      .advanceTime(3000);
    expect(session.getStoredGame().timerMs).toBe(3000);
  });
});

test('a paused turn timer does not count', () => {
  const session = new GameSession({timer: true})
    .advanceTime(2000)
    .runCommand('toggleTime')
    .advanceTime(60000);
  expect(
    session.runCommand('toggleTime').advanceTime(1000).getStoredGame().timerMs,
  ).toBe(3000);
});

describe('turn order', () => {
  test('Emblems follows the custom order', () => {
    const session = new GameSession({
      mode: 'emblems',
      playerCount: 4,
    }).runCommand('moveInTurnOrder', {seat: 3, toIndex: 1});
    expect(listNextSeats(session, 4)).toEqual([3, 1, 2, 0]);
  });

  test('moving the active player last skips nobody', () => {
    const session = new GameSession({
      mode: 'emblems',
      playerCount: 3,
    }).runCommand('advanceTurn');
    expect(
      session.runCommand('moveInTurnOrder', {seat: 1, toIndex: 2}).game
        .activePlayerIndex,
    ).toBe(2);
    expect(listNextSeats(session, 2)).toEqual([1, 0]);
  });

  test('a reorder can be undone', () => {
    const session = new GameSession({
      mode: 'emblems',
      playerCount: 3,
    }).runCommand('moveInTurnOrder', {seat: 2, toIndex: 0});
    expect(getTurnOrder(session.runCommand('undoLastAction').game)).toEqual([
      0, 1, 2,
    ]);
  });

  test('a round starts with the drawn first player', () => {
    const session = new GameSession({playerCount: 3}).runCommand(
      'setFirstPlayer',
      {seat: 2},
    );
    expect(listNextSeats(session, 2)).toEqual([0, 1]);
    expect(session.game.currentRound).toBe(1);
  });
});

describe('editing a game', () => {
  test('adding and renaming players keeps scores and history', () => {
    const session = new GameSession({playerCount: 3}).setScores(5, 8, 2);
    const {events} = session.game;
    editGame(session, {names: ['Ana', '', '', 'Dev']});
    expect(session.listScores()).toEqual([5, 8, 2, 0]);
    expect(session.game.events).toBe(events);
  });

  test('a late player clears redo', () => {
    const session = new GameSession().setScores(5).runCommand('undoLastAction');
    expect(editGame(session, {playerCount: 3}).game.events).toEqual([]);
  });

  test('a late player survives undo and does not change past turns', () => {
    const session = new GameSession()
      .runCommand('advanceTurn')
      .runCommand('advanceTurn');
    editGame(session, {playerCount: 3})
      .runCommand('undoLastAction')
      .runCommand('redoNextAction');
    expect(session.game.players).toHaveLength(3);
    expect(session.game).toMatchObject({activePlayerIndex: 0, currentRound: 2});
  });

  test('a late player stays in the order when an earlier reorder is undone', () => {
    const session = new GameSession({mode: 'emblems'}).runCommand(
      'moveInTurnOrder',
      {seat: 1, toIndex: 0},
    );
    editGame(session, {mode: 'emblems', playerCount: 3}).runCommand(
      'undoLastAction',
    );
    expect(getTurnOrder(session.game)).toEqual([0, 1, 2]);
  });

  test('the target can change', () => {
    expect(
      editGame(new GameSession({mode: 'flip'}), {mode: 'flip', target: '300'})
        .game.targetScore,
    ).toBe(300);
  });
});
