import {formatDuration, joinDetails} from 'localization/formatting';
import {getPlayerName} from 'localization/gameText';
import {isScoredByRounds} from 'rules/modes';

export const formatGameLength = (t, game) =>
  joinDetails([
    isScoredByRounds(game)
      ? t('history.roundCount', {count: game.currentRound - 1})
      : t('history.turnCount', {count: game.currentTurn}),
    formatDuration(t, Date.parse(game.finishedAt) - Date.parse(game.createdAt)),
  ]);

export const formatSeries = (t, game, series) => {
  if (!series || series.gameCount < 2 || game.players.length < 2) {
    return null;
  }
  const [first, second] = [...series.wins].sort((a, b) => b - a);
  const name = getPlayerName(t, game.players[series.wins.indexOf(first)]);
  return t(first === second ? 'history.seriesTied' : 'history.seriesLead', {
    name,
    first,
    second,
  });
};
