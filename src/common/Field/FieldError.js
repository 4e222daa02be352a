import {useTranslation} from 'react-i18next';
import AppText from 'common/AppText/AppText';
import {formatValue, joinDetails} from 'localization/formatting';
import useStyles from './styles';

/** `error` is {code, ...params}. */
const FieldError = ({error, subject, testID = 'field-error'}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  if (!error) {
    return null;
  }
  return (
    <AppText
      testID={testID}
      role="alert"
      variant="caption"
      tone="loss"
      style={styles.error}>
      {joinDetails([
        subject,
        t(`inputErrors.${error.code}`, {...error, min: formatValue(error.min)}),
      ])}
    </AppText>
  );
};

export default FieldError;
