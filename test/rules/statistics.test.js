import {buildStatistics, tallySeries} from 'rules/statistics';
import {summarizeGame} from 'rules/summary';
import GameSession from '../support/GameSession';

const summarizeResult = (names, scores, parameters) =>
  summarizeGame(
    new GameSession({names, ...parameters})
      .setScores(...scores)
      .runCommand('finishGame').game,
  );

const NAMES = ['Ana', 'Ben'];

test('names that differ by case or outer spaces are one player', () => {
  const records = buildStatistics([
    summarizeResult(NAMES, [5, 1]),
    summarizeResult([' ANA ', 'ben'], [9, 1]),
  ]);
  expect(records).toMatchObject([
    {key: 'ana', gameCount: 2, winCount: 2},
    {key: 'ben', gameCount: 2, winCount: 0},
  ]);
});

test('default names are left out', () => {
  expect(
    buildStatistics([summarizeResult(['', 'Ben'], [5, 1])]).map(
      ({name}) => name,
    ),
  ).toEqual(['Ben']);
});

test('unfinished games are left out', () => {
  expect(
    buildStatistics([summarizeGame(new GameSession({names: NAMES}).game)]),
  ).toEqual([]);
});

test('the best score is by mode and follows the win rule', () => {
  const [ana] = buildStatistics([
    summarizeResult(NAMES, [50, 1]),
    summarizeResult(NAMES, [70, 1]),
    summarizeResult(NAMES, [12, 90], {lowestWins: true}),
    summarizeResult(NAMES, [30, 90], {lowestWins: true}),
  ]);
  expect(ana.categories).toEqual(
    expect.arrayContaining([
      expect.objectContaining({isLowestWinning: false, bestScore: 70}),
      expect.objectContaining({isLowestWinning: true, bestScore: 12}),
    ]),
  );
});

test('head-to-head counts wins, draws and losses', () => {
  const [ana] = buildStatistics(
    [
      [5, 1],
      [6, 1],
      [3, 3],
      [1, 2],
    ].map(scores => summarizeResult(NAMES, scores)),
  );
  expect(ana.matchups).toMatchObject([
    {name: 'Ben', winCount: 2, drawCount: 1, lossCount: 1},
  ]);
});

test('a draw gives nobody a win in the series', () => {
  const summaries = [
    [5, 1],
    [3, 3],
    [1, 2],
    [9, 2],
  ].map(scores => summarizeResult(NAMES, scores));
  expect(tallySeries(summaries, 2)).toEqual({gameCount: 4, wins: [2, 1]});
});
