import {View} from 'react-native';
import SamplePanel from 'common/Panel/SamplePanel';
import {PLAYER_COLORS} from 'theme/playerColors';
import useStyles from '../styles';

const CARDS = [
  {value: 12, rotate: '-9deg', translateY: 10},
  {value: 42, rotate: '0deg', translateY: 0},
  {value: 7, rotate: '9deg', translateY: 10},
];

const EmptyPicture = () => (
  <View aria-hidden style={useStyles().emptyPicture}>
    {CARDS.map(({value, rotate, translateY}, index) => (
      <View key={value} style={{transform: [{translateY}, {rotate}]}}>
        <SamplePanel
          color={PLAYER_COLORS[index]}
          value={value}
          width={76}
          height={108}
        />
      </View>
    ))}
  </View>
);

export default EmptyPicture;
