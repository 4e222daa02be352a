import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import IconButton from 'common/Button/IconButton';
import layout from 'common/layout';
import useStyles from './styles';

const StepperRow = ({title, value, min, max, testID, onChange}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText style={layout.fill}>{title}</AppText>
      <View style={layout.tightRow}>
        <IconButton
          testID={`${testID}-fewer`}
          icon="minus"
          label={t('common.decrease', {name: title})}
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
          style={styles.stepperButton}
        />
        <AppText
          testID={`${testID}-count`}
          variant="strong"
          aria-live="polite"
          isCentered
          style={styles.stepperValue}>
          {value}
        </AppText>
        <IconButton
          testID={`${testID}-more`}
          icon="plus"
          label={t('common.increase', {name: title})}
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
          style={styles.stepperButton}
        />
      </View>
    </View>
  );
};

export default StepperRow;
