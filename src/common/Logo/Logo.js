import {View} from 'react-native';
import Mark from 'assets/svg/mark.svg';

const Logo = ({size}) => (
  <View aria-hidden>
    <Mark width={size} height={size} />
  </View>
);

export default Logo;
