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

const CORNER_HINTS_MIN_WIDTH = 90;
const CORNER_HINTS = {
  size: 18,
  plus: {top: 5, right: 5},
  minus: {bottom: 5, right: 5},
};

/** Centres each hint in its half, below any label or header. Returns null if there is no room. */
const positionHints = (halfSpace, reservedTop) => {
  const size = Math.min(HINT_MAX_SIZE, halfSpace - reservedTop);
  const offset = (halfSpace - size) * 0.58;
  return size < HINT_MIN_SIZE
    ? null
    : {
        size,
        plus: {top: Math.max(reservedTop - 1, offset)},
        minus: {bottom: offset},
      };
};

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
  const hints =
    positionHints(halfSpace, reservedTop) ??
    (label && size.width >= CORNER_HINTS_MIN_WIDTH && CORNER_HINTS);
  return (
    <View aria-hidden style={[layout.overlay, styles.hints]}>
      {label && (
        <View style={[styles.label, {height: labelHeight}]}>
          <PanelText size={labelSize} style={styles.labelText}>
            {label}
          </PanelText>
        </View>
      )}
      {hints && (
        <>
          <PanelIcon
            name="plus"
            size={hints.size}
            style={[styles.hint, hints.plus]}
          />
          <PanelIcon
            name="minus"
            size={hints.size}
            style={[styles.hint, hints.minus]}
          />
        </>
      )}
    </View>
  );
};

export default CounterHints;
