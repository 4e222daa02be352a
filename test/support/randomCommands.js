import {VALUE_MAX} from 'rules/limits';
import {getMode, hasClocks, isScoredByRounds} from 'rules/modes';
import {createFormFromGame, parseSetup} from 'rules/setup';
import {CATALOGS, buildForm} from './GameSession';

/** Setups that between them cover every mode and every kind of rule. */
export const SETUP_VARIANTS = [
  {
    mode: 'standard',
    playerCount: 3,
    start: '20',
    target: '40',
    doubling: true,
    extra1: 'Poison',
    timer: true,
  },
  {
    mode: 'standard',
    byRounds: true,
    lowestWins: true,
    roundLimit: '3',
    tapStep: '5',
  },
  {mode: 'duel', playerCount: 3},
  {mode: 'rift'},
  {mode: 'throne'},
  {
    mode: 'matchless',
    playerCount: 3,
    profiles: CATALOGS.decks.filter(({id}) =>
      ['raptors', 'buffy', 'elektra'].includes(id),
    ),
  },
  {mode: 'flip', playerCount: 3},
  {mode: 'emblems', playerCount: 4},
  {mode: 'blitz', baseMinutes: '0', baseSeconds: '20'},
  {
    mode: 'blitz',
    playerCount: 3,
    baseMinutes: '0',
    baseSeconds: '8',
    bonusType: 'delay',
  },
];

const AMOUNTS = [0, 1, -1, 7, -24, 50, -8000, VALUE_MAX, -2 * VALUE_MAX];

const buildEditedSetup = (game, pickItem) => {
  const form = createFormFromGame(game);
  const {players} = buildForm({
    mode: game.mode,
    playerCount: Math.min(
      getMode(game.mode).maxPlayers,
      form.players.length + pickItem([0, 1]),
    ),
  });
  form.players[0].name = pickItem(['', 'Zoé', '{{count}}']);
  return parseSetup({
    ...form,
    players: [...form.players, ...players.slice(form.players.length)],
  }).setup;
};

/** Returns [name, payload] for any command that the screens offer. `pickItem` chooses from an array. */
export const pickRandomCommand = (game, pickItem) => {
  if (game.finishedAt !== null) {
    return ['reopenGame', {}];
  }
  const mode = getMode(game.mode);
  const {seat, counters} = pickItem(game.players);
  const amount = pickItem(AMOUNTS);
  const face = pickItem([1, 2, 3, 4, 5, 6]);
  const commands = [
    ['undoLastAction', {}],
    ['undoLastAction', {}],
    ['redoNextAction', {}],
    [
      'undoToEvent',
      {sequence: pickItem([0, ...game.events.map(event => event.sequence)])},
    ],
    ['toggleTime', {}],
    ['recordRoll', {sides: 6, results: [face]}],
    ['setFirstPlayer', {seat}],
    pickItem([
      ['editGame', {setup: buildEditedSetup(game, pickItem)}],
      ['finishGame', {winnerSeat: seat, countsDrafts: isScoredByRounds(game)}],
      ['dismissEnding', {}],
      ['toggleReversed', {}],
      ['setSeating', {roundTable: true}],
    ]),
  ];
  if (hasClocks(game)) {
    const press = ['pressClock', {seat: game.activePlayerIndex}];
    commands.push(
      press,
      press,
      press,
      ['toggleTime', {}],
      ['pressClock', {seat}],
      ['adjustClock', {seat, deltaMs: amount}],
    );
  } else {
    const key = pickItem(Object.keys(counters));
    const step = [
      'stepCounter',
      {
        seat,
        key,
        kind: pickItem(['tap', 'swipe']),
        stepCount: pickItem([1, -1]),
      },
    ];
    const kind = pickItem(['set', 'add', 'dice', 'double', 'halve']);
    commands.push(
      ...Array(6).fill(step),
      ['changeCounters', {requests: [{seat, key, kind, amount}]}],
      [
        'correctRound',
        {seat, round: pickItem([1, game.currentRound]), value: amount},
      ],
      ...Array(2).fill([
        isScoredByRounds(game) ? 'confirmRound' : 'advanceTurn',
        {},
      ]),
    );
  }
  if (isScoredByRounds(game)) {
    commands.push(...Array(3).fill(['setDraft', {seat, value: amount}]), [
      'setDraft',
      {seat, value: null},
    ]);
  }
  if (mode.hasCustomOrder) {
    commands.push([
      'moveInTurnOrder',
      {seat, toIndex: pickItem(game.players).seat},
    ]);
  }
  if (mode.diceCount > 0) {
    commands.push(
      ['recordPlayerRoll', {seat, faces: Array(mode.diceCount).fill(face)}],
      ['toggleDieHold', {seat, dieIndex: face % mode.diceCount}],
    );
  }
  return pickItem(commands);
};

/** A deterministic pickItem, on the Park–Miller generator. */
export const createItemPicker = seed => {
  let state = (seed % 2147483646) + 1;
  return items => {
    state = (state * 48271) % 2147483647;
    return items[state % items.length];
  };
};
