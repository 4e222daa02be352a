import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useDispatch} from 'react-redux';
import useTouchGesture from 'common/useTouchGesture';
import useGame from 'hooks/useGame';
import {pressClock} from 'store/actions';
import {usePanel} from '../Panel/PanelContext';
import PanelHeader from '../Panel/PanelHeader';
import {getPanelMetrics} from '../Panel/panelMetrics';
import PanelText, {PanelIcon} from '../Panel/PanelText';
import ClockDigits from './ClockDigits';
import useStyles from './styles';

const HINTS = {
  ready: {textKey: 'clocks.tapToStart'},
  running: {textKey: 'clocks.tapToMove'},
  paused: {textKey: 'clocks.paused', icon: 'pause'},
  flagged: {textKey: 'clocks.flagged', icon: 'flag-variant'},
};

const ClockFace = ({frame, phase}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const {seat} = usePanel();
  const moveCount = useGame(game => game.players[seat].clock.moveCount);
  const activeSeat = useGame(game => game.activePlayerIndex);
  const metrics = getPanelMetrics(frame);
  const hint = HINTS[phase];
  const testID = `clock-side-${seat}`;
  const pressSide = () => dispatch(pressClock({seat}));
  const gesture = useTouchGesture(
    testID,
    touch => touch.type === 'down' && pressSide(),
  );

  // Players share one keyboard, so a key ends the move of whoever is to move.
  const handleKeyDown = event => {
    const {key, repeat} = event.nativeEvent;
    if ((key === 'Enter' || key === ' ') && !repeat) {
      event.preventDefault();
      dispatch(pressClock({seat: activeSeat}));
    }
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={testID}
        accessible
        role="button"
        tabIndex={0}
        accessibilityActions={[{name: 'activate'}]}
        onAccessibilityAction={pressSide}
        onKeyDown={handleKeyDown}
        style={styles.face}>
        <PanelHeader metrics={metrics} isOverlay>
          <PanelText testID={`moves-${seat}`} size={metrics.textSize - 3}>
            {t('clocks.moveCount', {count: moveCount})}
          </PanelText>
        </PanelHeader>
        <ClockDigits width={frame.width * 0.84} height={frame.height * 0.34} />
        {hint && (
          <View style={[styles.hint, {top: frame.height * 0.75}]}>
            {hint.icon && (
              <PanelIcon name={hint.icon} size={metrics.textSize + 4} />
            )}
            <PanelText size={metrics.textSize - 1} isRegular={!hint.icon}>
              {t(hint.textKey)}
            </PanelText>
          </View>
        )}
      </View>
    </GestureDetector>
  );
};

export default ClockFace;
