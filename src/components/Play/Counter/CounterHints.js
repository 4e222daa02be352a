import {View} from 'react-native';
import layout from 'common/layout';
import {clampValue} from 'rules/limits';
import {useTheme} from 'theme/ThemeContext';
import PanelText, {PanelIcon} from '../Panel/PanelText';
import {measureValue} from './counterGeometry';
import useStyles from './styles';

const HINT_MIN_SIZE = 14;
const HINT_MAX_SIZE = 26;
// The empty margin of the icon and of the text above it, by which the two may overlap.
const GLYPH_MARGIN = 7;

/** The label and, where they fit, the + and − of the two halves. */
const CounterHints = ({size, label, topInset}) => {
  const {numberFont} = useTheme();
  const styles = useStyles();
  const halfSpace =
    (size.height - measureValue(numberFont, 0, size).height) / 2;
  const labelSize = clampValue(
    Math.min(size.width / ((label?.length ?? 1) * 0.72), halfSpace * 0.4),
    8,
    15,
  );
  const labelHeight = Math.min(labelSize * 2.1, halfSpace);
  const reservedTop = Math.max(
    0,
    (label ? labelHeight : topInset) - GLYPH_MARGIN,
  );
  const hintSize = Math.min(HINT_MAX_SIZE, halfSpace - reservedTop);
  // Centred in its half, unless the label or header pushes it inwards.
  const offset = (halfSpace - hintSize) * 0.58;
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
            style={[styles.hint, {top: Math.max(reservedTop - 1, offset)}]}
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
