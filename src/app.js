import {I18nextProvider} from 'react-i18next';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider, useSelector} from 'react-redux';
import {BackButtonContext, MotionContext} from 'common/contexts';
import Shell from 'components/Shell/Shell';
import useIsMotionReduced from 'hooks/useIsMotionReduced';
import {ServicesContext} from 'hooks/useServices';
import {createI18n} from 'localization/i18n';
import AppStack from 'navigation/AppStack';
import {createAppStore} from 'store';
import {selectSettings} from 'store/selectors';
import {ThemeContext} from 'theme/ThemeContext';
import {getTheme} from 'theme/themes';

const AppearanceProvider = ({children}) => {
  const {themeId, animations} = useSelector(selectSettings);
  const isMotionReduced = useIsMotionReduced();
  return (
    <ThemeContext value={getTheme(themeId)}>
      <MotionContext value={animations && !isMotionReduced}>
        {children}
      </MotionContext>
    </ThemeContext>
  );
};

/** Starts the store on `services`, which docs/architecture.md lists, and returns it with the root component. */
export const createApp = services => {
  const i18n = createI18n();
  const store = createAppStore(services, i18n);

  const App = () => (
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          <BackButtonContext value={services.backButton}>
            <AppearanceProvider>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <Shell Navigator={AppStack} />
              </SafeAreaProvider>
            </AppearanceProvider>
          </BackButtonContext>
        </ServicesContext>
      </I18nextProvider>
    </Provider>
  );

  return {App, store};
};
