import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import PanelButton from '../Panel/PanelButton';
import useStyles from './styles';

const DISMISS_TIMEOUT_MS = 6000;
const SYMBOLS = {halve: '÷2', double: '×2'};

const ScaleMenu = ({buttons, onScale, onDismiss}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const dismissMenu = useEffectEvent(onDismiss);
  useEffect(() => {
    const timeout = setTimeout(() => dismissMenu(), DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [buttons]);

  return buttons.map(({kind, frame}) => (
    <PanelButton
      key={kind}
      testID={kind}
      label={t(`counter.${kind}`)}
      title={SYMBOLS[kind]}
      titleSize={Math.min(frame.width, frame.height) * 0.45}
      isInverted
      onPress={() => onScale(kind)}
      style={[styles.scaleButton, frame]}
    />
  ));
};

export default ScaleMenu;
