import {
  formatClock,
  formatDelta,
  formatValue,
  joinDetails,
} from 'localization/formatting';
import {getCounterLabel} from 'localization/gameText';

const describeClockEvent = (t, {oldValue, newValue, detail}) => ({
  kindText: t(`history.clockCauses.${detail.cause}`, {
    number: detail.after[0].clock.moveCount,
    seconds: Math.round(detail.before[0].clock.moveElapsedMs / 1000),
  }),
  oldText: formatClock(oldValue),
  newText: formatClock(newValue),
  deltaText: t('clocks.seconds', {
    value: formatDelta(Math.round((newValue - oldValue) / 1000)),
  }),
});

/** The texts of a History row. `counters` are those of the event's seat. */
export const describeEvent = (t, event, counters) => {
  if (event.kind === 'clock') {
    return describeClockEvent(t, event);
  }
  const counter = counters.find(({key}) => key === event.key);
  return {
    kindText: joinDetails([
      counter && counters.length > 1 && getCounterLabel(t, counter),
      event.detail?.isBust
        ? t('flip.bust')
        : t(`history.kinds.${event.kind}`, {round: event.round}),
    ]),
    oldText: formatValue(event.oldValue),
    newText: formatValue(event.newValue),
    deltaText: counter ? formatDelta(event.newValue - event.oldValue) : '',
  };
};
