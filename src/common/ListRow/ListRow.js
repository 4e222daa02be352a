import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import layout from 'common/layout';
import PressArea from 'common/PressArea/PressArea';
import useStyles from './styles';

/** A pressable row. `children` trail the title. */
const ListRow = ({
  title,
  detail,
  icon,
  tone,
  variant,
  children,
  ...pressProps
}) => {
  const styles = useStyles();
  return (
    <PressArea {...pressProps} style={styles.row}>
      {icon && <Icon name={icon} tone={tone} />}
      <View style={layout.fill}>
        <AppText variant={variant} tone={tone}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="mutedInk">
            {detail}
          </AppText>
        ) : null}
      </View>
      {children}
    </PressArea>
  );
};

export default ListRow;
