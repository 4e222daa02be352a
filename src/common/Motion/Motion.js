import Animated from 'react-native-reanimated';
import {useIsMotionEnabled} from 'common/contexts';
import {getMotionStyle} from './motionStyles';

/** Plays the motion `name` once, on mount and each time `name` changes. */
const Motion = ({name, style, ...viewProps}) => {
  const isMotionEnabled = useIsMotionEnabled();
  return (
    <Animated.View
      {...viewProps}
      style={[style, isMotionEnabled && name && getMotionStyle(name)]}
    />
  );
};

export default Motion;
