import {getEndReason} from 'rules/ending';
import {getStandings} from 'rules/standings';
import GameSession from '../support/GameSession';

const listRanks = ({game}) => getStandings(game).map(({rank}) => rank);

describe('ranks', () => {
  test('ties share a rank', () => {
    const {game} = new GameSession({playerCount: 3})
      .setScores(20, 20, 15)
      .runCommand('finishGame');
    expect(game.players.map(player => player.finalRank)).toEqual([1, 1, 3]);
  });

  test('lowest wins reverses them', () => {
    expect(
      listRanks(
        new GameSession({playerCount: 3, lowestWins: true}).setScores(
          104,
          37,
          62,
        ),
      ),
    ).toEqual([3, 1, 2]);
  });

  test('naming a winner settles a tie', () => {
    const session = new GameSession({playerCount: 4}).setScores(20, 20, 20, 15);
    expect(
      listRanks(session.runCommand('finishGame', {winnerSeat: 1})),
    ).toEqual([2, 1, 2, 4]);
  });

  test('extra counters do not count', () => {
    expect(
      listRanks(new GameSession({extra1: 'Coins'}).tapCounter(0, 5, 'extra1')),
    ).toEqual([1, 1]);
  });

  test('time left does not rank a clock game', () => {
    expect(
      listRanks(new GameSession({mode: 'blitz'}).playMove(0).playMove(9000)),
    ).toEqual([1, 1]);
  });
});

describe('a finished game', () => {
  test('ignores taps', () => {
    expect(
      new GameSession().runCommand('finishGame').tapCounter(0).listScores(),
    ).toEqual([0, 0]);
  });

  test('ranks by its values again once reopened', () => {
    const session = new GameSession()
      .setScores(1)
      .runCommand('finishGame')
      .runCommand('reopenGame');
    expect(listRanks(session.tapCounter(1, 2))).toEqual([2, 1]);
  });
});

describe('the end reason', () => {
  test.each([
    ['target', {mode: 'flip'}, [200, 10]],
    [null, {mode: 'flip'}, [199, 10]],
    ['target', {start: '501', target: '0'}, [0, 40]],
    [null, {start: '501', target: '0'}, [20, 40]],
    ['lastPlayer', {mode: 'duel'}, [0, 10]],
    ['allOut', {mode: 'duel'}, [0, 0]],
    [null, {playerCount: 1}, [5]],
  ])('is %s for %j at %j', (expected, parameters, scores) => {
    expect(
      getEndReason(new GameSession(parameters).setScores(...scores).game),
    ).toBe(expected);
  });

  test('Rift’s target applies to the sum of the columns', () => {
    const {game} = new GameSession({mode: 'rift'})
      .tapCounter(0, 3)
      .tapCounter(0, 3, 'hold')
      .tapCounter(0, 2, 'ability');
    expect(getEndReason(game)).toBe('target');
  });

  test('the round limit applies after the last round', () => {
    const session = new GameSession({
      byRounds: true,
      roundLimit: '2',
    }).playRound(1, 2);
    expect(getEndReason(session.game)).toBeNull();
    expect(getEndReason(session.playRound(1, 2).game)).toBe('roundLimit');
  });
});

describe('with a round in progress', () => {
  const createSession = () =>
    new GameSession({mode: 'flip'})
      .playRound(195, 190)
      .runCommand('setDraft', {seat: 1, value: 40});

  test('the target waits for the whole round', () => {
    expect(getEndReason(createSession().tapCounter(0, 5).game)).toBeNull();
  });

  test('Finish can count the drafts', () => {
    expect(
      listRanks(createSession().runCommand('finishGame', {countsDrafts: true})),
    ).toEqual([2, 1]);
  });
});

describe('a dismissed prompt', () => {
  test('returns when the round is undone and played again', () => {
    const session = new GameSession({mode: 'flip'})
      .playRound(200, 200)
      .playRound(10, 20)
      .runCommand('dismissEnding')
      .runCommand('undoLastAction');
    expect(getEndReason(session.game)).toBeNull();
    expect(getEndReason(session.playRound(30, 20).game)).toBe('target');
  });

  const createDismissedSession = () =>
    new GameSession({mode: 'rift'}).setScores(8).runCommand('dismissEnding');

  test('stays away while the score only rises', () => {
    expect(
      getEndReason(
        createDismissedSession().tapCounter(0).runCommand('advanceTurn').game,
      ),
    ).toBeNull();
  });

  test('returns when the same player crosses again', () => {
    expect(
      getEndReason(createDismissedSession().setScores(7).setScores(8).game),
    ).toBe('target');
  });

  test('returns when another player crosses', () => {
    expect(getEndReason(createDismissedSession().setScores(8, 8).game)).toBe(
      'target',
    );
  });

  test('returns in a new round', () => {
    expect(
      getEndReason(
        createDismissedSession()
          .runCommand('advanceTurn')
          .runCommand('advanceTurn').game,
      ),
    ).toBe('target');
  });
});
