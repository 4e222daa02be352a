import {parseSetup} from 'rules/setup';
import {parseInteger} from 'rules/textInput';
import {buildForm} from '../support/GameSession';

describe('parseInteger', () => {
  test.each([
    ['250', 250],
    ['  +25 ', 25],
    ['-24', -24],
    ['−24', -24],
    ['– 24', -24],
    ['1 850', 1850],
    ['1\u00A0850', 1850],
    ['1\u202F850', 1850],
    ['20+50+7', 77],
    ['20 + 50 − 7', 63],
    ['007', 7],
    ['-0', 0],
    ['100000000000000000001-100000000000000000000', 1],
  ])('reads %j as %i', (text, value) => {
    expect(parseInteger(text)).toEqual({value});
  });

  test.each([
    [' ', 'empty'],
    ['abc', 'notNumber'],
    ['1e3', 'notNumber'],
    ['2.5', 'fraction'],
    ['1,850', 'fraction'],
    ['1/2', 'fraction'],
    ['½', 'fraction'],
    ['−', 'incomplete'],
    ['5+', 'incomplete'],
    ['--5', 'incomplete'],
    ['20 5', 'missingSign'],
    ['1'.repeat(201), 'tooLong'],
  ])('refuses %j as %s', (text, code) => {
    expect(parseInteger(text).error.code).toBe(code);
  });
});

describe('parseSetup', () => {
  const listErrorCodes = form =>
    parseSetup(form).errors.map(({error}) => error.code);

  test('trims names and leaves a blank one to the default', () => {
    const {setup} = parseSetup(buildForm({names: ['  Ana ', '   ']}));
    expect(setup.players.map(player => player.name)).toEqual(['Ana', null]);
  });

  test('counts an emoji as one character', () => {
    expect(listErrorCodes(buildForm({names: ['🎲'.repeat(20)]}))).toEqual([]);
  });

  test.each([
    ['tooLong', {names: ['x'.repeat(21)]}],
    ['range', {start: '1000000'}],
    ['fraction', {start: '1.5'}],
    ['targetEqualsStart', {start: '10', target: '10'}],
    ['empty', {mode: 'duel', start: ''}],
    ['playerCount', {mode: 'duel', playerCount: 5}],
    ['playerCount', {mode: 'throne', playerCount: 1}],
    ['zeroBase', {mode: 'blitz', baseMinutes: '0'}],
    ['zeroBase', {mode: 'blitz', playerValues: [{baseSeconds: '0'}]}],
  ])('reports %s for %j', (code, parameters) => {
    expect(listErrorCodes(buildForm(parameters))).toEqual([code]);
  });

  test('needs a character for each Throne player', () => {
    expect(listErrorCodes({...buildForm(), mode: 'throne'})).toEqual([
      'missingProfile',
      'missingProfile',
    ]);
  });

  test.each([
    ['duel', 2, true],
    ['duel', 3, false],
    ['blitz', 2, true],
    ['standard', 2, false],
  ])(
    'in %s with %i players, face-to-face starts as %s',
    (mode, playerCount, expected) => {
      expect(
        parseSetup(buildForm({mode, playerCount})).setup.options.faceToFace,
      ).toBe(expected);
    },
  );
});
