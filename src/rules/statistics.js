import {getMode} from './modes';
import {listLeaders} from './standings';
import {getNameKey} from './textInput';

const listFinished = summaries =>
  summaries.filter(summary => summary.isFinished && !summary.error);

/** Wins by seat over the finished games of a series. A draw gives nobody a win. */
export const tallySeries = (summaries, playerCount) => {
  const finished = listFinished(summaries);
  const winnerSeats = finished.flatMap(({players}) =>
    listLeaders(players).map(({seat}) => seat),
  );
  const wins = Array.from(
    {length: playerCount},
    (_, seat) => winnerSeats.filter(winnerSeat => winnerSeat === seat).length,
  );
  return {gameCount: finished.length, wins};
};

/** Named players with their name keys. A name repeated in one game counts once, at its best rank. */
const listNamedPlayers = summary => {
  const playersByKey = new Map();
  for (const player of summary.players.filter(({name}) => name !== null)) {
    const key = getNameKey(player.name);
    if (!playersByKey.has(key) || player.rank < playersByKey.get(key).rank) {
      playersByKey.set(key, {...player, key});
    }
  }
  return [...playersByKey.values()];
};

const getOrInsert = (map, key, initialValue) => {
  if (!map.has(key)) {
    map.set(key, initialValue);
  }
  return map.get(key);
};

// Highest-wins and lowest-wins games are separate categories: their best scores do not compare.
const addResult = (record, summary, player) => {
  const {mode, isLowestWinning} = summary;
  const isWinner = listLeaders(summary.players).some(
    ({seat}) => seat === player.seat,
  );
  const category = getOrInsert(
    record.categories,
    `${mode}:${isLowestWinning}`,
    {
      mode,
      isLowestWinning,
      gameCount: 0,
      winCount: 0,
      bestScore: null,
    },
  );
  for (const totals of [record, category]) {
    totals.gameCount += 1;
    totals.winCount += isWinner ? 1 : 0;
  }
  if (getMode(mode).scoreUnit !== null) {
    const pickBest = isLowestWinning ? Math.min : Math.max;
    category.bestScore = pickBest(
      category.bestScore ?? player.score,
      player.score,
    );
  }
};

const addMatchup = (record, player, opponent) => {
  const {key, name} = opponent;
  const matchup = getOrInsert(record.matchups, key, {
    key,
    name,
    winCount: 0,
    drawCount: 0,
    lossCount: 0,
  });
  if (player.rank < opponent.rank) {
    matchup.winCount += 1;
  } else if (player.rank > opponent.rank) {
    matchup.lossCount += 1;
  } else {
    matchup.drawCount += 1;
  }
};

/** One record per named player, most wins first, with the name and colour last used. */
export const buildStatistics = summaries => {
  const records = new Map();
  const newestFirst = listFinished(summaries).sort((a, b) =>
    a.updatedAt < b.updatedAt ? 1 : -1,
  );
  for (const summary of newestFirst) {
    const players = listNamedPlayers(summary);
    for (const player of players) {
      const {key, name, color} = player;
      const record = getOrInsert(records, key, {
        key,
        name,
        color,
        gameCount: 0,
        winCount: 0,
        categories: new Map(),
        matchups: new Map(),
      });
      addResult(record, summary, player);
      players
        .filter(opponent => opponent !== player)
        .forEach(opponent => addMatchup(record, player, opponent));
    }
  }
  return [...records.values()]
    .map(record => ({
      ...record,
      categories: [...record.categories.values()],
      matchups: [...record.matchups.values()],
    }))
    .sort((a, b) => b.winCount - a.winCount || a.gameCount - b.gameCount);
};
