import {View} from 'react-native';
import layout from 'common/layout';
import {clampValue} from 'rules/limits';
import {useTheme} from 'theme/ThemeContext';
import PanelText, {PanelIcon} from '../Panel/PanelText';
import {measureValue} from './counterGeometry';
import useStyles from './styles';

const HINT_MIN_SIZE = 11;
const HINT_MAX_SIZE = 26;

/** The label and, where they fit, the + and − of the two halves. */
const CounterHints = ({size, label, topInset}) => {
  const {numberFont} = useTheme();
  const styles = useStyles();
  const halfSpace =
    (size.height - measureValue(numberFont, 0, size).height) / 2;
  const labelSize = clampValue(
    Math.min(size.width / 6.2, halfSpace * 0.6),
    9,
    15,
  );
  const labelHeight = Math.min(labelSize * 2.1, halfSpace);
  const reservedTop = label ? labelHeight : topInset;
  const hintSize = Math.min(HINT_MAX_SIZE, halfSpace - reservedTop);
  // Centred in its half, unless the label or header pushes it inwards.
  const offset = Math.max(reservedTop - 3, (halfSpace - hintSize) * 0.58);
  return (
    <View aria-hidden style={[layout.overlay, styles.hints]}>
      {label && (
        <View style={[styles.label, {height: labelHeight}]}>
          <PanelText size={labelSize} style={styles.labelText}>
            {label}
          </PanelText>
        </View>
      )}
      {hintSize >= HINT_MIN_SIZE && (
        <>
          <PanelIcon
            name="plus"
            size={hintSize}
            style={[styles.hint, {top: offset}]}
          />
          <PanelIcon
            name="minus"
            size={hintSize}
            style={[styles.hint, {bottom: offset}]}
          />
        </>
      )}
    </View>
  );
};

export default CounterHints;
