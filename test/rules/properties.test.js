import fc from 'fast-check';
import {canRedo, canUndo} from 'rules/eventLog';
import {listCounters} from 'rules/modes';
import {buildScoreSheet, listStartScores} from 'rules/scoreSheet';
import {parseStoredGame} from 'rules/storedGame';
import GameSession from '../support/GameSession';
import {
  SETUP_VARIANTS,
  createItemPicker,
  pickRandomCommand,
} from '../support/randomCommands';

const COMMAND_SEEDS = fc.array(fc.noBias(fc.nat()), {
  maxLength: 80,
  size: 'max',
});

const playRandomGame = (setup, seeds) => {
  const session = new GameSession(setup);
  for (const pickItem of seeds.map(createItemPicker)) {
    session
      .advanceTime(pickItem([0, 200, 2000]))
      .runCommand(...pickRandomCommand(session.game, pickItem));
  }
  return session.runCommand('reopenGame');
};

const repeatCommand = (session, name, canRepeat) => {
  while (canRepeat(session.game)) {
    session.runCommand(name);
  }
  return session;
};

const getPosition = ({game}) => ({
  counters: game.players.map(player => player.counters),
  turn: game.currentTurn,
  round: game.currentRound,
  seat: game.activePlayerIndex,
});

const listStartCounters = game =>
  game.players.map(({seat}) =>
    Object.fromEntries(
      listCounters(game, seat).map(({key, start}) => [key, start]),
    ),
  );

describe.each(SETUP_VARIANTS)(
  'after random actions in $mode (variant $#)',
  setup => {
    const assertProperty = check =>
      fc.assert(
        fc.property(COMMAND_SEEDS, seeds => {
          check(playRandomGame(setup, seeds));
        }),
        {seed: 20270108, numRuns: 40},
      );

    test('values stay in range', () => {
      assertProperty(({game}) => {
        for (const {seat, counters} of game.players) {
          expect(
            listCounters(game, seat).filter(
              ({key, min, max}) =>
                !(counters[key] >= min && counters[key] <= max),
            ),
          ).toEqual([]);
        }
      });
    });

    test('the log’s deltas add up to the values', () => {
      assertProperty(({game}) => {
        const counters = listStartCounters(game);
        for (const {seat, key, oldValue, newValue, undone} of game.events) {
          if (!undone && key in counters[seat]) {
            counters[seat][key] += newValue - oldValue;
          }
        }
        expect(counters).toEqual(game.players.map(player => player.counters));
      });
    });

    test('the score sheet adds up to the scores', () => {
      assertProperty(session => {
        const rows = buildScoreSheet(session.game);
        const totals = listStartScores(session.game).map((start, seat) =>
          rows.reduce((sum, row) => sum + (row.scores[seat] ?? 0), start),
        );
        expect(totals).toEqual(session.listScores());
      });
    });

    test('undoing everything gives the starting position', () => {
      assertProperty(session => {
        expect(
          getPosition(repeatCommand(session, 'undoLastAction', canUndo)),
        ).toEqual({
          counters: listStartCounters(session.game),
          turn: 1,
          round: 1,
          seat: 0,
        });
      });
    });

    test('redoing everything gives the last position', () => {
      assertProperty(session => {
        const expected = getPosition(
          repeatCommand(session, 'redoNextAction', canRedo),
        );
        repeatCommand(session, 'undoLastAction', canUndo);
        expect(
          getPosition(repeatCommand(session, 'redoNextAction', canRedo)),
        ).toEqual(expected);
      });
    });

    test('the stored form passes validation unchanged', () => {
      assertProperty(session => {
        const storedGame = session.getStoredGame();
        expect(parseStoredGame(JSON.parse(JSON.stringify(storedGame)))).toEqual(
          storedGame,
        );
      });
    });
  },
);
