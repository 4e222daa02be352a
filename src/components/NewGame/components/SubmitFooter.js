import {useTranslation} from 'react-i18next';
import Button from 'common/Button/Button';
import FieldError from 'common/Field/FieldError';
import {getPlayerName} from 'localization/gameText';
import {getMode} from 'rules/modes';
import {getOptionTitle} from './OptionField';

const describeField = (t, form, {seat, key}) => {
  if (seat !== null) {
    return getPlayerName(t, {seat, name: null});
  }
  const option = getMode(form.mode).options.find(
    candidate => candidate.key === key,
  );
  return option && getOptionTitle(t, option);
};

/** Repeats the first error beside the button, because its field may be scrolled out of view. */
const SubmitFooter = ({form, errors: [first], title, testID, onSubmit}) => {
  const {t} = useTranslation();
  return (
    <>
      {first && (
        <FieldError
          testID="form-error"
          subject={describeField(t, form, first)}
          error={first.error}
        />
      )}
      <Button testID={testID} title={title} onPress={onSubmit} />
    </>
  );
};

export default SubmitFooter;
