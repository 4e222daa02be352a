import {joinDetails} from 'localization/formatting';
import {getPlayerName} from 'localization/gameText';

const NAME_COUNT_MAX = 4;

export const formatSummaryTitle = (t, summary) => {
  if (summary.error) {
    return t('home.unreadableGame');
  }
  const turn = t(summary.isScoredByRounds ? 'play.round' : 'play.turn', {
    number: summary.currentTurn,
  });
  return joinDetails([
    summary.title ?? t(`modes.${summary.mode}.name`),
    !summary.isFinished && turn,
  ]);
};

export const formatSummaryDetail = (t, {error, players}) => {
  if (error) {
    return t(`home.gameErrors.${error}`);
  }
  const names = players.map(player => getPlayerName(t, player));
  const listedCount = NAME_COUNT_MAX - 1;
  return names.length > NAME_COUNT_MAX
    ? `${names.slice(0, listedCount).join(', ')} +${names.length - listedCount}`
    : names.join(', ');
};
