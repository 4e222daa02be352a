import {StyleSheet, View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import PanelSurface from 'common/Panel/PanelSurface';
import {getPanelColors} from 'theme/panelColors';
import {useTheme} from 'theme/ThemeContext';

/** Without `color` the banner is neutral. */
const Banner = ({icon, color, title, detail, testID}) => {
  const theme = useTheme();
  const colors = getPanelColors(theme, color ?? theme.colors.idlePanel);
  const ink = {color: colors.ink};
  return (
    <View testID={testID} style={[styles.banner, icon && styles.tallBanner]}>
      <PanelSurface colors={colors} />
      {icon && <Icon name={icon} size={44} color={colors.numberInk} />}
      <AppText
        variant={icon ? 'title' : 'heading'}
        isCentered
        maxFontSizeMultiplier={1.3}
        style={[styles.text, ink]}>
        {title}
      </AppText>
      {detail ? (
        <AppText
          isCentered
          maxFontSizeMultiplier={1.3}
          style={[styles.text, ink]}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {padding: 10, alignItems: 'center'},
  tallBanner: {paddingVertical: 22},
  text: {alignSelf: 'stretch'},
});

export default Banner;
