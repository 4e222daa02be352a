import {deferComponent} from 'common/deferComponent';
import useCounters from 'hooks/useCounters';
import useGame from 'hooks/useGame';
import {isScoredByRounds} from 'rules/modes';
import Counter from '../Counter/Counter';
import PanelFrame from '../Panel/PanelFrame';
import PanelHeader from '../Panel/PanelHeader';
import {getPanelMetrics} from '../Panel/panelMetrics';

const ExtendedPanel = deferComponent(() => import('./ExtendedPanel'));

const StandardPanel = ({seat, frame}) => {
  const [score, ...extras] = useCounters(seat);
  const isByRounds = useGame(isScoredByRounds);
  if (isByRounds || extras.length > 0) {
    return (
      <ExtendedPanel
        seat={seat}
        frame={frame}
        isByRounds={isByRounds}
        extraCount={extras.length}
      />
    );
  }
  const metrics = getPanelMetrics(frame);
  return (
    <PanelFrame seat={seat} frame={frame}>
      <PanelHeader metrics={metrics} isOverlay />
      <Counter
        counter={score}
        width={frame.width}
        height={frame.height}
        topInset={metrics.headerHeight}
      />
    </PanelFrame>
  );
};

export default StandardPanel;
