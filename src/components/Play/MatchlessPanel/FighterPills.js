import useCounters from 'hooks/useCounters';
import {usePanel} from '../Panel/PanelContext';
import {divideSpace} from '../Panel/panelMetrics';
import PanelRow from '../Panel/PanelRow';
import CountingPill from './CountingPill';
import RevivalPill from './RevivalPill';
import TogglePill from './TogglePill';

const PILL_KINDS = [
  {
    Pill: TogglePill,
    minWidth: 78,
    matches: ({role, max}) => role === 'sidekick' && max === 1,
  },
  {
    Pill: CountingPill,
    minWidth: 170,
    matches: ({role, max}) => role === 'sidekick' && max > 1,
  },
  {Pill: RevivalPill, minWidth: 170, matches: ({key}) => key === 'revival'},
];

/** Splits the sidekick and revival counters into evenly filled rows of {Pill, counters}. */
export const listPillRows = (allCounters, width) =>
  PILL_KINDS.flatMap(({Pill, minWidth, matches}) => {
    const counters = allCounters.filter(matches);
    const rowCount = Math.ceil(
      counters.length / Math.max(1, Math.floor(width / minWidth)),
    );
    const rowLength = Math.ceil(counters.length / rowCount);
    return Array.from({length: rowCount}, (_, index) => ({
      Pill,
      counters: counters.slice(index * rowLength, (index + 1) * rowLength),
    }));
  });

const FighterPills = ({width}) =>
  listPillRows(useCounters(usePanel().seat), width).map(({Pill, counters}) => (
    <PanelRow key={counters[0].key} width={width}>
      {counters.map(counter => (
        <Pill
          key={counter.key}
          counter={counter}
          width={divideSpace(width, counters.length)}
        />
      ))}
    </PanelRow>
  ));

export default FighterPills;
