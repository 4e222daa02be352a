import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from 'common/AppText/AppText';
import Button from 'common/Button/Button';
import Card, {SectionLabel} from 'common/Card/Card';
import {loadLibraryPage} from 'store/actions';
import useStyles from '../styles';
import GameRow from './GameRow';

const GameList = ({summaries, hasMore, error, onOpen, onDelete}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const loadPage = () => dispatch(loadLibraryPage());

  const renderItem = ({item, index}) => (
    <View style={styles.item}>
      {item.isFinished !== summaries[index - 1]?.isFinished && (
        <SectionLabel>
          {t(item.isFinished ? 'home.recent' : 'home.ongoing')}
        </SectionLabel>
      )}
      <GameRow summary={item} onOpen={onOpen} onDelete={onDelete} />
    </View>
  );

  const errorCard = error && (
    <Card testID="library-error" isPadded style={styles.item}>
      <AppText role="alert">{t(`libraryErrors.${error}`)}</AppText>
      <Button
        testID="retry"
        variant="secondary"
        title={t('common.retry')}
        onPress={loadPage}
      />
    </Card>
  );

  return (
    <FlatList
      data={summaries}
      renderItem={renderItem}
      ListHeaderComponent={errorCard}
      onEndReached={hasMore && !error ? loadPage : undefined}
      onEndReachedThreshold={0.3}
      contentContainerStyle={styles.list}
    />
  );
};

export default GameList;
