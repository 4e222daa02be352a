import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector, useStore} from 'react-redux';
import IconButton from 'common/Button/IconButton';
import {SectionLabel} from 'common/Card/Card';
import Screen, {ScreenScroll} from 'common/Screen/Screen';
import {PLAY_ROUTE, SETTINGS_ROUTE} from 'navigation/routes';
import {MODES} from 'rules/modes';
import {keepUnfinishedForm, startGame} from 'store/actions';
import {
  selectGame,
  selectLastSetups,
  selectUnfinishedForm,
} from 'store/selectors';
import ModeGrid from './components/ModeGrid';
import OptionsCard from './components/OptionsCard';
import PlayersCard from './components/PlayersCard';
import SubmitFooter from './components/SubmitFooter';
import {createForm, switchMode} from './formEdits';
import useSetupForm from './hooks/useSetupForm';

const NewGame = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const store = useStore();
  const lastSetups = useSelector(selectLastSetups);
  const {form, setForm, errors, submitForm} = useSetupForm(
    () =>
      selectUnfinishedForm(store.getState()) ??
      lastSetups[0] ??
      createForm(MODES[0].id),
  );
  const [hasEditedPlayers, setHasEditedPlayers] = useState(false);

  // What was typed is still there after going Back and returning.
  useEffect(() => {
    dispatch(keepUnfinishedForm(form));
  }, [dispatch, form]);

  const handleModeChange = modeId => {
    if (modeId !== form.mode) {
      setForm(
        switchMode(
          form,
          modeId,
          lastSetups.find(({mode}) => mode === modeId),
          hasEditedPlayers,
        ),
      );
    }
  };
  const handlePlayersChange = nextForm => {
    setHasEditedPlayers(true);
    setForm(nextForm);
  };
  const handleStart = () => {
    // The open game guards against a second tap during the transition.
    if (submitForm() && !selectGame(store.getState())) {
      dispatch(startGame(form));
      navigation.replace(PLAY_ROUTE);
    }
  };

  return (
    <Screen
      title={t('setup.title')}
      onBack={navigation.goBack}
      actions={
        <IconButton
          testID="open-settings"
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate(SETTINGS_ROUTE)}
        />
      }
      footer={
        <SubmitFooter
          testID="start-game"
          title={t('setup.start')}
          form={form}
          errors={errors}
          onSubmit={handleStart}
        />
      }>
      <ScreenScroll>
        <ModeGrid value={form.mode} onChange={handleModeChange} />
        <PlayersCard
          form={form}
          errors={errors}
          onChange={handlePlayersChange}
        />
        <SectionLabel>{t('setup.options')}</SectionLabel>
        <OptionsCard
          key={form.mode}
          form={form}
          errors={errors}
          onChange={setForm}
        />
      </ScreenScroll>
    </Screen>
  );
};

export default NewGame;
