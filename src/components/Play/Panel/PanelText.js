import {Text} from 'react-native';
import Icon from 'common/Icon/Icon';
import {usePanel} from './PanelContext';
import useStyles from './styles';

const useInk = isInverted => {
  const {colors} = usePanel();
  return isInverted ? colors.background : colors.ink;
};

export const PanelIcon = ({isInverted, size = 18, ...iconProps}) => (
  <Icon {...iconProps} size={size} color={useInk(isInverted)} />
);

/** Text on a panel, sized by the board and not by the system. `isInverted` is for use on the ink colour. */
const PanelText = ({size = 15, isRegular, isInverted, style, ...textProps}) => {
  const styles = useStyles();
  const color = useInk(isInverted);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      {...textProps}
      style={[
        styles.text,
        isRegular && styles.regularText,
        {fontSize: size, color},
        style,
      ]}
    />
  );
};

export default PanelText;
