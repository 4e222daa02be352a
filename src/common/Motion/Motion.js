import {useState} from 'react';
import {View} from 'react-native';
import {useIsMotionEnabled} from 'common/contexts';
import {deferModule} from 'common/deferComponent';

// Reanimated is the largest library that the first screen can do without.
const animation = deferModule(() => import('./AnimatedView'));

/** Plays the motion `name` once, on mount and each time `name` changes. It is a plain View until then. */
const Motion = ({name, ...viewProps}) => {
  const motionName = useIsMotionEnabled() && name;
  const [hasPlayed, setHasPlayed] = useState(false);
  const AnimatedView = animation.getModule()?.default;
  if (motionName && AnimatedView && !hasPlayed) {
    setHasPlayed(true);
  }
  return hasPlayed ? (
    <AnimatedView {...viewProps} motionName={motionName} />
  ) : (
    <View {...viewProps} />
  );
};

export default Motion;
