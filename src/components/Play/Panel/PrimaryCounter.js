import useCounters from 'hooks/useCounters';
import Counter from '../Counter/Counter';
import {usePanel} from './PanelContext';

/** The first counter of the enclosing panel's seat. */
const PrimaryCounter = counterProps => {
  const [counter] = useCounters(usePanel().seat);
  return <Counter counter={counter} {...counterProps} />;
};

export default PrimaryCounter;
