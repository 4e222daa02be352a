import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import useCounters from 'hooks/useCounters';
import useGame from 'hooks/useGame';
import Counter from '../Counter/Counter';
import PanelFrame from '../Panel/PanelFrame';
import PanelHeader from '../Panel/PanelHeader';
import {getPanelMetrics} from '../Panel/panelMetrics';
import ScoreBar from '../Panel/ScoreBar';
import DraftButton from './DraftButton';
import {computeRoundLayout} from './roundLayout';
import styles from './styles';

const DEALER_TEXT_MIN_WIDTH = 140;

/** A total and a round draft. `SideButton` sits beside the draft and `DraftActions` in its sheet. */
const RoundPanel = ({seat, frame, SideButton, DraftActions}) => {
  const {t} = useTranslation();
  const [counter] = useCounters(seat);
  const targetScore = useGame(game => game.targetScore);
  const metrics = getPanelMetrics(frame);
  const {header, total, draft, side, bar} = computeRoundLayout(
    frame,
    metrics,
    Boolean(SideButton),
  );
  return (
    <PanelFrame seat={seat} frame={frame} hasRing={false}>
      <View style={[styles.part, header]}>
        <PanelHeader
          metrics={metrics}
          height={header.height}
          activeText={
            header.width >= DEALER_TEXT_MIN_WIDTH && t('rounds.deals')
          }
        />
      </View>
      <View style={[styles.part, total]}>
        <Counter
          counter={counter}
          width={total.width}
          height={total.height}
          topInset={Math.max(0, header.height - total.top)}
        />
      </View>
      <DraftButton frame={draft} DraftActions={DraftActions} />
      {SideButton && <SideButton style={[styles.part, side]} />}
      {targetScore !== null && (
        <ScoreBar
          emptyScore={counter.start}
          fullScore={targetScore}
          style={[styles.part, bar]}
        />
      )}
    </PanelFrame>
  );
};

export default RoundPanel;
