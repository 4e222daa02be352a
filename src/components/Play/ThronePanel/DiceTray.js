import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import layout from 'common/layout';
import useGame from 'hooks/useGame';
import {DICE_PER_PLAYER, ROLLS_PER_TURN} from 'rules/modes/throne';
import {rollPlayerDice} from 'store/actions';
import {TOUCH_TARGET} from 'theme/metrics';
import PanelButton from '../Panel/PanelButton';
import {usePanel} from '../Panel/PanelContext';
import {PANEL_GAP, divideSpace} from '../Panel/panelMetrics';
import PanelRow, {PanelStack} from '../Panel/PanelRow';
import DieEditor from './DieEditor';
import PlayerDie from './PlayerDie';
import styles from './styles';

const DIE_MAX_SIZE = 76;

export const measureDiceTray = (width, isInline) => {
  const dieSize = Math.min(
    DIE_MAX_SIZE,
    divideSpace(width, DICE_PER_PLAYER + (isInline ? 1 : 0)),
  );
  return {dieSize, height: dieSize + (isInline ? 0 : PANEL_GAP + TOUCH_TARGET)};
};

const formatRollTitle = (t, rollCount) => {
  if (rollCount === 0) {
    return t('dice.roll');
  }
  return t(rollCount > ROLLS_PER_TURN ? 'throne.extraRoll' : 'throne.rollOf', {
    number: rollCount,
    total: ROLLS_PER_TURN,
  });
};

const DiceTray = ({width, isInline = false}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {seat} = usePanel();
  const dice = useGame(game => game.players[seat].dice);
  const rollCount = useGame(game => game.players[seat].rollCount);
  const [editedIndex, setEditedIndex] = useState(null);
  const {dieSize, height} = measureDiceTray(width, isInline);

  if (editedIndex !== null) {
    return (
      <DieEditor
        dieIndex={editedIndex}
        width={width}
        height={height}
        isInline={isInline}
        onClose={() => setEditedIndex(null)}
      />
    );
  }
  const title = formatRollTitle(t, rollCount);
  const rollProps = {
    testID: `roll-${seat}`,
    icon: 'dice-multiple-outline',
    label: title,
    isDisabled: dice.every(die => die.held),
    onPress: () => dispatch(rollPlayerDice(seat)),
  };
  return (
    <PanelStack>
      <PanelRow width={width}>
        {dice.map((die, dieIndex) => (
          <PlayerDie
            key={dieIndex}
            die={die}
            dieIndex={dieIndex}
            size={dieSize}
            onEdit={setEditedIndex}
          />
        ))}
        {isInline && (
          <PanelButton
            {...rollProps}
            title={rollCount > 0 && String(rollCount)}
            style={[layout.fill, styles.inlineRoll, {height}]}
          />
        )}
      </PanelRow>
      {!isInline && <PanelButton {...rollProps} title={title} />}
    </PanelStack>
  );
};

export default DiceTray;
