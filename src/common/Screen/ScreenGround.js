import {View} from 'react-native';
import {useDeferredPreload} from 'common/deferComponent';
import Pattern from 'common/Pattern/Pattern';
import {useTheme} from 'theme/ThemeContext';
import useStyles from './styles';

const ScreenGround = ({style, children, ...viewProps}) => {
  const {backdrop} = useTheme();
  const styles = useStyles();
  useDeferredPreload();
  return (
    <View {...viewProps} style={[styles.ground, style]}>
      {backdrop && <Pattern {...backdrop} />}
      {children}
    </View>
  );
};

export default ScreenGround;
