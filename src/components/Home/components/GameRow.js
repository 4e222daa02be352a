import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import IconButton from 'common/Button/IconButton';
import Icon from 'common/Icon/Icon';
import PressArea from 'common/PressArea/PressArea';
import useServices from 'hooks/useServices';
import {formatDay} from 'localization/formatting';
import {getMode} from 'rules/modes';
import useStyles from '../styles';
import {formatSummaryDetail, formatSummaryTitle} from '../summaryText';
import Leader from './Leader';

const GameRow = ({summary, onOpen, onDelete}) => {
  const {t, i18n} = useTranslation();
  const {time} = useServices();
  const styles = useStyles();
  const {error, isFinished} = summary;
  const title = formatSummaryTitle(t, summary);
  const detail = formatSummaryDetail(t, summary);
  return (
    <View style={styles.card}>
      <PressArea
        testID="game-row"
        onPress={() => onOpen(summary)}
        onLongPress={() => onDelete(summary)}
        style={styles.row}>
        <View style={[styles.modeTile, isFinished && styles.finishedModeTile]}>
          <Icon
            name={error ? 'alert-circle-outline' : getMode(summary.mode).icon}
            label={summary.title ? t(`modes.${summary.mode}.name`) : undefined}
            tone={isFinished ? 'ink' : 'card'}
          />
        </View>
        <View style={styles.texts}>
          <View style={styles.description}>
            <AppText variant="strong" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" tone="mutedInk" numberOfLines={1}>
              {detail}
            </AppText>
          </View>
          {!error && (
            <View style={styles.result}>
              <Leader summary={summary} />
              <AppText variant="caption" tone="mutedInk" numberOfLines={1}>
                {formatDay(
                  t,
                  i18n.language,
                  summary.updatedAt,
                  time.getTime().at,
                )}
              </AppText>
            </View>
          )}
        </View>
      </PressArea>
      <IconButton
        testID="delete-game"
        icon="trash-can-outline"
        size={20}
        tone="mutedInk"
        label={t('common.deleteNamed', {name: `${title}, ${detail}`})}
        onPress={() => onDelete(summary)}
      />
    </View>
  );
};

export default memo(GameRow);
