import {StyleSheet} from 'react-native';
import PanelSurface from 'common/Panel/PanelSurface';
import SheetContent from 'common/Sheet/SheetContent';
import {useSheet} from 'common/Sheet/SheetContext';
import {joinDetails} from 'localization/formatting';
import {SCREEN_PADDING} from 'theme/metrics';
import GestureSurface from '../GestureSurface';
import {PanelContext} from '../Panel/PanelContext';

const TRAY_PADDING = 10;

const TraySheet = ({Extras, title, panel}) => {
  const {width} = useSheet();
  return (
    <SheetContent title={joinDetails([panel.name, title])}>
      <GestureSurface name="tray" style={styles.tray}>
        <PanelSurface colors={panel.colors} />
        <PanelContext value={panel}>
          <Extras width={width - 2 * (SCREEN_PADDING + TRAY_PADDING)} />
        </PanelContext>
      </GestureSurface>
    </SheetContent>
  );
};

const styles = StyleSheet.create({tray: {padding: TRAY_PADDING}});

export default TraySheet;
