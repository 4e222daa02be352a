import {useTranslation} from 'react-i18next';
import {usePlay} from '../PlayContext';
import {TraySheet} from '../Sheets';
import PanelButton from './PanelButton';
import {usePanel} from './PanelContext';

/** Opens `Extras`, for which the panel has no room, in a sheet that faces its player. */
const TrayButton = ({Extras, trayTitle, ...buttonProps}) => {
  const {t} = useTranslation();
  const {openSheet} = usePlay();
  const panel = usePanel();
  return (
    <PanelButton
      {...buttonProps}
      testID={`tray-${panel.seat}`}
      label={t('play.playerControl', {name: panel.name, control: trayTitle})}
      onPress={() =>
        openSheet(TraySheet, {
          Extras,
          title: trayTitle,
          panel,
          rotation: panel.rotation,
        })
      }
    />
  );
};

export default TrayButton;
