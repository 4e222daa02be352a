import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Card from 'common/Card/Card';
import ColorDot from 'common/ColorDot/ColorDot';
import layout from 'common/layout';
import {formatClock, formatValue, joinDetails} from 'localization/formatting';
import {getLocalizedName, getPlayerName} from 'localization/gameText';
import {hasScores} from 'rules/modes';
import {getStandings, sortByRank} from 'rules/standings';
import {CARD_PADDING} from 'theme/metrics';
import useStyles from '../styles';
import ScoreChart from './ScoreChart';

const StandingRow = ({player, rank, score, seriesWinCount}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const detail = joinDetails([
    player.profile && getLocalizedName(t, player.profile),
    player.clock && t('clocks.moveCount', {count: player.clock.moveCount}),
    seriesWinCount > 0 && t('history.seriesWins', {count: seriesWinCount}),
  ]);
  return (
    <View
      testID={`standing-${player.seat}`}
      accessible
      style={styles.standingRow}>
      <AppText
        testID={`rank-${player.seat}`}
        variant="strong"
        tone="mutedInk"
        style={styles.rank}>
        {rank}
      </AppText>
      <ColorDot color={player.color} />
      <View style={layout.fill}>
        <AppText variant="strong">{getPlayerName(t, player)}</AppText>
        {detail !== '' && (
          <AppText variant="caption" tone="mutedInk">
            {detail}
          </AppText>
        )}
      </View>
      <AppText variant="figure">
        {player.clock
          ? formatClock(player.clock.remainingMs)
          : formatValue(score)}
      </AppText>
    </View>
  );
};

const Standings = ({game, series, width, children}) => (
  <ScrollView tabIndex={0} contentContainerStyle={layout.stack}>
    {children}
    <Card>
      {sortByRank(getStandings(game)).map(({seat, rank, score}) => (
        <StandingRow
          key={seat}
          player={game.players[seat]}
          rank={rank}
          score={score}
          seriesWinCount={series?.gameCount > 1 ? series.wins[seat] : 0}
        />
      ))}
    </Card>
    {hasScores(game) && (
      <Card isPadded>
        <ScoreChart width={width - 2 * CARD_PADDING} />
      </Card>
    )}
  </ScrollView>
);

export default Standings;
