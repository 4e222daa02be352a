import Counter from '../Counter/Counter';
import {divideSpace} from './panelMetrics';
import PanelRow from './PanelRow';

/** Equal, labelled counters side by side. */
const CounterRow = ({counters, width, height}) => (
  <PanelRow width={width}>
    {counters.map(counter => (
      <Counter
        key={counter.key}
        counter={counter}
        width={divideSpace(width, counters.length)}
        height={height}
        isWell
      />
    ))}
  </PanelRow>
);

export default CounterRow;
