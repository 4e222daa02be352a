import {useDeferredValue} from 'react';
import Motion from 'common/Motion/Motion';
import useGame from 'hooks/useGame';
import {formatDelta} from 'localization/formatting';
import {clampValue} from 'rules/limits';
import {selectPendingDelta} from 'store/selectors';
import {useTheme} from 'theme/ThemeContext';
import {usePanel} from '../Panel/PanelContext';
import PanelText from '../Panel/PanelText';
import {measureValue} from './counterGeometry';
import useStyles from './styles';

const BubbleText = ({counterKey, size}) => {
  const {seat} = usePanel();
  const styles = useStyles();
  const delta = useGame(game => selectPendingDelta(game, seat, counterKey));
  return (
    <PanelText size={size} isInverted style={styles.boldText}>
      {formatDelta(delta)}
    </PanelText>
  );
};

/** The pending change, above the digits so that it never covers them. */
const Bubble = ({counterKey, size}) => {
  const {numberFont} = useTheme();
  const {seat, colors} = usePanel();
  const styles = useStyles();
  const isOpen = useGame(
    game => selectPendingDelta(game, seat, counterKey) !== 0,
  );
  // Deferred, so that mounting the bubble does not hold back the new number.
  const isMounted = useDeferredValue(isOpen);
  if (!isOpen || !isMounted) {
    return null;
  }
  const digitsTop =
    (size.height - measureValue(numberFont, 0, size).height) / 2;
  const height = clampValue(
    Math.min(digitsTop * 0.5, size.width * 0.22),
    20,
    44,
  );
  const frame = {
    height,
    top: digitsTop - height - clampValue(digitsTop * 0.1, 2, 20),
    right: Math.max(size.width * 0.05, size.width / 2 - 130),
    paddingHorizontal: height * 0.32,
  };
  return (
    <Motion
      testID={`bubble-${seat}-${counterKey}`}
      aria-hidden
      name="pop"
      style={[styles.bubble, frame, {backgroundColor: colors.ink}]}>
      <BubbleText counterKey={counterKey} size={height * 0.58} />
    </Motion>
  );
};

export default Bubble;
