import {startTransition, useImperativeHandle, useRef, useState} from 'react';
import {View} from 'react-native';
import {useIsMotionEnabled} from 'common/contexts';
import {deferComponent} from 'common/deferComponent';
import layout from 'common/layout';
import Motion from 'common/Motion/Motion';
import {BURST_DURATION_MS, MOTION_DURATION_MS} from 'theme/motions';
import {useTheme} from 'theme/ThemeContext';

const Burst = deferComponent(() => import('common/Motion/Burst'));

const CLAMP_EFFECT = {motion: 'shake'};

/**
 * Wraps a number. ref.playEffect takes 'gain', 'loss' or 'clamp'. In a run of
 * fast taps the effect plays once, so that the number stays readable.
 */
const ValueEffect = ({ref, color, radius, testID, children}) => {
  const {effects} = useTheme();
  const isMotionEnabled = useIsMotionEnabled();
  const [name, setName] = useState(null);
  const resetTimeout = useRef(null);
  const getEffect = effectName =>
    effectName === 'clamp' ? CLAMP_EFFECT : effects[effectName];
  const effect = getEffect(name);

  const playEffect = nextName => {
    if (isMotionEnabled) {
      // A transition, so that the new number is painted before the effect is set up.
      if (nextName !== name) {
        startTransition(() => setName(nextName));
      }
      clearTimeout(resetTimeout.current);
      resetTimeout.current = setTimeout(
        () => setName(null),
        getEffect(nextName).burst ? BURST_DURATION_MS : MOTION_DURATION_MS,
      );
    }
  };
  useImperativeHandle(ref, () => ({playEffect}));

  return (
    <>
      {effect?.burst && (
        <Burst key={name} colors={[color]} radius={radius} {...effect.burst} />
      )}
      <View testID={testID}>
        <Motion name={effect?.motion} style={layout.inert}>
          {children}
        </Motion>
      </View>
    </>
  );
};

export default ValueEffect;
