import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import PressArea from 'common/PressArea/PressArea';
import useStyles from './styles';

const TONES = {primary: 'onAccent', secondary: 'ink'};

const Button = ({title, icon, variant = 'primary', style, ...pressProps}) => {
  const styles = useStyles();
  return (
    <PressArea {...pressProps} style={[styles.button, styles[variant], style]}>
      {icon && <Icon name={icon} size={20} tone={TONES[variant]} />}
      <AppText
        variant="strong"
        tone={TONES[variant]}
        isCentered
        style={styles.title}>
        {title}
      </AppText>
    </PressArea>
  );
};

export default Button;
