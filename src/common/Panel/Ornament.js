import {View} from 'react-native';
import layout from 'common/layout';
import {addAlpha} from 'theme/colorMath';
import styles from './styles';

const CORNERS = [
  {top: -4, left: -4},
  {top: -4, right: -4},
  {bottom: -4, left: -4},
  {bottom: -4, right: -4},
];

const Ornament = ({name, color, radius}) => {
  switch (name) {
    case 'band':
      return <View style={[styles.band, {backgroundColor: color}]} />;
    case 'inset':
      return (
        <View
          style={[styles.inset, {borderColor: color, borderRadius: radius - 3}]}
        />
      );
    case 'corners':
      return (
        <View style={[styles.inset, {borderColor: color}]}>
          {CORNERS.map((corner, index) => (
            <View
              key={index}
              style={[styles.corner, corner, {backgroundColor: color}]}
            />
          ))}
        </View>
      );
    case 'underglow':
      return (
        <View
          style={[
            layout.overlay,
            {
              boxShadow: `inset 0 -3px 0 ${color}, inset 0 -34px 34px -20px ${addAlpha(color, 0.6)}`,
            },
          ]}
        />
      );
    default:
      throw new Error(`Unknown panel ornament: name=${name}`);
  }
};

export default Ornament;
