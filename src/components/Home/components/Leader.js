import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import ColorDot, {getMarkColor} from 'common/ColorDot/ColorDot';
import Icon from 'common/Icon/Icon';
import layout from 'common/layout';
import {formatValue} from 'localization/formatting';
import {getPlayerName} from 'localization/gameText';
import {hasScores} from 'rules/modes';
import {listTopRanked} from 'rules/standings';
import {useTheme} from 'theme/ThemeContext';
import useStyles from '../styles';

const Leader = ({summary}) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const [leader, tiedLeader] = listTopRanked(summary.players);
  const score = hasScores(summary) ? formatValue(leader.score) : '';

  if (tiedLeader) {
    const isKnown = summary.isFinished || hasScores(summary);
    return (
      isKnown && (
        <AppText variant="strong" tone="mutedInk">
          {t('home.tie')}
        </AppText>
      )
    );
  }
  return (
    <View style={styles.leader}>
      {summary.isFinished ? (
        <Icon
          name="trophy"
          size={16}
          color={getMarkColor(theme, leader.color)}
          label={t('home.winner')}
        />
      ) : (
        <ColorDot color={leader.color} size={10} />
      )}
      <AppText variant="strong" numberOfLines={1} style={layout.shrink}>
        {getPlayerName(t, leader)}
      </AppText>
      <AppText variant="strong">{score}</AppText>
    </View>
  );
};

export default Leader;
