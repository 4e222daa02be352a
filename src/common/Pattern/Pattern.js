import {deferComponent} from 'common/deferComponent';

// The default theme has no pattern, so it starts without react-native-svg.
export default deferComponent(() => import('./SvgPattern'));
