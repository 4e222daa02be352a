import {View} from 'react-native';
import layout from 'common/layout';
import {useSheet} from './SheetContext';
import useStyles from './styles';

/** Stacks its two children, or sets them side by side in a sheet that is wider than tall. */
const SheetColumns = ({children: [first, second]}) => {
  const styles = useStyles();
  const {width, height} = useSheet();
  const isSideBySide = width > height;
  return (
    <View style={isSideBySide ? styles.columns : layout.stack}>
      <View style={[layout.stack, isSideBySide && layout.fill]}>{first}</View>
      <View style={[layout.stack, isSideBySide && layout.fill]}>{second}</View>
    </View>
  );
};

export default SheetColumns;
