import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import PressArea from 'common/PressArea/PressArea';
import {createThemedStyles} from 'theme/ThemeContext';

export const DELETE_KEY = 'delete';

const KEYS = [
  '7',
  '8',
  '9',
  DELETE_KEY,
  '4',
  '5',
  '6',
  '−',
  '1',
  '2',
  '3',
  '+',
  '0',
  '00',
];
const KEY_NAMES = {[DELETE_KEY]: 'delete', '−': 'minus', '+': 'plus'};

const Key = memo(({value, height, onKeyPress}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const name = KEY_NAMES[value];
  return (
    <View style={styles.cell}>
      <PressArea
        testID={`key-${name ?? value}`}
        label={name && t(`keypad.${name}`)}
        onPress={() => onKeyPress(value)}
        style={[styles.key, {height}]}>
        {value === DELETE_KEY ? (
          <Icon name="backspace-outline" />
        ) : (
          <AppText variant="figure" maxFontSizeMultiplier={1.4}>
            {value}
          </AppText>
        )}
      </PressArea>
    </View>
  );
});

/** `children` fill the last two cells. */
const Keypad = ({keyHeight, onKeyPress, children}) => {
  const styles = useStyles();
  return (
    <View style={styles.keypad}>
      {KEYS.map(value => (
        <Key
          key={value}
          value={value}
          height={keyHeight}
          onKeyPress={onKeyPress}
        />
      ))}
      <View style={[styles.cell, styles.wideCell]}>{children}</View>
    </View>
  );
};

const useStyles = createThemedStyles(({colors, radius}) => ({
  keypad: {margin: -4, flexDirection: 'row', flexWrap: 'wrap'},
  cell: {width: '25%', padding: 4},
  wideCell: {width: '50%'},
  key: {
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.well,
  },
}));

export default Keypad;
