import {canRedo} from 'rules/eventLog';
import {scoreHand} from 'rules/modes/flip';
import {getDraft, sumDrafts} from 'rules/rounds';
import {buildChart, buildScoreSheet} from 'rules/scoreSheet';
import GameSession from '../support/GameSession';

const createFlipSession = parameters =>
  new GameSession({mode: 'flip', ...parameters});

describe('rounds', () => {
  test('drafts count in the round sum but not in the totals', () => {
    const session = createFlipSession()
      .runCommand('setDraft', {seat: 0, value: 31})
      .runCommand('setDraft', {seat: 1, value: -5});
    expect(sumDrafts(session.game)).toBe(26);
    expect(session.listScores()).toEqual([0, 0]);
  });

  test('confirming logs one round event per player, with 0 for a blank', () => {
    expect(createFlipSession().playRound(31).game.events).toMatchObject([
      {kind: 'round', seat: 0, newValue: 31, turn: 1},
      {kind: 'round', seat: 1, newValue: 0, turn: 1},
      {kind: 'turn', newValue: 2},
    ]);
  });

  test('the dealer rotates', () => {
    expect(createFlipSession().playRound(1, 1).game.activePlayerIndex).toBe(1);
  });

  test('the next round starts blank', () => {
    expect(getDraft(createFlipSession().playRound(31, 12).game, 0)).toBeNull();
  });

  test('one Undo returns the whole round to its drafts', () => {
    const session = createFlipSession()
      .playRound(31, 12)
      .runCommand('undoLastAction');
    expect(session.listScores()).toEqual([0, 0]);
    expect(getDraft(session.game, 1).value).toBe(12);
  });

  test('confirming and undoing never touch the drafts', () => {
    const session = createFlipSession().runCommand('setDraft', {
      seat: 0,
      value: 31,
    });
    const {drafts} = session.game;
    expect(
      session.runCommand('confirmRound').runCommand('undoLastAction').game
        .drafts,
    ).toBe(drafts);
  });

  test('editing a draft clears redo', () => {
    const session = createFlipSession()
      .playRound(31, 12)
      .runCommand('undoLastAction');
    expect(
      canRedo(session.runCommand('setDraft', {seat: 0, value: 13}).game),
    ).toBe(false);
  });

  test('50 rounds of 3 give six players 150 each', () => {
    const session = createFlipSession({playerCount: 6, target: ''});
    for (let round = 0; round < 50; round++) {
      session.playRound(3, 3, 3, 3, 3, 3);
    }
    expect(session.listScores()).toEqual(Array(6).fill(150));
  });
});

describe('correcting the first of the rounds 10, 20, 30 to 15', () => {
  let session;
  let originalEvents;
  beforeEach(() => {
    session = createFlipSession({playerCount: 1})
      .playRound(10)
      .playRound(20)
      .playRound(30);
    originalEvents = session.game.events;
    session.runCommand('correctRound', {seat: 0, round: 1, value: 15});
  });

  test('gives 65', () => {
    expect(session.listScores()).toEqual([65]);
  });

  test('keeps the later rounds', () => {
    expect(buildScoreSheet(session.game).map(row => row.scores[0])).toEqual([
      15, 20, 30,
    ]);
  });

  test('appends an event that names the round, and edits none', () => {
    expect(session.game.events).toMatchObject([
      ...originalEvents,
      {kind: 'correction', round: 1, turn: 4, oldValue: 60, newValue: 65},
    ]);
  });

  test('shows in the chart from that round on', () => {
    expect(
      buildChart(session.game).points.map(point => point.totals[0]),
    ).toEqual([0, 15, 35, 65]);
  });

  test('can be undone', () => {
    expect(session.runCommand('undoLastAction').listScores()).toEqual([60]);
  });
});

test('the score sheet sums the taps of each pass round the table', () => {
  const session = new GameSession()
    .tapCounter(0, 2)
    .runCommand('advanceTurn')
    .tapCounter(0)
    .runCommand('advanceTurn')
    .tapCounter(1, 4);
  expect(buildScoreSheet(session.game).map(row => row.scores)).toEqual([
    [3, null],
    [null, 4],
  ]);
});

test('a long chart is sampled and still ends on the totals', () => {
  const session = new GameSession();
  for (let index = 0; index < 1001; index++) {
    session.changeCounter(0, 'add', 1);
  }
  const {points} = buildChart(session.game);
  expect(points.length).toBeLessThanOrEqual(122);
  expect(points.at(-1).totals).toEqual([1001, 0]);
});

test.each([
  [{numbers: [3, 5, 7, 10, 12], bonuses: [4], isDoubled: true}, 78],
  [{numbers: [0, 1, 2, 3, 4, 5, 6], bonuses: [], isDoubled: true}, 57],
  [{numbers: [], bonuses: [2, 10], isDoubled: true}, 12],
])('the hand %j scores %i', (hand, expected) => {
  expect(scoreHand(hand)).toBe(expected);
});
