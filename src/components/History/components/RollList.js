import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import layout from 'common/layout';
import {formatDice, formatRollResults} from 'localization/gameText';
import {COIN_SIDES, sumRoll} from 'rules/dice';
import useStyles from '../styles';
import GroupHeading from './GroupHeading';

const RollList = ({rolls}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  if (rolls.length === 0) {
    return null;
  }
  return (
    <>
      <GroupHeading>{t('history.lastRolls')}</GroupHeading>
      {[...rolls].reverse().map(roll => (
        <View
          key={roll.sequence}
          testID="history-roll"
          accessible
          style={styles.rollRow}>
          <Icon name="dice-multiple-outline" size={20} />
          <AppText style={layout.fill}>
            {formatDice(t, roll)}
            <AppText tone="mutedInk">{` · ${formatRollResults(t, roll)} `}</AppText>
          </AppText>
          {roll.sides !== COIN_SIDES && (
            <AppText variant="strong">{sumRoll(roll)}</AppText>
          )}
        </View>
      ))}
    </>
  );
};

export default memo(RollList);
