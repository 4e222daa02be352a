import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import IconButton from 'common/Button/IconButton';
import EmptyState from 'common/EmptyState/EmptyState';
import Screen, {ScreenScroll} from 'common/Screen/Screen';
import Sheet from 'common/Sheet/Sheet';
import UnsavedMark from 'components/Shell/components/UnsavedMark';
import {
  NEW_GAME_ROUTE,
  SETTINGS_ROUTE,
  STATISTICS_ROUTE,
  getGameRoute,
} from 'navigation/routes';
import {openGame, showLibrary} from 'store/actions';
import {
  selectHasMoreGames,
  selectIsLibraryLoaded,
  selectLibraryError,
  selectListedSummaries,
} from 'store/selectors';
import DeleteQuestion from './components/DeleteQuestion';
import EmptyPicture from './components/EmptyPicture';
import GameList from './components/GameList';

const Home = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const summaries = useSelector(selectListedSummaries);
  const isLoaded = useSelector(selectIsLibraryLoaded);
  const hasMore = useSelector(selectHasMoreGames);
  const error = useSelector(selectLibraryError);
  const [summaryToDelete, setSummaryToDelete] = useState(null);

  useFocusEffect(
    useCallback(() => {
      dispatch(showLibrary());
    }, [dispatch]),
  );

  const handleOpen = useCallback(
    ({id}) =>
      dispatch(openGame(id, game => navigation.navigate(getGameRoute(game)))),
    [dispatch, navigation],
  );

  if (!isLoaded && !error) {
    return null;
  }
  const isEmpty = summaries.length === 0 && !hasMore && !error;
  const actions = !isEmpty && (
    <>
      <UnsavedMark />
      <IconButton
        testID="open-statistics"
        icon="chart-box-outline"
        label={t('statistics.title')}
        onPress={() => navigation.navigate(STATISTICS_ROUTE)}
      />
      <IconButton
        testID="open-settings"
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate(SETTINGS_ROUTE)}
      />
    </>
  );
  return (
    <Screen
      title={t('appName')}
      actions={actions}
      footer={
        <Button
          testID="new-game"
          icon="plus"
          title={t('setup.title')}
          onPress={() => navigation.navigate(NEW_GAME_ROUTE)}
        />
      }>
      {isEmpty ? (
        <ScreenScroll>
          <EmptyState
            testID="home-empty"
            picture={<EmptyPicture />}
            title={t('home.emptyTitle')}
            message={t('home.emptyMessage')}
          />
        </ScreenScroll>
      ) : (
        <GameList
          summaries={summaries}
          hasMore={hasMore}
          error={error}
          onOpen={handleOpen}
          onDelete={setSummaryToDelete}
        />
      )}
      <Sheet onClose={() => setSummaryToDelete(null)}>
        {summaryToDelete && <DeleteQuestion summary={summaryToDelete} />}
      </Sheet>
    </Screen>
  );
};

export default Home;
