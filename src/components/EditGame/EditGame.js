import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import Card, {SectionLabel} from 'common/Card/Card';
import FormScreen from 'common/Screen/FormScreen';
import OptionField from 'components/NewGame/components/OptionField';
import PlayersCard from 'components/NewGame/components/PlayersCard';
import SubmitFooter from 'components/NewGame/components/SubmitFooter';
import useSetupForm from 'components/NewGame/hooks/useSetupForm';
import useGame from 'hooks/useGame';
import {getMode} from 'rules/modes';
import {createFormFromGame} from 'rules/setup';
import {editGame} from 'store/actions';

const EDITABLE_OPTION_KEYS = ['target', 'title'];

const EditGame = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const game = useGame();
  const [initialForm] = useState(() => createFormFromGame(game));
  const {form, setForm, errors, submitForm} = useSetupForm(initialForm);
  const options = getMode(form.mode).options.filter(({key}) =>
    EDITABLE_OPTION_KEYS.includes(key),
  );

  const handleSave = () => {
    const setup = submitForm();
    if (setup) {
      dispatch(editGame({setup}));
      navigation.goBack();
    }
  };

  return (
    <FormScreen
      title={t('edit.title')}
      isEdited={form !== initialForm}
      onBack={navigation.goBack}
      footer={
        <SubmitFooter
          testID="save-game"
          title={t('common.save')}
          form={form}
          errors={errors}
          onSubmit={handleSave}
        />
      }>
      <PlayersCard
        form={form}
        errors={errors}
        seatedCount={initialForm.players.length}
        onChange={setForm}
      />
      <SectionLabel>{t('setup.options')}</SectionLabel>
      <Card isPadded>
        {options.map(option => (
          <OptionField
            key={option.key}
            option={option}
            values={form.values}
            errors={errors}
            onChange={values => setForm({...form, values})}
          />
        ))}
      </Card>
    </FormScreen>
  );
};

export default EditGame;
