import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import DieFace from 'common/DieFace/DieFace';
import layout from 'common/layout';
import Motion from 'common/Motion/Motion';
import PressArea from 'common/PressArea/PressArea';
import useGame from 'hooks/useGame';
import {formatDice, formatRollResults} from 'localization/gameText';
import {COIN_HEADS, COIN_SIDES, sumRoll} from 'rules/dice';
import {hasScores} from 'rules/modes';
import {usePlay} from '../PlayContext';
import AddSumSheet from './AddSumSheet';
import useStyles from './styles';

const LARGE_DIE_SIZE = 64;
const SMALL_DIE_SIZE = 46;
const LARGE_DIE_COUNT_MAX = 3;

const RollTotal = ({roll}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {openSheet} = usePlay();
  const canAddSum = useGame(hasScores);
  if (roll.sides === COIN_SIDES) {
    return (
      <AppText testID="dice-tally" variant="strong">
        {formatRollResults(t, roll)}
      </AppText>
    );
  }
  return (
    <>
      <View style={layout.row}>
        <AppText tone="mutedInk">{t('dice.sum')}</AppText>
        <AppText testID="dice-sum" variant="figure">
          {sumRoll(roll)}
        </AppText>
      </View>
      {canAddSum && (
        <PressArea
          testID="dice-add"
          onPress={() => openSheet(AddSumSheet, {sum: sumRoll(roll)})}
          style={styles.addSum}>
          <AppText variant="label" tone="accentInk">
            {t('dice.addToCounter')}
          </AppText>
        </PressArea>
      )}
    </>
  );
};

// The roll's number shows a repeated result to be new, even with animations off.
const RollResult = ({roll}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  if (!roll) {
    return (
      <View style={styles.tray}>
        <AppText tone="mutedInk" isCentered>
          {t('dice.hint')}
        </AppText>
      </View>
    );
  }
  const {sequence, sides, results} = roll;
  const size =
    results.length > LARGE_DIE_COUNT_MAX ? SMALL_DIE_SIZE : LARGE_DIE_SIZE;
  const formatFace = result =>
    sides === COIN_SIDES
      ? t(result === COIN_HEADS ? 'dice.heads' : 'dice.tails')
      : String(result);
  return (
    <View style={styles.tray}>
      <AppText testID="dice-roll-number" variant="caption" tone="mutedInk">
        {t('dice.rollNumber', {number: sequence, dice: formatDice(t, roll)})}
      </AppText>
      <View key={sequence} style={styles.dice}>
        {results.map((result, index) => (
          <Motion key={index} name="tumble">
            <DieFace
              testID="dice-result"
              sides={sides}
              size={size}
              text={formatFace(result)}
            />
          </Motion>
        ))}
      </View>
      <View style={styles.total}>
        <RollTotal roll={roll} />
      </View>
    </View>
  );
};

export default RollResult;
