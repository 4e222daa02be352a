import {useEffect, useRef} from 'react';
import NumberText from 'common/Panel/NumberText';
import ValueEffect from 'common/Panel/ValueEffect';
import useGame from 'hooks/useGame';
import {formatValue} from 'localization/formatting';
import {selectClampCount} from 'store/selectors';
import {useTheme} from 'theme/ThemeContext';
import {usePanel} from '../Panel/PanelContext';
import {measureValue} from './counterGeometry';

const Digits = ({counterKey, size, effectRef}) => {
  const {numberFont} = useTheme();
  const {seat, colors} = usePanel();
  const value = useGame(game => game.players[seat].counters[counterKey]);
  const clampCount = useGame(game => selectClampCount(game, seat, counterKey));
  const previous = useRef({value, clampCount});

  useEffect(() => {
    if (clampCount > previous.current.clampCount) {
      effectRef.current.playEffect('clamp');
    } else if (value !== previous.current.value) {
      effectRef.current.playEffect(
        value > previous.current.value ? 'gain' : 'loss',
      );
    }
    previous.current = {value, clampCount};
  }, [clampCount, effectRef, value]);

  return (
    <NumberText
      fontSize={measureValue(numberFont, value, size).fontSize}
      color={colors.numberInk}>
      {formatValue(value)}
    </NumberText>
  );
};

const CounterValue = ({counterKey, size}) => {
  const {seat, colors} = usePanel();
  const effectRef = useRef(null);
  return (
    <ValueEffect
      ref={effectRef}
      testID={`value-${seat}-${counterKey}`}
      color={colors.numberInk}
      radius={Math.min(size.width, size.height) * 0.6}>
      <Digits counterKey={counterKey} size={size} effectRef={effectRef} />
    </ValueEffect>
  );
};

export default CounterValue;
