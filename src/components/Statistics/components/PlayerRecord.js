import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Card from 'common/Card/Card';
import ColorDot from 'common/ColorDot/ColorDot';
import Icon from 'common/Icon/Icon';
import layout from 'common/layout';
import PressArea from 'common/PressArea/PressArea';
import {formatValue, joinDetails} from 'localization/formatting';
import styles from '../styles';
import RecordTable from './RecordTable';

const formatWinRate = (t, {winCount, gameCount}) =>
  t('statistics.percent', {value: Math.round((100 * winCount) / gameCount)});

const listCategoryCells = (t, category) => [
  joinDetails([
    t(`modes.${category.mode}.name`),
    category.isLowestWinning && t('options.lowestWins'),
  ]),
  category.gameCount,
  category.winCount,
  formatWinRate(t, category),
  category.bestScore === null ? '–' : formatValue(category.bestScore),
];

const PlayerRecord = ({record, index, isExpanded, onToggle}) => {
  const {t} = useTranslation();
  const translateColumns = columns =>
    columns.map(column => t(`statistics.columns.${column}`));
  return (
    <Card testID="player-record" style={styles.record}>
      <PressArea
        isExpanded={isExpanded}
        onPress={() => onToggle(index)}
        style={styles.summary}>
        <ColorDot color={record.color} size={28} />
        <View style={layout.fill}>
          <AppText variant="strong">{record.name}</AppText>
          <AppText variant="caption" tone="mutedInk">
            {joinDetails([
              t('statistics.gameCount', {count: record.gameCount}),
              t('statistics.winCount', {count: record.winCount}),
            ])}
          </AppText>
        </View>
        <AppText variant="figure">{formatWinRate(t, record)}</AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </PressArea>
      {isExpanded && (
        <RecordTable
          testID="mode-record"
          columns={translateColumns(['mode', 'games', 'wins', 'rate', 'best'])}
          rows={record.categories.map(category =>
            listCategoryCells(t, category),
          )}
        />
      )}
      {isExpanded && record.matchups.length > 0 && (
        <RecordTable
          testID="matchup-record"
          columns={translateColumns(['opponent', 'ahead', 'tied', 'behind'])}
          rows={record.matchups.map(
            ({name, winCount, drawCount, lossCount}) => [
              name,
              winCount,
              drawCount,
              lossCount,
            ],
          )}
        />
      )}
    </Card>
  );
};

export default memo(PlayerRecord);
