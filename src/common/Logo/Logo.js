import {Image} from 'react-native';
import logo from 'assets/logo.png';

// A bitmap of the mark, so that the first screen does not need react-native-svg.
const Logo = ({size}) => (
  <Image aria-hidden source={logo} style={{width: size, height: size}} />
);

export default Logo;
