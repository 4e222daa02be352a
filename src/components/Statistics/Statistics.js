import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import AppText from 'common/AppText/AppText';
import EmptyState from 'common/EmptyState/EmptyState';
import Screen from 'common/Screen/Screen';
import {loadStatistics, setStatistics} from 'store/actions';
import {selectStatistics} from 'store/selectors';
import PlayerRecord from './components/PlayerRecord';
import styles from './styles';

const Statistics = ({navigation}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const statistics = useSelector(selectStatistics);
  const [expandedIndex, setExpandedIndex] = useState(0);
  const toggleRecord = useCallback(
    index => setExpandedIndex(current => (current === index ? null : index)),
    [],
  );

  useEffect(() => {
    dispatch(loadStatistics());
    return () => dispatch(setStatistics(null));
  }, [dispatch]);

  return (
    <Screen title={t('statistics.title')} onBack={navigation.goBack}>
      {statistics && (
        <FlatList
          data={statistics.records}
          renderItem={({item, index}) => (
            <PlayerRecord
              record={item}
              index={index}
              isExpanded={index === expandedIndex}
              onToggle={toggleRecord}
            />
          )}
          ListHeaderComponent={
            statistics.error && (
              <AppText role="alert" tone="loss">
                {t(`libraryErrors.${statistics.error}`)}
              </AppText>
            )
          }
          ListEmptyComponent={
            <EmptyState
              testID="statistics-empty"
              icon="chart-box-outline"
              title={t('statistics.emptyTitle')}
              message={t('statistics.emptyMessage')}
            />
          }
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
};

export default Statistics;
