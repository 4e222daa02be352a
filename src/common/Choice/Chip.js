import AppText from 'common/AppText/AppText';
import ColorDot from 'common/ColorDot/ColorDot';
import layout from 'common/layout';
import PressArea from 'common/PressArea/PressArea';
import useStyles from './styles';

const Chip = ({title, dotColor, style, ...pressProps}) => {
  const styles = useStyles();
  const {isChecked} = pressProps;
  return (
    <PressArea
      {...pressProps}
      style={[styles.chip, isChecked && styles.checkedChip, style]}>
      {dotColor && <ColorDot color={dotColor} />}
      <AppText
        variant="strong"
        tone={isChecked ? 'card' : 'ink'}
        numberOfLines={1}
        style={layout.shrink}>
        {title}
      </AppText>
    </PressArea>
  );
};

export default Chip;
