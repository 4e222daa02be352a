import {View} from 'react-native';
import useStyles from './styles';

/** Stacks rows in the centre of a panel. */
export const PanelStack = props => (
  <View {...props} style={useStyles().stack} />
);

const PanelRow = ({width, children}) => (
  <View style={[useStyles().row, {width}]}>{children}</View>
);

export default PanelRow;
