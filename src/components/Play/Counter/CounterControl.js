import Adjustable from 'common/Adjustable/Adjustable';
import useGame from 'hooks/useGame';
import {usePanel} from '../Panel/PanelContext';
import {ACTIONS_BY_KEY} from './counterActions';
import useStyles from './styles';

/** The counter as keyboards and screen readers see it. */
const CounterControl = ({counter: {key, min, max}, ...adjustableProps}) => {
  const {seat} = usePanel();
  const styles = useStyles();
  const value = useGame(game => game.players[seat].counters[key]);
  return (
    <Adjustable
      {...adjustableProps}
      value={value}
      min={min}
      max={max}
      actionsByKey={ACTIONS_BY_KEY}
      style={styles.control}
    />
  );
};

export default CounterControl;
