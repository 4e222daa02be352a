import {TOUCH_TARGET} from 'theme/metrics';
import {PANEL_GAP} from './panelMetrics';
import PanelRow, {PanelStack} from './PanelRow';
import TrayButton from './TrayButton';

const TITLE_MIN_WIDTH = 130;

/** Lays out `Counters` ({width, height}) with a tray button below or, in a short panel, beside them. */
const PanelWithTray = ({metrics, Counters, ...trayProps}) => {
  const {innerWidth: width, innerHeight: height} = metrics;
  const isBeside = width > height * 1.6;
  const buttonSize = Math.min(TOUCH_TARGET, (isBeside ? width : height) * 0.3);
  const space = buttonSize + PANEL_GAP;
  return isBeside ? (
    <PanelRow width={width}>
      <Counters width={width - space} height={height} />
      <TrayButton {...trayProps} style={{width: buttonSize, height}} />
    </PanelRow>
  ) : (
    <PanelStack>
      <Counters width={width} height={height - space} />
      <TrayButton
        {...trayProps}
        title={width >= TITLE_MIN_WIDTH && trayProps.trayTitle}
        style={{width, height: buttonSize}}
      />
    </PanelStack>
  );
};

export default PanelWithTray;
