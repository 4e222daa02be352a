import {useCallback, useLayoutEffect, useMemo, useRef} from 'react';
import {Platform} from 'react-native';
import {
  GestureStateManager,
  PointerType,
  useManualGesture,
} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';

const forwardTouches = (listener, type, event) => {
  'worklet';
  // On the web, Enter and Space also arrive as touches. Key handlers deal with them.
  if (event.pointerType !== PointerType.KEY) {
    for (const {id, x, y} of event.changedTouches) {
      scheduleOnRN(listener, {type, id, x, y, timestamp: performance.now()});
    }
  }
};

/**
 * Calls `onTouch` with {type, id, x, y, timestamp} for each finger, in the
 * view's own coordinates. On phones the callbacks run on the UI thread: ending
 * the gesture from the JavaScript thread could cancel the next finger.
 */
const useTouchGesture = (testID, onTouch) => {
  const latestHandler = useRef(onTouch);
  useLayoutEffect(() => {
    latestHandler.current = onTouch;
  });
  const listener = useCallback(touch => latestHandler.current(touch), []);

  const config = useMemo(
    () => ({
      testID,
      // The web has no UI thread.
      disableReanimated: Platform.OS === 'web' ? true : undefined,
      onTouchesDown: event => {
        'worklet';
        forwardTouches(listener, 'down', event);
      },
      onTouchesMove: event => {
        'worklet';
        forwardTouches(listener, 'move', event);
      },
      onTouchesUp: event => {
        'worklet';
        forwardTouches(listener, 'up', event);
        if (event.numberOfTouches === 0) {
          GestureStateManager.fail(event.handlerTag);
        }
      },
      onTouchesCancel: event => {
        'worklet';
        forwardTouches(listener, 'cancel', event);
      },
    }),
    [listener, testID],
  );
  return useManualGesture(config);
};

export default useTouchGesture;
