import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import layout from 'common/layout';
import Picture from 'common/Picture/Picture';
import PressArea from 'common/PressArea/PressArea';
import SymbolDie from 'common/SymbolDie/SymbolDie';
import {useTheme} from 'theme/ThemeContext';
import useStyles from '../styles';

/** Each has a different drawing, so no die can show two symbols alike. */
export const SYMBOL_CHOICES = `
  sword saber dagger axe hammer spear arrow bullet staff shuriken fist palm claw paw
  helmet mask crown heart skull bones soul gaze mind flame droplet frost bolt wind
  leaf branch moon star sun meteor pow wing spider gear solution tome bag bell
`
  .trim()
  .split(/\s+/);

const FacesEditor = ({faces, onChange}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const [faceIndex, setFaceIndex] = useState(0);

  const setSymbol = symbol => {
    onChange(
      faces.map((current, index) => (index === faceIndex ? symbol : current)),
    );
    setFaceIndex((faceIndex + 1) % faces.length);
  };

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('picker.faces')}
        style={layout.tightRow}>
        {faces.map((symbol, index) => (
          <PressArea
            key={index}
            testID={`custom-face-${index}`}
            role="radio"
            label={`${index + 1}, ${t(`symbols.${symbol}`)}`}
            isChecked={index === faceIndex}
            onPress={() => setFaceIndex(index)}
            style={[styles.face, index === faceIndex && styles.checkedFace]}>
            <SymbolDie face={index + 1} symbol={symbol} size={46} />
          </PressArea>
        ))}
      </View>
      <AppText variant="caption" tone="mutedInk" aria-live="polite">
        {t('picker.chooseSymbol', {number: faceIndex + 1})}
      </AppText>
      <View style={styles.symbols}>
        {SYMBOL_CHOICES.map(symbol => (
          <PressArea
            key={symbol}
            testID={`symbol-${symbol}`}
            label={t(`symbols.${symbol}`)}
            onPress={() => setSymbol(symbol)}
            style={styles.symbol}>
            <Picture name={symbol} size={26} color={colors.ink} />
          </PressArea>
        ))}
      </View>
    </>
  );
};

export default FacesEditor;
