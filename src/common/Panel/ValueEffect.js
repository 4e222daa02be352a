import {useImperativeHandle, useEffect, useState} from 'react';
import {useIsMotionEnabled} from 'common/contexts';
import Burst, {BURST_DURATION_MS} from 'common/Motion/Burst';
import Motion from 'common/Motion/Motion';
import {MOTION_DURATION_MS} from 'common/Motion/motionStyles';
import {useTheme} from 'theme/ThemeContext';

const CLAMP_EFFECT = {motion: 'shake'};

/**
 * Wraps a number. ref.playEffect takes 'gain', 'loss' or 'clamp'. An effect
 * that is playing is not restarted, so fast taps add no animation work.
 */
const ValueEffect = ({ref, color, radius, testID, children}) => {
  const {effects} = useTheme();
  const isMotionEnabled = useIsMotionEnabled();
  const [name, setName] = useState(null);
  const effect = name === 'clamp' ? CLAMP_EFFECT : effects[name];

  useImperativeHandle(ref, () => ({
    playEffect: nextName =>
      isMotionEnabled && nextName !== name && setName(nextName),
  }));

  useEffect(() => {
    const durationMs = effect?.burst ? BURST_DURATION_MS : MOTION_DURATION_MS;
    const timeout = effect && setTimeout(() => setName(null), durationMs);
    return () => clearTimeout(timeout);
  }, [effect]);

  return (
    <>
      {effect?.burst && (
        <Burst key={name} colors={[color]} radius={radius} {...effect.burst} />
      )}
      <Motion testID={testID} name={effect?.motion}>
        {children}
      </Motion>
    </>
  );
};

export default ValueEffect;
