import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from 'common/AppText/AppText';
import layout from 'common/layout';
import SamplePanel from 'common/Panel/SamplePanel';
import PressArea from 'common/PressArea/PressArea';
import {useContentWidth} from 'common/Screen/Screen';
import ScreenGround from 'common/Screen/ScreenGround';
import {updateSettings} from 'store/actions';
import {PLAYER_COLORS} from 'theme/playerColors';
import {ThemeContext, useTheme} from 'theme/ThemeContext';
import {THEMES} from 'theme/themes';
import useStyles from '../styles';
import ThemePreview from './ThemePreview';

const SWATCH_MIN_WIDTH = 88;
// Each divides the twelve themes into full rows.
const COLUMN_COUNTS = [6, 4, 3];

const SwatchPicture = memo(({theme, color, width}) => (
  <ThemeContext value={theme}>
    <ScreenGround aria-hidden style={layout.center}>
      <SamplePanel color={color} value={42} width={width * 0.62} height={46} />
    </ScreenGround>
  </ThemeContext>
));

const ThemePicker = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const currentTheme = useTheme();
  const styles = useStyles();
  const width = useContentWidth();
  const swatchWidth = Math.floor(
    width /
      (COLUMN_COUNTS.find(count => width / count >= SWATCH_MIN_WIDTH) ?? 2),
  );
  return (
    <>
      <ThemePreview width={width} />
      <View
        role="radiogroup"
        aria-label={t('settings.theme')}
        style={styles.swatches}>
        {THEMES.map((theme, index) => (
          <PressArea
            key={theme.id}
            testID="theme-option"
            role="radio"
            isChecked={theme === currentTheme}
            onPress={() => dispatch(updateSettings({themeId: theme.id}))}
            style={[styles.swatch, {width: swatchWidth}]}>
            <View
              style={[
                styles.swatchFrame,
                theme === currentTheme && styles.checkedSwatchFrame,
              ]}>
              <SwatchPicture
                theme={theme}
                color={PLAYER_COLORS[index % 7]}
                width={swatchWidth}
              />
            </View>
            <AppText
              variant={theme === currentTheme ? 'label' : 'caption'}
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}>
              {t(`themes.${theme.id}`)}
            </AppText>
          </PressArea>
        ))}
      </View>
    </>
  );
};

export default memo(ThemePicker);
