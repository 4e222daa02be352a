import characters from 'assets/catalogs/characters.json';
import decks from 'assets/catalogs/decks.json';
import {applyCommand} from 'rules/commands';
import {createGame} from 'rules/game';
import {getMode, hasClocks, isScoredByRounds} from 'rules/modes';
import {parseSetup} from 'rules/setup';
import {convertToStoredGame} from 'rules/storedGame';
import {PLAYER_COLORS} from 'theme/playerColors';

const NAMES = ['Ana', 'Ben', 'Chloé', 'Dev', 'Eli'];
const DAY_MS = 24 * 60 * 60 * 1000;
const ACTION_INTERVAL_MS = 9000;

// `changes` are dealt to the seats in turn.
const SAMPLES = [
  {
    mode: 'standard',
    playerCount: 4,
    changes: [12, 9, 20, 4, 18, 16, 20, 10, 15, 12, 18, 7, -3],
  },
  {mode: 'duel', playerCount: 2, changes: [-1850, -2500, 0, -1500, 0]},
  {mode: 'rift', playerCount: 2, changes: [1, 2, 2, 1, 3, 1]},
  {
    mode: 'throne',
    playerCount: 2,
    profiles: characters,
    changes: [-7, -6, -5, 0],
  },
  {
    mode: 'matchless',
    playerCount: 2,
    profiles: [decks[2], decks[1]],
    changes: [-3, 0],
  },
  {
    mode: 'flip',
    playerCount: 5,
    changes: [
      41, 62, 30, 55, 0, 47, 78, 0, 31, 26, 54, 27, 66, 34, 32, 31, 0, 78,
    ],
  },
  {mode: 'emblems', playerCount: 4, changes: [2, 1, 7, 3, 2, 1]},
  {mode: 'blitz', playerCount: 2, changes: [0, 0, 0, 0, 0, 0, 0, 0]},
  {
    mode: 'standard',
    playerCount: 4,
    ageInDays: 1,
    changes: [
      12, 5, 20, 3, 18, 4, 2, 11, 0, 16, 18, 0, 15, 0, 0, 7, -3, 12, 18, 0, 28,
      29, 26, 26,
    ],
  },
  {
    mode: 'flip',
    playerCount: 3,
    ageInDays: 5,
    changes: [40, 78, 22, 51, 66, 0, 35, 70, 61],
  },
  {mode: 'rift', playerCount: 2, ageInDays: 11, changes: [3, 2, 3, 3, 2, 1]},
];

const listCommands = (game, amount, index) => {
  const seat = index % game.players.length;
  if (hasClocks(game)) {
    return [['pressClock', {seat: game.activePlayerIndex}]];
  }
  if (isScoredByRounds(game)) {
    const isLastSeat = seat === game.players.length - 1;
    return [
      ['setDraft', {seat, value: amount, isBust: amount === 0}],
      ...(isLastSeat ? [['confirmRound']] : []),
    ];
  }
  const keys = getMode(game.mode).scoreKeys.filter(
    key => key in game.players[seat].counters,
  );
  return [
    [
      'changeCounters',
      {requests: [{seat, key: keys[index % keys.length], kind: 'add', amount}]},
    ],
    ['advanceTurn'],
  ];
};

const buildSampleGame = (
  {mode, playerCount, profiles = [], changes, ageInDays = 0},
  sampleIndex,
) => {
  const startMs =
    Date.now() -
    ageInDays * DAY_MS -
    (sampleIndex + 2) * 40 * ACTION_INTERVAL_MS;
  let monotonicMs = 0;
  const advanceTime = () => {
    monotonicMs += ACTION_INTERVAL_MS;
    return {at: new Date(startMs + monotonicMs).toISOString(), monotonicMs};
  };
  const players = NAMES.slice(0, playerCount).map((name, seat) => ({
    name,
    color: PLAYER_COLORS[seat],
    profile: profiles[seat] ?? null,
    values: {},
  }));
  let game = createGame(
    parseSetup({mode, values: {}, players}).setup,
    `sample-${sampleIndex}`,
    advanceTime(),
  );
  const runCommand = ([name, payload = {}]) => {
    game = applyCommand(game, name, payload, advanceTime());
  };
  changes.forEach((amount, index) =>
    listCommands(game, amount, index).forEach(runCommand),
  );
  if (ageInDays > 0) {
    runCommand(['finishGame']);
  }
  return convertToStoredGame(game, advanceTime());
};

/** Adds the samples that are not stored yet. */
export const addSampleGames = async gameRepository => {
  const storedIds = (await gameRepository.listAllSummaries()).map(({id}) => id);
  await gameRepository.replaceGames(
    SAMPLES.map(buildSampleGame).filter(({id}) => !storedIds.includes(id)),
  );
};
