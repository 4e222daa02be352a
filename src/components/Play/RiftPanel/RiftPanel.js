import {View} from 'react-native';
import useCounters from 'hooks/useCounters';
import {clampValue} from 'rules/limits';
import CounterRow from '../Panel/CounterRow';
import PanelFrame from '../Panel/PanelFrame';
import PanelHeader from '../Panel/PanelHeader';
import {getPanelMetrics} from '../Panel/panelMetrics';
import RaceTotal from './RaceTotal';
import RaceTrack from './RaceTrack';
import styles, {TRACK_HEIGHT} from './styles';

const STACKED_MIN_HEIGHT = 190;
const SUMMARY_WIDTH_RATIO = 0.34;

const RiftPanel = ({seat, frame}) => {
  const counters = useCounters(seat);
  const metrics = getPanelMetrics(frame);
  const {padding, innerWidth} = metrics;

  if (frame.height < STACKED_MIN_HEIGHT && frame.width > frame.height * 1.5) {
    const summaryWidth = frame.width * SUMMARY_WIDTH_RATIO;
    return (
      <PanelFrame seat={seat} frame={frame}>
        <View style={styles.row}>
          <View
            style={[
              styles.summary,
              {width: summaryWidth, paddingBottom: padding + 2},
            ]}>
            <PanelHeader metrics={metrics} />
            <RaceTotal
              width={summaryWidth - 2 * padding}
              height={frame.height * 0.3}
            />
            <RaceTrack width={summaryWidth - 2 * padding - 4} />
          </View>
          <CounterRow
            counters={counters}
            width={frame.width - summaryWidth - padding}
            height={frame.height - 2 * padding}
          />
        </View>
      </PanelFrame>
    );
  }

  const headerHeight = clampValue(frame.height * 0.19, 36, 96);
  return (
    <PanelFrame seat={seat} frame={frame}>
      <PanelHeader metrics={metrics} height={headerHeight}>
        <RaceTotal width={innerWidth * 0.4} height={headerHeight * 0.6} />
      </PanelHeader>
      <View style={{gap: padding}}>
        <RaceTrack width={innerWidth} />
        <CounterRow
          counters={counters}
          width={innerWidth}
          height={frame.height - headerHeight - TRACK_HEIGHT - 2 * padding}
        />
      </View>
    </PanelFrame>
  );
};

export default RiftPanel;
