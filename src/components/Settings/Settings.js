import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import Card, {Divider, SectionLabel} from 'common/Card/Card';
import Segmented from 'common/Choice/Segmented';
import Icon from 'common/Icon/Icon';
import ListRow from 'common/ListRow/ListRow';
import SwitchRow from 'common/ListRow/SwitchRow';
import Screen, {ScreenScroll} from 'common/Screen/Screen';
import Sheet from 'common/Sheet/Sheet';
import UnsavedMark from 'components/Shell/components/UnsavedMark';
import useServices from 'hooks/useServices';
import {LOCALES} from 'rules/preferences';
import {closeRestore, openSupportLink, updateSettings} from 'store/actions';
import {selectRestore, selectSettings} from 'store/selectors';
import AboutCard from './components/AboutCard';
import BackupCard from './components/BackupCard';
import GestureGuide from './components/GestureGuide';
import RestoreSheet from './components/RestoreSheet';
import ThemePicker from './components/ThemePicker';

const SWITCH_KEYS = ['animations', 'keepAwake', 'haptics'];

// Its own component, so that Restore's progress does not render the whole screen.
const SettingsSheet = ({isGuideOpen, onCloseGuide}) => {
  const dispatch = useDispatch();
  const restore = useSelector(selectRestore);
  return (
    <Sheet onClose={restore ? () => dispatch(closeRestore()) : onCloseGuide}>
      {restore ? (
        <RestoreSheet restore={restore} />
      ) : (
        isGuideOpen && <GestureGuide />
      )}
    </Sheet>
  );
};

const Settings = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {config} = useServices();
  const settings = useSelector(selectSettings);
  const [isGuideOpen, setIsGuideOpen] = useState(false);

  return (
    <Screen
      title={t('settings.title')}
      onBack={navigation.goBack}
      actions={<UnsavedMark />}>
      <ScreenScroll>
        <SectionLabel>{t('settings.language')}</SectionLabel>
        <Segmented
          label={t('settings.language')}
          choices={LOCALES.map(id => ({
            id,
            title: t(`settings.locales.${id}`),
            testID: `locale-${id}`,
          }))}
          value={settings.locale}
          onChange={locale => dispatch(updateSettings({locale}))}
        />
        <SectionLabel>{t('settings.theme')}</SectionLabel>
        <ThemePicker />
        <SectionLabel>{t('settings.atTheTable')}</SectionLabel>
        <Card>
          {SWITCH_KEYS.map(key => (
            <SwitchRow
              key={key}
              testID={`setting-${key}`}
              title={t(`settings.${key}`)}
              value={settings[key]}
              onChange={value => dispatch(updateSettings({[key]: value}))}
            />
          ))}
          <Divider />
          <ListRow
            testID="open-guide"
            title={t('guide.title')}
            onPress={() => setIsGuideOpen(true)}>
            <Icon name="chevron-right" />
          </ListRow>
        </Card>
        <SectionLabel>{t('backup.title')}</SectionLabel>
        <BackupCard />
        <SectionLabel>{t('about.title')}</SectionLabel>
        {Boolean(config.supportUrl) && (
          <Card>
            <ListRow
              testID="support"
              icon="heart-outline"
              title={t('settings.support')}
              detail={t('settings.supportDetail')}
              onPress={() => dispatch(openSupportLink())}>
              <Icon name="open-in-new" size={20} />
            </ListRow>
          </Card>
        )}
        <AboutCard version={config.version} />
      </ScreenScroll>
      <SettingsSheet
        isGuideOpen={isGuideOpen}
        onCloseGuide={() => setIsGuideOpen(false)}
      />
    </Screen>
  );
};

export default Settings;
