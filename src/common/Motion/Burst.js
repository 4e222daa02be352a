import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {weakMapMemoize} from 'reselect';
import layout from 'common/layout';
import {BURST_DURATION_MS, PARTICLE_SHAPES} from 'theme/motions';
import {createAnimationStyle} from './motionStyles';

const PARTICLE_COUNT = 7;
const BASE_RADIUS = 100;

// In degrees, clockwise from the right.
const ARCS = {up: [215, 325], down: [40, 140], outward: [15, 324]};

const listParticleAnimations = weakMapMemoize(direction => {
  const [startAngle, endAngle] = ARCS[direction];
  return Array.from({length: PARTICLE_COUNT}, (_, index) => {
    const angle =
      startAngle + ((endAngle - startAngle) * index) / (PARTICLE_COUNT - 1);
    const distance = BASE_RADIUS * (index % 2 === 0 ? 1 : 0.8);
    const x = Math.cos((angle * Math.PI) / 180) * distance;
    const y = Math.sin((angle * Math.PI) / 180) * distance;
    const rotate = angle + 90;
    return createAnimationStyle(
      [
        {x: x * 0.4, y: y * 0.4, rotate},
        {x: x * 0.85, y: y * 0.85, rotate},
        {x, y, rotate: rotate + 40, opacity: 0},
      ],
      BURST_DURATION_MS,
    );
  });
});

/** Particles that leave the centre of the parent once. */
const Burst = ({shape, direction, colors, radius}) => (
  <View
    style={[
      layout.overlay,
      layout.center,
      {transform: [{scale: radius / BASE_RADIUS}]},
    ]}>
    {listParticleAnimations(direction).map((animation, index) => {
      const shapeStyle = PARTICLE_SHAPES[shape];
      const colorProperty = shapeStyle.borderWidth
        ? 'borderColor'
        : 'backgroundColor';
      return (
        <Animated.View
          key={index}
          style={[
            styles.particle,
            shapeStyle,
            {[colorProperty]: colors[index % colors.length]},
            animation,
          ]}
        />
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  particle: {position: 'absolute', opacity: 0},
});

export default Burst;
