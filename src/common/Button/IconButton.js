import Icon from 'common/Icon/Icon';
import PressArea from 'common/PressArea/PressArea';
import useStyles from './styles';

const IconButton = ({icon, tone, color, size, style, ...pressProps}) => {
  const styles = useStyles();
  return (
    <PressArea {...pressProps} style={[styles.iconButton, style]}>
      <Icon name={icon} size={size} tone={tone} color={color} />
    </PressArea>
  );
};

export default IconButton;
