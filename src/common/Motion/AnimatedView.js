import Animated from 'react-native-reanimated';
import {getMotionStyle} from './motionStyles';

const AnimatedView = ({motionName, style, ...viewProps}) => (
  <Animated.View
    {...viewProps}
    style={[style, motionName && getMotionStyle(motionName)]}
  />
);

export default AnimatedView;
