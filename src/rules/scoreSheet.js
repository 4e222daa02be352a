import {getMode, isScoredByRounds, listCounters} from './modes';

const CHART_POINT_COUNT_MAX = 120;

const listScoreEvents = game => {
  const {scoreKeys} = getMode(game.mode);
  return game.events.filter(
    event => !event.undone && scoreKeys.includes(event.key),
  );
};

export const getStartScore = (game, seat) =>
  listCounters(game, seat)
    .filter(({key}) => getMode(game.mode).scoreKeys.includes(key))
    .reduce((sum, {start}) => sum + start, 0);

export const listStartScores = game =>
  game.players.map(({seat}) => getStartScore(game, seat));

/**
 * Returns one {round, scores} per round, with scores by seat and null where
 * nothing was logged. The current round appears once it has a score.
 */
export const buildScoreSheet = game => {
  const rows = Array.from({length: game.currentRound}, (_, index) => ({
    round: index + 1,
    scores: game.players.map(() => null),
  }));
  for (const {round, seat, oldValue, newValue} of listScoreEvents(game)) {
    const {scores} = rows[round - 1];
    scores[seat] = (scores[seat] ?? 0) + newValue - oldValue;
  }
  return rows.at(-1).scores.every(score => score === null)
    ? rows.slice(0, -1)
    : rows;
};

/**
 * Returns running totals as {unit, points: [{step, totals}]}, sampled down to
 * CHART_POINT_COUNT_MAX. With under three rounds played it steps by change,
 * because many tables never press Next turn.
 */
export const buildChart = game => {
  const unit =
    isScoredByRounds(game) || game.currentRound > 3 ? 'round' : 'change';
  const steps =
    unit === 'round'
      ? buildScoreSheet(game).map(row => row.scores)
      : listScoreEvents(game).map(event => ({
          [event.seat]: event.newValue - event.oldValue,
        }));
  const stride = Math.ceil(steps.length / CHART_POINT_COUNT_MAX);

  let totals = listStartScores(game);
  const points = [{step: 0, totals}];
  steps.forEach((deltas, index) => {
    const step = index + 1;
    totals = totals.map((total, seat) => total + (deltas[seat] ?? 0));
    if (step % stride === 0 || step === steps.length) {
      points.push({step, totals});
    }
  });
  return {unit, points};
};
