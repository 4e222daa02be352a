import {canRedo} from 'rules/eventLog';
import {listHistoryRows} from 'rules/history';
import GameSession from '../support/GameSession';

describe('undo and redo', () => {
  test('Undo marks the event and restores its old value', () => {
    const session = new GameSession()
      .setScores(5, 8)
      .runCommand('undoLastAction');
    expect(session.listScores()).toEqual([5, 0]);
    expect(session.game.events.map(event => event.undone)).toEqual([
      false,
      true,
    ]);
  });

  test('Undo reverts the counter touched last', () => {
    const session = new GameSession()
      .tapCounter(0)
      .tapCounter(1)
      .tapCounter(0)
      .runCommand('undoLastAction');
    expect(session.listScores()).toEqual([0, 1]);
  });

  test('Redo applies the undone action again', () => {
    const session = new GameSession()
      .setScores(5, 8)
      .runCommand('undoLastAction')
      .runCommand('redoNextAction');
    expect(session.listScores()).toEqual([5, 8]);
  });

  test('a new action deletes the undone tail', () => {
    const {game} = new GameSession()
      .setScores(5, 8)
      .runCommand('undoLastAction')
      .tapCounter(0);
    expect(canRedo(game)).toBe(false);
    expect(game.events.map(event => event.newValue)).toEqual([5, 6]);
  });

  test('Undo reverts a Next turn', () => {
    const {game} = new GameSession()
      .runCommand('advanceTurn')
      .runCommand('advanceTurn')
      .runCommand('undoLastAction');
    expect(game).toMatchObject({
      currentTurn: 2,
      currentRound: 1,
      activePlayerIndex: 1,
    });
  });

  test('Undo leaves rolls alone', () => {
    const {game} = new GameSession()
      .runCommand('recordRoll', {sides: 6, results: [4]})
      .runCommand('undoLastAction');
    expect(game.rolls).toHaveLength(1);
  });
});

describe('Undo to here', () => {
  test('keeps the chosen event and reverts later ones, turns included', () => {
    const session = new GameSession()
      .setScores(1, 2)
      .runCommand('advanceTurn')
      .setScores(3, 4);
    session.runCommand('undoToEvent', {
      sequence: session.game.events[1].sequence,
    });
    expect(session.listScores()).toEqual([1, 2]);
    expect(session.game.currentTurn).toBe(1);
  });

  test('never splits a round', () => {
    const session = new GameSession({mode: 'flip'})
      .playRound(10, 20)
      .playRound(1, 2);
    session.runCommand('undoToEvent', {
      sequence: session.game.events[0].sequence,
    });
    expect(session.listScores()).toEqual([10, 20]);
  });
});

describe('History rows', () => {
  const listRowLabels = (game, limit = 10) =>
    listHistoryRows(game, limit).rows.map(({turn, event}) =>
      event ? event.newValue : `turn ${turn}`,
    );

  test('are newest first, under the current turn even when it is empty', () => {
    const {game} = new GameSession().setScores(1, 2).runCommand('advanceTurn');
    expect(listRowLabels(game)).toEqual(['turn 2', 'turn 1', 2, 1]);
  });

  test('omit undone events', () => {
    expect(
      listRowLabels(
        new GameSession().setScores(1, 2).runCommand('undoLastAction').game,
      ),
    ).toEqual(['turn 1', 1]);
  });

  test('stop at the limit', () => {
    expect(listRowLabels(new GameSession().setScores(1, 2).game, 1)).toEqual([
      'turn 1',
      2,
    ]);
  });
});

describe('updatedAt', () => {
  test('moves forwards even when the date does not', () => {
    expect(new GameSession().tapCounter(0, 2).game.updatedAt).toBe(
      '2027-01-01T20:00:00.002Z',
    );
  });

  test('stays when a command changes nothing', () => {
    const {game} = new GameSession()
      .advanceTime(5000)
      .runCommand('undoLastAction');
    expect(game.updatedAt).toBe(game.createdAt);
  });

  test('stays while only time passes', () => {
    const session = new GameSession({timer: true}).advanceTime(5000);
    expect(session.getStoredGame().updatedAt).toBe(session.game.createdAt);
  });
});
