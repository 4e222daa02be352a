import {Platform, View} from 'react-native';

const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/**
 * A value that keyboards and screen readers can step. `onAction` receives
 * 'increment', 'decrement' or a name from `extraActions` or `actionsByKey`.
 */
const Adjustable = ({
  label,
  value,
  min,
  max,
  actionsByKey,
  extraActions = [],
  onAction,
  ...viewProps
}) => {
  // ARIA requires a range. Given one, VoiceOver and TalkBack would speak a percentage.
  const rangeProps = Platform.OS === 'web' && {
    'aria-valuenow': value,
    'aria-valuemin': min,
    'aria-valuemax': max,
  };

  const handleKeyDown = event => {
    const {key, ctrlKey, metaKey, altKey} = event.nativeEvent;
    if (actionsByKey[key] && !ctrlKey && !metaKey && !altKey) {
      event.preventDefault();
      onAction(actionsByKey[key]);
    }
  };

  return (
    <View
      {...viewProps}
      {...rangeProps}
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={[...STEP_ACTIONS, ...extraActions]}
      aria-label={label}
      aria-valuetext={String(value)}
      tabIndex={0}
      onKeyDown={handleKeyDown}
      onAccessibilityAction={event => onAction(event.nativeEvent.actionName)}
    />
  );
};

export default Adjustable;
