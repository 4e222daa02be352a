import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import AppText from 'common/AppText/AppText';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import layout from 'common/layout';
import Screen, {useContentWidth} from 'common/Screen/Screen';
import UnsavedMark from 'components/Shell/components/UnsavedMark';
import useGame from 'hooks/useGame';
import useGameRoute from 'hooks/useGameRoute';
import {hasScores} from 'rules/modes';
import {loadSeries, reopenGame, startRematch} from 'store/actions';
import {selectSeries} from 'store/selectors';
import {CARD_PADDING, SHORT_WINDOW_HEIGHT} from 'theme/metrics';
import EventList from './components/EventList';
import HistoryTabs from './components/HistoryTabs';
import ResultBanner from './components/ResultBanner';
import ScoreSheet from './components/ScoreSheet';
import Standings from './components/Standings';
import {formatGameLength, formatSeries} from './resultText';
import useStyles from './styles';

const TALL_BANNER_MIN_HEIGHT = 720;

const FinishedGame = ({onBack}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const game = useGame();
  const series = useSelector(selectSeries);
  const width = useContentWidth();
  const {height} = useSafeAreaFrame();
  const [tab, setTab] = useState('standings');

  useEffect(() => {
    dispatch(loadSeries());
  }, [dispatch]);

  const banner = (
    <ResultBanner
      game={game}
      note={formatSeries(t, game, series)}
      hasIcon={height >= TALL_BANNER_MIN_HEIGHT}
    />
  );
  // A short window has no room for a fixed banner, so it scrolls with the standings.
  const isBannerFixed = height >= SHORT_WINDOW_HEIGHT;
  return (
    <Screen
      title={game.title ?? t(`modes.${game.mode}.name`)}
      onBack={onBack}
      actions={
        <>
          <UnsavedMark />
          <AppText
            variant="label"
            tone="mutedInk"
            maxFontSizeMultiplier={1.1}
            numberOfLines={1}
            style={styles.gameLength}>
            {formatGameLength(t, game)}
          </AppText>
        </>
      }
      footer={
        <View style={layout.wrappingRow}>
          <Button
            testID="reopen"
            variant="secondary"
            title={t('history.reopen')}
            onPress={() => dispatch(reopenGame())}
            style={layout.grow}
          />
          <Button
            testID="rematch"
            title={t('history.rematch')}
            onPress={() => dispatch(startRematch())}
            style={styles.rematch}
          />
        </View>
      }>
      <View style={styles.body}>
        {isBannerFixed && banner}
        <HistoryTabs
          tabs={
            hasScores(game)
              ? ['standings', 'scoreSheet', 'events']
              : ['standings', 'events']
          }
          value={tab}
          onChange={setTab}
        />
        {tab === 'standings' ? (
          <Standings game={game} series={series} width={width}>
            {!isBannerFixed && banner}
          </Standings>
        ) : (
          <Card isPadded style={layout.fill}>
            {tab === 'events' ? (
              <EventList />
            ) : (
              <ScoreSheet width={width - 2 * CARD_PADDING} />
            )}
          </Card>
        )}
      </View>
    </Screen>
  );
};

const History = ({navigation}) =>
  useGameRoute() ? <FinishedGame onBack={() => navigation.popToTop()} /> : null;

export default History;
