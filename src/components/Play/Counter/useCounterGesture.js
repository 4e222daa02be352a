import {useRef} from 'react';
import useTouchGesture from 'common/useTouchGesture';
import {LONG_PRESS_MS} from 'theme/metrics';
import {INITIAL_TOUCH_STATE, reduceTouch} from './touchMachine';

// The stock recognisers cannot do this: a two-finger double-tap also fires taps, and Pan drops its first step.
const useCounterGesture = ({testID, hasMenu, onIntent}) => {
  const touchState = useRef(INITIAL_TOUCH_STATE);
  const timeoutsById = useRef({});

  const handleEvent = event => {
    const {state, intent} = reduceTouch(touchState.current, event);
    touchState.current = state;
    if (event.type !== 'move') {
      clearTimeout(timeoutsById.current[event.id]);
    }
    // Without a long-press menu, a slow tap is still a tap.
    if (event.type === 'down' && hasMenu) {
      timeoutsById.current[event.id] = setTimeout(
        () => handleEvent({type: 'timeout', id: event.id}),
        LONG_PRESS_MS,
      );
    }
    if (intent) {
      onIntent(intent);
    }
  };

  return useTouchGesture(testID, handleEvent);
};

export default useCounterGesture;
