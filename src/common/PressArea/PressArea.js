import {useContext} from 'react';
import {Pressable} from 'react-native';
import {PressableContext} from 'common/contexts';
import {LONG_PRESS_MS} from 'theme/metrics';
import styles from './styles';

const PressArea = ({
  role = 'button',
  label,
  isChecked,
  isSelected,
  isExpanded,
  isDisabled = false,
  onPress,
  onKeyDown,
  style,
  ...viewProps
}) => {
  const Surface = useContext(PressableContext);

  // Pressable handles Enter itself, but Space only on buttons.
  const handleKeyDown = event => {
    const {key, repeat} = event.nativeEvent;
    const isUnhandledActivation =
      Surface === Pressable
        ? key === ' ' && role !== 'button'
        : key === ' ' || key === 'Enter';
    onKeyDown?.(event);
    if (isUnhandledActivation && !isDisabled && !repeat) {
      event.preventDefault();
      onPress();
    }
  };

  return (
    <Surface
      {...viewProps}
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      aria-selected={isSelected}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => onPress()}
      onKeyDown={handleKeyDown}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
};

export default PressArea;
