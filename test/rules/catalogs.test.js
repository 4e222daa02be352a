import {searchProfiles} from 'rules/catalogSearch';
import {parseCustomProfile} from 'rules/customProfile';
import {listCounters} from 'rules/modes';
import {listRevivalRequests, resolveDeck} from 'rules/modes/matchless';
import {isOut} from 'rules/standings';
import {parseStoredGame} from 'rules/storedGame';
import GameSession, {CATALOGS} from '../support/GameSession';

const {characters, decks} = CATALOGS;

const createDeckSession = (deckId, values) =>
  new GameSession({
    mode: 'matchless',
    profiles: [decks.find(({id}) => id === deckId)],
    playerValues: [values],
  });

const isFirstPlayerOut = ({game}) => isOut(game, game.players[0]);

test('the catalogs hold 44 characters, 2 bosses and 74 decks, with distinct ids', () => {
  const countIds = profiles => new Set(profiles.map(({id}) => id)).size;
  expect(countIds(characters.filter(({isBoss}) => !isBoss))).toBe(44);
  expect(countIds(characters)).toBe(46);
  expect(countIds(decks)).toBe(74);
});

test.each([
  ['throne', characters],
  ['matchless', decks],
])('every entry starts a %s game that is stored whole', (mode, profiles) => {
  for (const profile of profiles) {
    const storedGame = new GameSession({
      mode,
      profiles: [profile],
    }).getStoredGame();
    expect(storedGame.players[0].counters.health).toBe(profile.startHealth);
    expect(parseStoredGame(storedGame)).toEqual(storedGame);
  }
});

describe('special decks', () => {
  test('several heroes are out only when all are at 0', () => {
    const session = createDeckSession('raptors')
      .changeCounter(0, 'set', 0)
      .changeCounter(0, 'set', 0, 'health2');
    expect(isFirstPlayerOut(session)).toBe(false);
    expect(
      isFirstPlayerOut(session.changeCounter(0, 'set', 0, 'health3')),
    ).toBe(true);
  });

  test('Buffy takes one sidekick', () => {
    const counters = listCounters(
      createDeckSession('buffy', {variant: 'xander'}).game,
      0,
    );
    expect(counters.filter(({role}) => role === 'sidekick')).toMatchObject([
      {name: 'Xander', start: 6},
    ]);
  });

  test('Triss can be the hero, with Yennefer as sidekick', () => {
    const [player] = createDeckSession('yennefer-triss', {variant: 'triss'})
      .game.players;
    expect(resolveDeck(player)).toMatchObject({
      name: 'Triss',
      sidekicks: [{name: 'Yennefer'}],
    });
  });

  test('Sun Wukong’s clones start off the board', () => {
    expect(
      createDeckSession('sun-wukong').game.players[0].counters,
    ).toMatchObject({sidekick0: 0, sidekick1: 0, sidekick2: 0});
  });

  test('Elektra returns once at 9', () => {
    const session = createDeckSession('elektra').setScores(0);
    expect(isFirstPlayerOut(session)).toBe(false);
    session.runCommand('changeCounters', {
      requests: listRevivalRequests(session.game.players[0]),
    });
    expect(session.listScores()[0]).toBe(9);
    expect(isFirstPlayerOut(session.setScores(0))).toBe(true);
  });
});

describe('search', () => {
  test.each([
    ['MEDUSE', 'Medusa'],
    ['spiderman', 'Spider-Man'],
    ['t rex', 'T. Rex'],
    ["l'homme invisible", 'Invisible Man'],
    ['soeurs fatales', 'The Wayward Sisters'],
    ['bigfoot', 'Bigfoot'],
    ['merlin', 'King Arthur'],
  ])('%j finds %s first', (query, expected) => {
    expect(searchProfiles(decks, query)[0].name).toBe(expected);
  });

  test('matches the set', () => {
    expect(searchProfiles(characters, 'xmen')).toHaveLength(8);
  });
});

describe('a described deck', () => {
  test('repeats its sidekick', () => {
    const {profile} = parseCustomProfile('decks', {
      values: {name: 'Mine', sidekickName: 'Imp', sidekickCount: '2'},
      color: '#112233',
    });
    expect(profile.sidekicks).toEqual(Array(2).fill({name: 'Imp', health: 1}));
  });

  test('needs a name', () => {
    expect(parseCustomProfile('decks', {values: {}}).errors).toMatchObject([
      {key: 'name', error: {code: 'missingName'}},
    ]);
  });
});
