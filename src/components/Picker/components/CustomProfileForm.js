import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import characters from 'assets/catalogs/characters.json';
import Button from 'common/Button/Button';
import Card, {SectionLabel} from 'common/Card/Card';
import ColorPalette from 'common/Choice/ColorPalette';
import FormScreen from 'common/Screen/FormScreen';
import OptionField from 'components/NewGame/components/OptionField';
import useServices from 'hooks/useServices';
import {CUSTOM_PROFILE_OPTIONS, parseCustomProfile} from 'rules/customProfile';
import {saveCustomProfile} from 'store/actions';
import {PLAYER_COLORS} from 'theme/playerColors';
import FacesEditor from './FacesEditor';

const CustomProfileForm = ({catalog, initialName, onSaved, onBack}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {random} = useServices();
  const [initialForm] = useState({
    values: {name: initialName},
    faces: characters[0].faces,
    color: PLAYER_COLORS[0],
  });
  const [form, setForm] = useState(initialForm);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {profile, errors} = parseCustomProfile(catalog, form);

  const handleSave = () => {
    setIsSubmitted(true);
    if (profile) {
      const savedProfile = {id: random.createId(), ...profile};
      dispatch(saveCustomProfile(savedProfile));
      onSaved(savedProfile);
    }
  };

  return (
    <FormScreen
      title={t(`picker.${catalog}.describe`)}
      isEdited={form !== initialForm}
      onBack={onBack}
      footer={
        <Button
          testID="save-profile"
          title={t('common.save')}
          onPress={handleSave}
        />
      }>
      <Card isPadded>
        {CUSTOM_PROFILE_OPTIONS[catalog].map(option => (
          <OptionField
            key={option.key}
            option={option}
            values={form.values}
            errors={isSubmitted ? errors : []}
            onChange={values => setForm({...form, values})}
          />
        ))}
      </Card>
      <SectionLabel>
        {t(catalog === 'decks' ? 'matchless.deckColor' : 'picker.faces')}
      </SectionLabel>
      <Card isPadded>
        {catalog === 'decks' ? (
          <ColorPalette
            label={t('matchless.deckColor')}
            value={form.color}
            onChange={color => setForm({...form, color})}
          />
        ) : (
          <FacesEditor
            faces={form.faces}
            onChange={faces => setForm({...form, faces})}
          />
        )}
      </Card>
    </FormScreen>
  );
};

export default CustomProfileForm;
