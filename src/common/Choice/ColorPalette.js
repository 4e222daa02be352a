import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import ColorDot from 'common/ColorDot/ColorDot';
import Icon from 'common/Icon/Icon';
import PressArea from 'common/PressArea/PressArea';
import {pickInk} from 'theme/colorMath';
import {PLAYER_COLORS_BY_NAME} from 'theme/playerColors';
import useStyles from './styles';

const ColorPalette = ({label, value, onChange}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.palette}>
      {Object.entries(PLAYER_COLORS_BY_NAME).map(([name, color]) => (
        <PressArea
          key={name}
          testID={`color-${name}`}
          role="radio"
          label={t(`colors.${name}`)}
          isChecked={color === value}
          onPress={() => onChange(color)}
          style={styles.swatch}>
          <ColorDot color={color} size={34}>
            {color === value && (
              <Icon name="check" size={20} color={pickInk(color)} />
            )}
          </ColorDot>
        </PressArea>
      ))}
    </View>
  );
};

export default ColorPalette;
