import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import layout from 'common/layout';
import SamplePanel from 'common/Panel/SamplePanel';
import PressArea from 'common/PressArea/PressArea';
import {PLAYER_COLORS} from 'theme/playerColors';

const PANEL_HEIGHT = 104;
const PANEL_GAP = 8;

const PreviewPanel = ({effectName, initialValue, color, width}) => {
  const {t} = useTranslation();
  const [value, setValue] = useState(initialValue);
  const effectRef = useRef(null);
  const label = t(`settings.preview.${effectName}`);

  const playPreview = () => {
    setValue(value + (effectName === 'gain' ? 1 : -1));
    effectRef.current.playEffect(effectName);
  };

  return (
    <PressArea
      testID={`preview-${effectName}`}
      label={label}
      onPress={playPreview}
      style={{width, gap: PANEL_GAP / 2}}>
      <SamplePanel
        color={color}
        value={value}
        width={width}
        height={PANEL_HEIGHT}
        effectRef={effectRef}
      />
      <AppText variant="caption" tone="mutedInk" isCentered>
        {label}
      </AppText>
    </PressArea>
  );
};

const ThemePreview = ({width}) => (
  <View style={layout.wrappingRow}>
    <PreviewPanel
      effectName="gain"
      initialValue={42}
      color={PLAYER_COLORS[0]}
      width={Math.floor((width - PANEL_GAP) / 2)}
    />
    <PreviewPanel
      effectName="loss"
      initialValue={37}
      color={PLAYER_COLORS[1]}
      width={Math.floor((width - PANEL_GAP) / 2)}
    />
  </View>
);

export default ThemePreview;
