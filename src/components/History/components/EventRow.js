import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import ColorDot from 'common/ColorDot/ColorDot';
import layout from 'common/layout';
import PressArea from 'common/PressArea/PressArea';
import ValueChange from 'common/ValueChange/ValueChange';
import useCounters from 'hooks/useCounters';
import usePlayerIdentity from 'hooks/usePlayerIdentity';
import {formatTimeOfDay} from 'localization/formatting';
import {describeEvent} from '../eventText';
import useStyles from '../styles';

const getDeltaTone = ({oldValue, newValue}) => {
  if (oldValue === newValue) {
    return 'mutedInk';
  }
  return newValue > oldValue ? 'gain' : 'loss';
};

/** Without `onPress` the row is read-only. */
const EventRow = ({event, isSelected, onPress}) => {
  const {t, i18n} = useTranslation();
  const styles = useStyles();
  const {seat} = event;
  const {name, color} = usePlayerIdentity(seat);
  const {kindText, oldText, newText, deltaText} = describeEvent(
    t,
    event,
    useCounters(seat),
  );

  const content = (
    <>
      <View style={styles.eventLine}>
        <ColorDot color={color} />
        <AppText variant="strong" numberOfLines={1} style={styles.eventName}>
          {name}
        </AppText>
        <ValueChange oldText={oldText} newText={newText} />
        <AppText
          variant="strong"
          tone={getDeltaTone(event)}
          style={styles.delta}>
          {deltaText}
        </AppText>
      </View>
      <View style={[layout.row, styles.eventDetail]}>
        <AppText
          testID={`history-kind-${event.kind}`}
          variant="caption"
          tone="mutedInk"
          style={layout.fill}>
          {kindText}
        </AppText>
        <AppText variant="caption" tone="mutedInk">
          {formatTimeOfDay(i18n.language, event.at)}
        </AppText>
      </View>
    </>
  );

  return onPress ? (
    <PressArea
      testID="history-event"
      isExpanded={isSelected}
      onPress={() => onPress(event)}
      style={styles.eventRow}>
      {content}
    </PressArea>
  ) : (
    <View testID="history-event" accessible style={styles.eventRow}>
      {content}
    </View>
  );
};

export default memo(EventRow);
