import {useTranslation} from 'react-i18next';
import useCounters from 'hooks/useCounters';
import useGame from 'hooks/useGame';
import {getLocalizedName} from 'localization/gameText';
import Counter from '../Counter/Counter';
import {usePanel} from '../Panel/PanelContext';
import PanelFrame from '../Panel/PanelFrame';
import PanelHeader from '../Panel/PanelHeader';
import {PANEL_GAP, getPanelMetrics} from '../Panel/panelMetrics';
import PanelRow, {PanelStack} from '../Panel/PanelRow';
import PanelWithTray from '../Panel/PanelWithTray';
import DiceTray, {measureDiceTray} from './DiceTray';

const HEALTH_WIDTH_RATIO = 0.64;
const LAYOUTS = [
  {isInline: false, counterMinHeight: 116},
  {isInline: true, counterMinHeight: 84},
];
const DIE_MIN_SIZE = 40;

const VitalCounters = ({width, height}) => {
  const [health, combatPoints] = useCounters(usePanel().seat);
  const healthWidth = width * HEALTH_WIDTH_RATIO;
  return (
    <PanelRow width={width}>
      <Counter counter={health} width={healthWidth} height={height} isWell />
      <Counter
        counter={combatPoints}
        width={width - healthWidth - PANEL_GAP}
        height={height}
        isWell
      />
    </PanelRow>
  );
};

/** Prefers Roll on its own row, then in line with the dice. Returns undefined if neither fits. */
const chooseDiceLayout = ({innerWidth, innerHeight}) =>
  LAYOUTS.map(({isInline, counterMinHeight}) => {
    const {dieSize, height} = measureDiceTray(innerWidth, isInline);
    const counterHeight = innerHeight - height - PANEL_GAP;
    return {
      isInline,
      counterHeight,
      fits: dieSize >= DIE_MIN_SIZE && counterHeight >= counterMinHeight,
    };
  }).find(({fits}) => fits);

const ThronePanel = ({seat, frame}) => {
  const {t} = useTranslation();
  const character = useGame(game => game.players[seat].profile);
  const metrics = getPanelMetrics(frame);
  const diceLayout = chooseDiceLayout(metrics);
  return (
    <PanelFrame seat={seat} frame={frame}>
      <PanelHeader
        metrics={metrics}
        subtitle={getLocalizedName(t, character)}
      />
      {diceLayout ? (
        <PanelStack>
          <VitalCounters
            width={metrics.innerWidth}
            height={diceLayout.counterHeight}
          />
          <DiceTray width={metrics.innerWidth} isInline={diceLayout.isInline} />
        </PanelStack>
      ) : (
        <PanelWithTray
          metrics={metrics}
          Counters={VitalCounters}
          Extras={DiceTray}
          icon="dice-multiple-outline"
          trayTitle={t('dice.title')}
        />
      )}
    </PanelFrame>
  );
};

export default ThronePanel;
