import {useRef, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import useTouchGesture from 'common/useTouchGesture';
import styles from './styles';

const CANCEL_DISTANCE_PX = 32;

/**
 * Pressable's interface on Gesture Handler. React Native's own drops a press
 * while another finger is down, and on the web Gesture Handler's own never
 * fires for a role other than "button".
 */
const MultiTouchPressable = ({
  disabled,
  delayLongPress,
  onPress,
  onLongPress,
  accessibilityActions = [],
  onAccessibilityAction,
  style,
  ...viewProps
}) => {
  const [pressed, setPressed] = useState(false);
  const press = useRef(null);

  const endPress = callback => {
    clearTimeout(press.current.timeout);
    press.current = null;
    setPressed(false);
    callback?.();
  };

  const gesture = useTouchGesture(viewProps.testID, ({type, id, x, y}) => {
    if (type === 'down' && !press.current && !disabled) {
      press.current = {
        id,
        x,
        y,
        timeout:
          onLongPress &&
          setTimeout(() => endPress(onLongPress), delayLongPress),
      };
      setPressed(true);
    } else if (id === press.current?.id) {
      const isCancelled =
        type === 'cancel' ||
        Math.hypot(x - press.current.x, y - press.current.y) >
          CANCEL_DISTANCE_PX;
      if (isCancelled || type === 'up') {
        endPress(isCancelled ? null : onPress);
      }
    }
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...viewProps}
        accessible
        aria-disabled={disabled}
        tabIndex={disabled ? -1 : 0}
        accessibilityActions={
          disabled ? [] : [{name: 'activate'}, ...accessibilityActions]
        }
        onAccessibilityAction={event =>
          event.nativeEvent.actionName === 'activate'
            ? onPress()
            : onAccessibilityAction(event)
        }
        style={[!disabled && styles.pointer, style({pressed})]}
      />
    </GestureDetector>
  );
};

export default MultiTouchPressable;
