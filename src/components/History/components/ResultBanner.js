import {useTranslation} from 'react-i18next';
import Banner from 'common/Banner/Banner';
import {formatList, joinDetails} from 'localization/formatting';
import {formatScore, getPlayerName} from 'localization/gameText';
import {hasScores} from 'rules/modes';
import {getStandings, listTopRanked} from 'rules/standings';

const ResultBanner = ({game, note, hasIcon = true}) => {
  const {t} = useTranslation();
  const topRanked = listTopRanked(getStandings(game));
  const winners = topRanked.map(({seat}) => game.players[seat]);
  const isDraw = winners.length > 1 && winners.length === game.players.length;
  const names = formatList(
    t,
    winners.map(player => getPlayerName(t, player)),
  );
  return (
    <Banner
      testID="result"
      icon={hasIcon && (isDraw ? 'flag-checkered' : 'trophy')}
      color={winners.length === 1 ? winners[0].color : undefined}
      title={
        isDraw
          ? t('history.draw')
          : t('history.wins', {names, count: winners.length})
      }
      detail={joinDetails([
        hasScores(game) && formatScore(t, game.mode, topRanked[0].score),
        note,
      ])}
    />
  );
};

export default ResultBanner;
