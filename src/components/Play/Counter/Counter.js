import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useStore} from 'react-redux';
import useGame from 'hooks/useGame';
import {getCounterLabel} from 'localization/gameText';
import {changeCounter, stepCounter} from 'store/actions';
import {selectGame} from 'store/selectors';
import {useTheme} from 'theme/ThemeContext';
import {usePanel} from '../Panel/PanelContext';
import {usePlay} from '../PlayContext';
import {CounterEntrySheet} from '../Sheets';
import Bubble from './Bubble';
import {listAccessibilityActions} from './counterActions';
import CounterControl from './CounterControl';
import {
  containsPoint,
  isOnDigits,
  listScaleButtons,
  measureValue,
} from './counterGeometry';
import CounterHints from './CounterHints';
import CounterValue from './CounterValue';
import ScaleMenu from './ScaleMenu';
import useStyles from './styles';
import useCounterGesture from './useCounterGesture';

/**
 * `isWell` draws the counter in a labelled well. `topInset` is the height of a
 * header that overlays it. Only children subscribe to the value.
 */
const Counter = ({counter, width, height, isWell, topInset = 0}) => {
  const {t} = useTranslation();
  const {numberFont} = useTheme();
  const styles = useStyles();
  const {dispatch, getState} = useStore();
  const {openSheet} = usePlay();
  const {seat, name, colors, rotation} = usePanel();
  const canScale = useGame(game => game.options.doubling);
  const [scaleButtons, setScaleButtons] = useState(null);
  const {key} = counter;
  const size = {width, height, isWell};
  const label = getCounterLabel(t, counter);
  const testID = `counter-${seat}-${key}`;

  const stepValue = (kind, stepCount) =>
    dispatch(stepCounter({seat, key, kind, stepCount}));
  const scaleValue = kind => {
    setScaleButtons(null);
    if (canScale) {
      dispatch(changeCounter({seat, key, kind}));
    }
  };
  const actions = {
    increment: () => stepValue('tap', 1),
    decrement: () => stepValue('tap', -1),
    swipeUp: () => stepValue('swipe', 1),
    swipeDown: () => stepValue('swipe', -1),
    double: () => scaleValue('double'),
    halve: () => scaleValue('halve'),
    activate: () =>
      openSheet(CounterEntrySheet, {seat, counterKey: key, rotation}),
  };

  const handleTap = point => {
    const value = selectGame(getState()).players[seat].counters[key];
    if (scaleButtons) {
      setScaleButtons(null);
    } else if (isOnDigits(point, measureValue(numberFont, value, size), size)) {
      actions.activate();
    } else {
      stepValue('tap', point.y < height / 2 ? 1 : -1);
    }
  };
  const handleSlideEnd = point => {
    const button = scaleButtons?.find(({frame}) => containsPoint(frame, point));
    if (button) {
      scaleValue(button.kind);
    }
  };
  const intentHandlers = {
    tap: handleTap,
    swipe: ({stepCount}) => stepValue('swipe', stepCount),
    doubleChord: actions.double,
    longPress: ({y}) => setScaleButtons(listScaleButtons(size, y)),
    slideEnd: handleSlideEnd,
  };
  const gesture = useCounterGesture({
    testID,
    hasMenu: canScale,
    onIntent: intent => intentHandlers[intent.type](intent),
  });

  return (
    <View
      style={[
        {width, height},
        isWell && [styles.well, {backgroundColor: colors.well}],
      ]}>
      <CounterHints
        size={size}
        label={isWell ? label : null}
        topInset={topInset}
      />
      <GestureDetector gesture={gesture}>
        <CounterControl
          testID={testID}
          counter={counter}
          label={t('play.playerControl', {name, control: label})}
          extraActions={listAccessibilityActions(t, counter, canScale)}
          onAction={actionName => actions[actionName]()}>
          <CounterValue counterKey={key} size={size} />
        </CounterControl>
      </GestureDetector>
      <Bubble counterKey={key} size={size} />
      {scaleButtons && (
        <ScaleMenu
          buttons={scaleButtons}
          onScale={scaleValue}
          onDismiss={() => setScaleButtons(null)}
        />
      )}
    </View>
  );
};

export default memo(Counter);
