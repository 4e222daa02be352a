import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import layout from 'common/layout';
import Motion from 'common/Motion/Motion';
import PressArea from 'common/PressArea/PressArea';
import SymbolDie from 'common/SymbolDie/SymbolDie';
import useGame from 'hooks/useGame';
import {rollPlayerDie, setDieFace, toggleDieHold} from 'store/actions';
import {usePanel} from '../Panel/PanelContext';

/** Counts the throws of `die`: a new die object with the same hold is a throw, even on the same face. */
const useThrowCount = die => {
  const [last, setLast] = useState({die, throwCount: 0});
  if (die !== last.die) {
    setLast({
      die,
      throwCount: last.throwCount + (die.held === last.die.held ? 1 : 0),
    });
  }
  return last.throwCount;
};

const PlayerDie = ({die, dieIndex, size, onEdit}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {seat} = usePanel();
  const faces = useGame(game => game.players[seat].profile.faces);
  const throwCount = useThrowCount(die);
  const symbol = faces[die.face - 1];

  const handleKeyDown = ({nativeEvent: {key, ctrlKey, metaKey}}) => {
    if (ctrlKey || metaKey) {
      return;
    }
    if (/^[1-6]$/.test(key)) {
      dispatch(setDieFace({seat, dieIndex, face: Number(key)}));
    } else if (key.toLowerCase() === 'r') {
      dispatch(rollPlayerDie(seat, dieIndex));
    }
  };

  return (
    <PressArea
      testID={`face-${seat}-${dieIndex}`}
      role="checkbox"
      isChecked={die.held}
      label={t('throne.holdDie', {
        face: die.face,
        symbol: t(`symbols.${symbol}`),
      })}
      accessibilityActions={[{name: 'editDie', label: t('throne.editDie')}]}
      onAccessibilityAction={() => onEdit(dieIndex)}
      onKeyDown={handleKeyDown}
      onPress={() => dispatch(toggleDieHold({seat, dieIndex}))}
      onLongPress={() => onEdit(dieIndex)}
      style={layout.fill}>
      <Motion
        key={throwCount}
        name={throwCount > 0 && 'tumble'}
        style={layout.inert}>
        <SymbolDie
          face={die.face}
          symbol={symbol}
          size={size}
          isHeld={die.held}
        />
      </Motion>
    </PressArea>
  );
};

export default memo(PlayerDie);
