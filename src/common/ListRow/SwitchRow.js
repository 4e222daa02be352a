import {View} from 'react-native';
import ListRow from './ListRow';
import useStyles from './styles';

const SwitchRow = ({value, onChange, ...rowProps}) => {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </ListRow>
  );
};

export default SwitchRow;
