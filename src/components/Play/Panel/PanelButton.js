import PressArea from 'common/PressArea/PressArea';
import {usePanel} from './PanelContext';
import PanelText, {PanelIcon} from './PanelText';
import useStyles from './styles';

const PanelButton = ({
  title,
  titleSize,
  titleStyle,
  icon,
  iconSize,
  isInverted,
  style,
  children,
  ...pressProps
}) => {
  const {colors} = usePanel();
  const styles = useStyles();
  return (
    <PressArea
      {...pressProps}
      style={[
        styles.button,
        {backgroundColor: isInverted ? colors.ink : colors.well},
        style,
      ]}>
      {icon && (
        <PanelIcon name={icon} size={iconSize} isInverted={isInverted} />
      )}
      {title && (
        <PanelText size={titleSize} isInverted={isInverted} style={titleStyle}>
          {title}
        </PanelText>
      )}
      {children}
    </PressArea>
  );
};

export default PanelButton;
