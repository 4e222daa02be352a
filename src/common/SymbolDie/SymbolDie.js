import {Text, View} from 'react-native';
import Picture from 'common/Picture/Picture';
import {FONTS} from 'theme/metrics';
import {createThemedStyles, useTheme} from 'theme/ThemeContext';

/** A die face with its number and symbol. It stretches to its parent's width. */
const SymbolDie = ({face, symbol, size, isHeld}) => {
  const {colors} = useTheme();
  const styles = useStyles();
  const color = isHeld ? colors.card : colors.ink;
  return (
    <View style={[styles.die, isHeld && styles.heldDie, {height: size}]}>
      <Picture name={symbol} size={size * 0.52} color={color} />
      <Text
        allowFontScaling={false}
        style={[styles.number, {color, fontSize: Math.max(10, size * 0.2)}]}>
        {face}
      </Text>
      {isHeld && (
        <View style={styles.lock}>
          <Picture name="lock" size={size * 0.22} color={color} />
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({colors, radius, panel}) => ({
  die: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Math.min(radius.control, 12),
    borderWidth: 1,
    borderColor: panel.base ? colors.track : colors.line,
    backgroundColor: colors.card,
  },
  heldDie: {
    borderColor: panel.base ? colors.track : colors.ink,
    backgroundColor: colors.ink,
  },
  number: {
    position: 'absolute',
    top: 1,
    left: 5,
    fontFamily: FONTS.semibold,
    includeFontPadding: false,
  },
  lock: {position: 'absolute', right: 3, bottom: 3},
}));

export default SymbolDie;
