import {View} from 'react-native';
import {usePanel} from '../Panel/PanelContext';
import PanelFrame from '../Panel/PanelFrame';
import PanelHeader from '../Panel/PanelHeader';
import {getPanelMetrics} from '../Panel/panelMetrics';
import PrimaryCounter from '../Panel/PrimaryCounter';
import BannerSurface, {getTailHeight} from './BannerSurface';
import CoatOfArms from './CoatOfArms';
import useStyles from './styles';

const STACKED_MIN_HEIGHT = 230;

const PanelArms = ({size}) => {
  const {seat, colors} = usePanel();
  return (
    <CoatOfArms
      seat={seat}
      size={size}
      fieldColor={colors.numberInk}
      chargeColor={colors.background}
    />
  );
};

/** The arms stand above the counter on a tall banner and beside it on a short one. */
const EmblemsPanel = ({seat, frame}) => {
  const styles = useStyles();
  const metrics = getPanelMetrics(frame);
  const width = metrics.innerWidth;
  const height =
    frame.height - metrics.headerHeight - getTailHeight(frame) * 0.8;
  const isStacked =
    frame.height >= STACKED_MIN_HEIGHT && frame.height > frame.width * 0.8;
  const armsSize = isStacked
    ? Math.min(width * 0.5, height * 0.26)
    : Math.min(width * 0.34, height * 0.7);
  return (
    <PanelFrame
      seat={seat}
      frame={frame}
      hasRing={false}
      Surface={BannerSurface}>
      <PanelHeader metrics={metrics} />
      <View style={isStacked ? styles.stackedBody : styles.sideBySideBody}>
        <PanelArms size={armsSize} />
        <PrimaryCounter
          width={isStacked ? width : width - armsSize}
          height={isStacked ? height - armsSize : height}
        />
      </View>
    </PanelFrame>
  );
};

export default EmblemsPanel;
