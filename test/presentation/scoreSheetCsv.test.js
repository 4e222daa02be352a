import {createScoreSheetFile} from 'components/History/scoreSheetCsv';
import {createI18n} from 'localization/i18n';
import GameSession from '../support/GameSession';

const listLines = (session, language = 'en') =>
  createScoreSheetFile(
    createI18n().getFixedT(language),
    session.game,
  ).text.split('\r\n');

test('has rounds down, players across, a byte-order mark and plain negative numbers', () => {
  const session = new GameSession({byRounds: true, names: ['Chloé', 'Ben, Jr']})
    .playRound(10, -3)
    .playRound(5, 0);
  expect(listLines(session)).toEqual([
    '\uFEFFRound,Chloé,"Ben, Jr"',
    '1,10,-3',
    '2,5,0',
    'Total,15,-3',
  ]);
});

test.each(['=1+1', '+A1', '-A1', '@A1'])('the name %s stays text', name => {
  expect(listLines(new GameSession({names: [name]}))[0]).toBe(
    `\uFEFFRound,"'${name}"`,
  );
});

test('uses the semicolon that French spreadsheets expect', () => {
  expect(listLines(new GameSession({mode: 'duel'}), 'fr')[1]).toBe(
    'Départ;8000;8000',
  );
});
