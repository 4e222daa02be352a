import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';
import {useSelector, useStore} from 'react-redux';
import {deferComponent} from 'common/deferComponent';
import ErrorBoundary from 'common/ErrorBoundary/ErrorBoundary';
import useServices from 'hooks/useServices';
import {selectGame, selectNotice, selectStorageStatus} from 'store/selectors';
import {useTheme} from 'theme/ThemeContext';
import CrashScreen from './components/CrashScreen';
import OtherTabScreen from './components/OtherTabScreen';
import {listInitialRoutes} from './initialRoutes';

const NoticeToaster = deferComponent(
  () => import('./components/NoticeToaster'),
);

/** Everything around the screens: start-up, crashes, toasts and the system's bars. */
const Shell = ({Navigator}) => {
  const {language} = useTranslation().i18n;
  const {colors, isDark} = useTheme();
  const {page} = useServices();
  const store = useStore();
  const status = useSelector(selectStorageStatus);
  const notice = useSelector(selectNotice);
  const isLoading = status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      page?.setAppearance({language, groundColor: colors.ground, isDark});
    }
  }, [colors, isDark, isLoading, language, page]);

  if (isLoading) {
    return null;
  }
  return (
    <ErrorBoundary Fallback={CrashScreen}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {status === 'ready' ? (
        <Navigator
          getInitialRoutes={() =>
            listInitialRoutes(selectGame(store.getState()), page?.loadRoutes())
          }
          onRoutesChange={routes => page?.saveRoutes(routes)}
        />
      ) : (
        <OtherTabScreen status={status} />
      )}
      {notice && <NoticeToaster notice={notice} />}
    </ErrorBoundary>
  );
};

export default Shell;
