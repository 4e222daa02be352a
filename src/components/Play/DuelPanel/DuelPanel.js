import {useTranslation} from 'react-i18next';
import useGame from 'hooks/useGame';
import {TOUCH_TARGET} from 'theme/metrics';
import PanelFrame from '../Panel/PanelFrame';
import PanelHeader from '../Panel/PanelHeader';
import {PANEL_GAP, getPanelMetrics} from '../Panel/panelMetrics';
import {PanelStack} from '../Panel/PanelRow';
import PanelWithTray from '../Panel/PanelWithTray';
import PrimaryCounter from '../Panel/PrimaryCounter';
import ScoreBar from '../Panel/ScoreBar';
import QuickChips, {countChipRows} from './QuickChips';

const LIFE_BAR_HEIGHT = 6;
const COUNTER_MIN_HEIGHT = 88;

const DuelPanel = ({seat, frame}) => {
  const {t} = useTranslation();
  const startLife = useGame(game => game.options.start);
  const panelMetrics = getPanelMetrics(frame);
  const metrics = {
    ...panelMetrics,
    innerHeight: panelMetrics.innerHeight - LIFE_BAR_HEIGHT,
  };
  const width = metrics.innerWidth;
  const counterHeight =
    metrics.innerHeight - countChipRows(width) * (TOUCH_TARGET + PANEL_GAP);
  return (
    <PanelFrame seat={seat} frame={frame}>
      <PanelHeader metrics={metrics} />
      <ScoreBar
        fullScore={startLife}
        style={{height: LIFE_BAR_HEIGHT, marginHorizontal: metrics.padding + 2}}
      />
      {counterHeight >= COUNTER_MIN_HEIGHT ? (
        <PanelStack>
          <PrimaryCounter width={width} height={counterHeight} />
          <QuickChips width={width} />
        </PanelStack>
      ) : (
        <PanelWithTray
          metrics={metrics}
          Counters={PrimaryCounter}
          Extras={QuickChips}
          icon="dots-horizontal"
          trayTitle={t('duel.quickChanges')}
        />
      )}
    </PanelFrame>
  );
};

export default DuelPanel;
