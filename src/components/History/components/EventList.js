import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from 'common/AppText/AppText';
import Button from 'common/Button/Button';
import {useIsMotionEnabled} from 'common/contexts';
import useGame from 'hooks/useGame';
import {hasLaterAction, listHistoryRows} from 'rules/history';
import {undoToEvent} from 'store/actions';
import useStyles from '../styles';
import EventRow from './EventRow';
import GroupHeading from './GroupHeading';
import RollList from './RollList';

const INITIAL_EVENT_LIMIT = 40;
const EVENT_LIMIT_GROWTH = 4;

const getRowKey = ({event, turn}) =>
  event ? `event-${event.sequence}` : `turn-${turn}`;

// Without this handler scrollToIndex throws for a row that is not measured yet.
const ignoreUnmeasuredRow = () => {};

const EventList = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const game = useGame();
  const isMotionEnabled = useIsMotionEnabled();
  const listRef = useRef(null);
  const [eventLimit, setEventLimit] = useState(INITIAL_EVENT_LIMIT);
  const [selectedEvent, setSelectedEvent] = useState(null);
  const {rows, hasMore} = listHistoryRows(game, eventLimit);
  const toggleEvent = useCallback(
    event => setSelectedEvent(current => (current === event ? null : event)),
    [],
  );

  const undoToSelected = () => {
    dispatch(undoToEvent({sequence: selectedEvent.sequence}));
    setSelectedEvent(null);
  };

  const renderItem = ({item: {event, turn}, index}) => {
    if (!event) {
      return (
        <GroupHeading testID={`history-turn-${turn}`}>
          {t('play.turn', {number: turn})}
        </GroupHeading>
      );
    }
    const isSelected = event === selectedEvent;
    return (
      <>
        <EventRow
          event={event}
          isSelected={isSelected}
          onPress={game.finishedAt === null ? toggleEvent : null}
        />
        {isSelected && (
          <Button
            testID="undo-to-here"
            variant="secondary"
            icon="undo"
            title={t('history.undoToHere')}
            isDisabled={!hasLaterAction(game, event)}
            onPress={undoToSelected}
            onLayout={() =>
              listRef.current?.scrollToIndex({
                index,
                viewPosition: 0.5,
                animated: isMotionEnabled,
              })
            }
            style={styles.listButton}
          />
        )}
      </>
    );
  };

  const footer = (
    <>
      {rows.length === 1 && (
        <AppText tone="mutedInk" style={styles.note}>
          {t('history.noEvents')}
        </AppText>
      )}
      {hasMore && (
        <Button
          testID="history-more"
          variant="secondary"
          title={t('history.showEarlier')}
          onPress={() => setEventLimit(eventLimit * EVENT_LIMIT_GROWTH)}
          style={styles.listButton}
        />
      )}
      <RollList rolls={game.rolls} />
    </>
  );

  return (
    <FlatList
      ref={listRef}
      onScrollToIndexFailed={ignoreUnmeasuredRow}
      tabIndex={0}
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderItem}
      ListFooterComponent={footer}
      initialNumToRender={12}
      windowSize={5}
    />
  );
};

export default EventList;
