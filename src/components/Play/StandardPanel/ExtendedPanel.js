import {useTranslation} from 'react-i18next';
import useCounters from 'hooks/useCounters';
import {clampValue} from 'rules/limits';
import CounterRow from '../Panel/CounterRow';
import {usePanel} from '../Panel/PanelContext';
import PanelFrame from '../Panel/PanelFrame';
import PanelHeader from '../Panel/PanelHeader';
import {PANEL_GAP, getPanelMetrics} from '../Panel/panelMetrics';
import PanelRow, {PanelStack} from '../Panel/PanelRow';
import PanelWithTray from '../Panel/PanelWithTray';
import PrimaryCounter from '../Panel/PrimaryCounter';
import TrayButton from '../Panel/TrayButton';
import RoundPanel from '../RoundPanel/RoundPanel';

const EXTRA_MIN_WIDTH = 60;
const EXTRA_MIN_HEIGHT = 76;
const EXTRA_MAX_HEIGHT = 150;
const SCORE_MIN_SIZE = 96;

const ExtraCounters = ({width, height = EXTRA_MAX_HEIGHT}) => (
  <CounterRow
    counters={useCounters(usePanel().seat).slice(1)}
    width={width}
    height={height}
  />
);

const useTrayProps = () => ({
  Extras: ExtraCounters,
  icon: 'dots-horizontal',
  trayTitle: useTranslation().t('play.extras'),
});

const ExtrasButton = ({style}) => (
  <TrayButton {...useTrayProps()} style={style} />
);

const CounterGroup = ({metrics, extraCount}) => {
  const trayProps = useTrayProps();
  const {innerWidth: width, innerHeight: height} = metrics;
  const extrasMinWidth = extraCount * EXTRA_MIN_WIDTH;
  if (
    width > height * 1.3 &&
    width >= SCORE_MIN_SIZE + extrasMinWidth &&
    height >= EXTRA_MIN_HEIGHT
  ) {
    const extrasWidth = Math.max(extrasMinWidth, width * 0.22 * extraCount);
    return (
      <PanelRow width={width}>
        <PrimaryCounter
          width={width - extrasWidth - PANEL_GAP}
          height={height}
        />
        <ExtraCounters width={extrasWidth} height={height} />
      </PanelRow>
    );
  }
  if (width >= extrasMinWidth && height >= SCORE_MIN_SIZE + EXTRA_MIN_HEIGHT) {
    const extrasHeight = clampValue(
      height * 0.36,
      EXTRA_MIN_HEIGHT,
      EXTRA_MAX_HEIGHT,
    );
    return (
      <PanelStack>
        <PrimaryCounter
          width={width}
          height={height - extrasHeight - PANEL_GAP}
        />
        <ExtraCounters width={width} height={extrasHeight} />
      </PanelStack>
    );
  }
  return (
    <PanelWithTray metrics={metrics} Counters={PrimaryCounter} {...trayProps} />
  );
};

/** Standard with scoring by rounds, extra counters, or both. */
const ExtendedPanel = ({seat, frame, isByRounds, extraCount}) => {
  if (isByRounds) {
    return (
      <RoundPanel
        seat={seat}
        frame={frame}
        SideButton={extraCount > 0 ? ExtrasButton : null}
      />
    );
  }
  const metrics = getPanelMetrics(frame);
  return (
    <PanelFrame seat={seat} frame={frame}>
      <PanelHeader metrics={metrics} />
      <CounterGroup metrics={metrics} extraCount={extraCount} />
    </PanelFrame>
  );
};

export default ExtendedPanel;
