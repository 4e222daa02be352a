import {useContext} from 'react';
import {Platform, Pressable, StyleSheet} from 'react-native';
import {Touchable} from 'react-native-gesture-handler';
import {MultiTouchContext} from 'common/contexts';

export const LONG_PRESS_MS = 450;
const PRESSED_OPACITY = 0.6;
const DISABLED_OPACITY = 0.4;

// Gesture Handler's native button does not translate aria-* props as View does.
const buildAccessibilityProps = (role, label, state) =>
  Platform.OS === 'web'
    ? {
        role,
        'aria-label': label,
        'aria-checked': state.checked,
        'aria-selected': state.selected,
        'aria-expanded': state.expanded,
        'aria-disabled': state.disabled,
      }
    : {
        accessible: true,
        accessibilityRole: role,
        accessibilityLabel: label,
        accessibilityState: state,
      };

const PressArea = ({
  role = 'button',
  label,
  isChecked,
  isSelected,
  isExpanded,
  isDisabled = false,
  onPress,
  style,
  ...viewProps
}) => {
  const isMultiTouch = useContext(MultiTouchContext);
  const state = {
    checked: isChecked,
    selected: isSelected,
    expanded: isExpanded,
    disabled: isDisabled,
  };
  const sharedProps = {
    ...viewProps,
    ...buildAccessibilityProps(role, label, state),
    disabled: isDisabled,
    delayLongPress: LONG_PRESS_MS,
    onPress: () => onPress(),
  };

  // React Native's Pressable drops a press while another finger is down.
  if (isMultiTouch) {
    return (
      <Touchable
        {...sharedProps}
        tabIndex={isDisabled ? -1 : 0}
        activeOpacity={PRESSED_OPACITY}
        defaultOpacity={isDisabled ? DISABLED_OPACITY : 1}
        animationDuration={0}
        style={[styles.pointer, style]}
      />
    );
  }

  // react-native-web activates only buttons with the space bar.
  const handleKeyDown = event => {
    viewProps.onKeyDown?.(event);
    if (event.nativeEvent.key === ' ' && role !== 'button' && !isDisabled) {
      event.preventDefault();
      onPress();
    }
  };

  return (
    <Pressable
      {...sharedProps}
      onKeyDown={handleKeyDown}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  pointer: {cursor: 'pointer'},
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: DISABLED_OPACITY},
});

export default PressArea;
