import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import IconButton from 'common/Button/IconButton';
import PressArea from 'common/PressArea/PressArea';
import useGame from 'hooks/useGame';
import {getCounterLabel} from 'localization/gameText';
import {stepCounter} from 'store/actions';
import {usePanel} from '../Panel/PanelContext';
import PanelText from '../Panel/PanelText';
import {usePlay} from '../PlayContext';
import {CounterEntrySheet} from '../Sheets';
import useStyles from './styles';

const SINGLE_LINE_MIN_WIDTH = 240;

/** A sidekick with its own health. */
const CountingPill = ({counter, width}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const {openSheet} = usePlay();
  const {seat, colors, rotation} = usePanel();
  const {key} = counter;
  const health = useGame(game => game.players[seat].counters[key]);
  const name = getCounterLabel(t, counter);
  const isAlive = health > 0;
  const isSingleLine = width >= SINGLE_LINE_MIN_WIDTH;

  const renderStepButton = (direction, icon, stepCount) => (
    <IconButton
      testID={`${direction}-${seat}-${key}`}
      icon={icon}
      size={22}
      color={isAlive ? colors.background : colors.ink}
      label={t(`common.${direction}`, {name})}
      onPress={() => dispatch(stepCounter({seat, key, kind: 'tap', stepCount}))}
    />
  );

  return (
    <View
      testID={`sidekick-${seat}-${counter.sidekickIndex}`}
      style={[
        styles.countingPill,
        {width, backgroundColor: isAlive ? colors.ink : colors.well},
      ]}>
      {renderStepButton('decrease', 'minus', -1)}
      <PressArea
        onPress={() =>
          openSheet(CounterEntrySheet, {seat, counterKey: key, rotation})
        }
        style={isSingleLine ? styles.pillLine : styles.pillColumn}>
        <PanelText
          size={isSingleLine ? 14 : 10}
          isInverted={isAlive}
          style={[styles.pillName, !isAlive && styles.struckText]}>
          {name}
        </PanelText>
        <PanelText
          testID={`value-${seat}-${key}`}
          size={isSingleLine ? 24 : 18}
          isInverted={isAlive}
          style={styles.pillValue}>
          {health}
        </PanelText>
      </PressArea>
      {renderStepButton('increase', 'plus', 1)}
    </View>
  );
};

export default CountingPill;
