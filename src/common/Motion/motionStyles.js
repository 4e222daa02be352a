import {css} from 'react-native-reanimated';
import {weakMapMemoize} from 'reselect';
import {MOTIONS, MOTION_DURATION_MS} from 'theme/motions';

const createPoseStyle = ({
  x = 0,
  y = 0,
  rotate = 0,
  scale = 1,
  scaleX = scale,
  scaleY = scale,
  opacity = 1,
}) => ({
  opacity,
  transform: [
    {translateX: x},
    {translateY: y},
    {rotate: `${rotate}deg`},
    {scaleX},
    {scaleY},
  ],
});

/** A Reanimated CSS animation through evenly spaced `poses`. */
export const createAnimationStyle = (poses, durationMs) => ({
  animationName: css.keyframes(
    Object.fromEntries(
      poses.map((pose, index) => [
        `${Math.round((100 * index) / (poses.length - 1))}%`,
        createPoseStyle(pose),
      ]),
    ),
  ),
  animationDuration: durationMs,
  animationTimingFunction: 'ease-out',
});

export const getMotionStyle = weakMapMemoize(motionName =>
  createAnimationStyle([{}, ...MOTIONS[motionName], {}], MOTION_DURATION_MS),
);
