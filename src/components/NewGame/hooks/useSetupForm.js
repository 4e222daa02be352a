import {useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {parseSetup} from 'rules/setup';
import {editPlayer} from '../formEdits';

/** Errors show from the first submission on. `submitForm` returns the setup, or null. */
const useSetupForm = initialForm => {
  const [form, setForm] = useState(initialForm);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const pick = useRoute().params?.pick;
  const {setup, errors} = parseSetup(form);

  useEffect(() => {
    if (pick) {
      setForm(current =>
        editPlayer(current, pick.seat, {profile: pick.profile, values: {}}),
      );
    }
  }, [pick]);

  const submitForm = () => {
    setIsSubmitted(true);
    return setup;
  };

  return {form, setForm, errors: isSubmitted ? errors : [], submitForm};
};

export default useSetupForm;
