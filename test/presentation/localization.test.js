import en from 'localization/en';
import {formatClock, formatDay} from 'localization/formatting';
import fr from 'localization/fr';
import {formatScore} from 'localization/gameText';
import {createI18n, resolveLanguageTag} from 'localization/i18n';

const i18n = createI18n();

/** Lists each key with the placeholders of its string. */
const listSignatures = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${prefix}${key} ${(value.match(/{{\w+}}/g) ?? []).length}`
      : listSignatures(value, `${prefix}${key}.`),
  );

test('both languages have the same keys and placeholder counts', () => {
  expect(listSignatures(fr)).toEqual(listSignatures(en));
});

test.each([
  ['en', ['0 points', '1 point', '2 points', '1000000 points']],
  ['fr', ['0 point', '1 point', '2 points', '1000000 points']],
])('plurals in %s', (language, expected) => {
  expect(
    [0, 1, 2, 1000000].map(score =>
      formatScore(i18n.getFixedT(language), 'rift', score),
    ),
  ).toEqual(expected);
});

test.each([
  'Zoé 🎲',
  '<b>&amp;',
  '{{count}}',
  '{{first}}',
  '$t(appName)',
  "$& $' $$",
])('the name %s is interpolated as typed', name => {
  expect(i18n.t('history.seriesLead', {name, first: 2, second: 1})).toBe(
    `${name} leads the series 2–1`,
  );
});

test.each([
  ['system', ['de-DE', 'fr-CA', 'en-US'], 'fr-CA'],
  ['system', ['de-DE'], 'en'],
  ['fr', ['en-US'], 'fr'],
  ['en', ['fr-FR', 'en-GB'], 'en-GB'],
])(
  'the setting %s on a system in %j gives %s',
  (locale, systemTags, expected) => {
    expect(resolveLanguageTag(locale, systemTags)).toBe(expected);
  },
);

test.each([
  [5400000, '90:00'],
  [54001, '0:55'],
  [10000, '0:10'],
  [9901, '0:10'],
  [9900, '0:09.9'],
  [1, '0:00.1'],
  [0, '0:00'],
])('%i ms reads %s', (remainingMs, expected) => {
  expect(formatClock(remainingMs)).toBe(expected);
});

test.each([
  ['en-GB', '2027-01-07T23:50', 'Yesterday'],
  ['en-GB', '2027-01-01T12:00', '1 Jan'],
  ['fr', '2027-01-08T00:01', 'Aujourd’hui'],
  ['fr', '2027-01-01T12:00', '1er janv.'],
  ['fr', '2026-12-18T12:00', '18 déc. 2026'],
])('in %s, %s reads %s', (language, timestamp, expected) => {
  expect(
    formatDay(
      i18n.getFixedT(language),
      language,
      timestamp,
      '2027-01-08T00:10',
    ),
  ).toBe(expected);
});
