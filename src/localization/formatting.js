import {weakMapMemoize} from 'reselect';

const MINUS_SIGN = '\u2212';
const DAY_MS = 24 * 60 * 60 * 1000;
export const TENTHS_THRESHOLD_MS = 10000;

const DATE_FORMATS = {
  time: {hour: 'numeric', minute: '2-digit'},
  day: {day: 'numeric', month: 'short'},
  dayWithYear: {day: 'numeric', month: 'short', year: 'numeric'},
};

// Constructing a formatter costs about a millisecond, so each is built once.
const getDateFormatter = weakMapMemoize(
  (languageTag, formatName) =>
    new Intl.DateTimeFormat(languageTag, DATE_FORMATS[formatName]),
);

// Poppins has no narrow no-break space.
const formatDate = (languageTag, formatName, date) =>
  getDateFormatter(languageTag, formatName)
    .format(date)
    .replaceAll('\u202F', '\u00A0');

export const formatValue = value => String(value).replace('-', MINUS_SIGN);

export const formatDelta = delta =>
  delta > 0 ? `+${delta}` : formatValue(delta);

export const formatSeconds = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** m:ss rounded up, with tenths under ten seconds, so that only a fallen flag reads 0:00. */
export const formatClock = remainingMs => {
  const tenths = Math.ceil(remainingMs / 100);
  return tenths > 0 && tenths * 100 < TENTHS_THRESHOLD_MS
    ? `${formatSeconds(Math.floor(tenths / 10))}.${tenths % 10}`
    : formatSeconds(Math.ceil(remainingMs / 1000));
};

export const formatTimeOfDay = (languageTag, timestamp) =>
  formatDate(languageTag, 'time', new Date(timestamp));

const getLocalDayNumber = date =>
  Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;

export const formatDay = (t, languageTag, timestamp, nowTimestamp) => {
  const date = new Date(timestamp);
  const now = new Date(nowTimestamp);
  const dayCount = getLocalDayNumber(now) - getLocalDayNumber(date);
  if (dayCount === 0 || dayCount === 1) {
    return t(dayCount === 0 ? 'dates.today' : 'dates.yesterday');
  }
  const formatName =
    date.getFullYear() === now.getFullYear() ? 'day' : 'dayWithYear';
  // French writes the first of the month as an ordinal, which Intl does not.
  return formatDate(languageTag, formatName, date).replace(
    /^1(?=\s)/,
    t('dates.firstOfMonth'),
  );
};

export const formatDuration = (t, durationMs) => {
  const minutes = Math.max(1, Math.round(durationMs / 60000));
  if (durationMs >= DAY_MS) {
    return t('dates.days', {count: Math.round(durationMs / DAY_MS)});
  }
  return minutes < 60
    ? t('dates.minutes', {minutes})
    : t('dates.hours', {
        hours: Math.floor(minutes / 60),
        minutes: String(minutes % 60).padStart(2, '0'),
      });
};

// Hermes has no Intl.ListFormat.
export const formatList = (t, items) =>
  items.length === 1
    ? items[0]
    : t('common.and', {
        first: items.slice(0, -1).join(', '),
        last: items.at(-1),
      });

export const joinDetails = details => details.filter(Boolean).join(' · ');
