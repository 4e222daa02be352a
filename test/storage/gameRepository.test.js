import 'fake-indexeddb/auto';
import {createIndexedDbAdapter} from '../../web/services/indexedDbAdapter';
import GameSession from '../support/GameSession';
import {
  SETUP_VARIANTS,
  createItemPicker,
  pickRandomCommand,
} from '../support/randomCommands';
import TestDisk, {openSqliteAdapter} from '../support/TestDisk';

describe.each([
  ['SQLite', openSqliteAdapter],
  ['IndexedDB', createIndexedDbAdapter],
])('on %s', (_name, openAdapter) => {
  let disk;
  let repository;
  const saveSession = async session => {
    await repository.saveGame(session.getStoredGame());
    return session;
  };

  beforeEach(() => {
    disk = new TestDisk(openAdapter);
    repository = disk.openServices().gameRepository;
  });

  test.each(SETUP_VARIANTS)(
    'a $mode game saved after each action loads back equal (variant $#)',
    async setup => {
      const session = new GameSession(setup);
      const pickItem = createItemPicker(7);
      for (let index = 0; index < 60; index++) {
        await saveSession(
          session
            .advanceTime(700)
            .runCommand(...pickRandomCommand(session.game, pickItem)),
        );
      }
      expect(await disk.readGame('game-1')).toEqual(session.getStoredGame());
    },
  );

  test('a tap writes three rows in one batch', async () => {
    const session = await saveSession(
      new GameSession({playerCount: 12}).setScores(1, 2, 3),
    );
    await saveSession(session.tapCounter(5));
    expect(
      disk.batches.at(-1).map(([type, table]) => `${type} ${table}`),
    ).toEqual(['update games', 'update counter_values', 'create score_events']);
  });

  test('an unchanged game writes nothing', async () => {
    await saveSession(await saveSession(new GameSession()));
    expect(disk.batches).toHaveLength(1);
  });

  test('the save after a failed one writes everything owed', async () => {
    const session = await saveSession(new GameSession());
    disk.failsBatches = true;
    await expect(saveSession(session.setScores(5))).rejects.toThrow();
    disk.failsBatches = false;
    await saveSession(session.tapCounter(1));
    expect(await disk.readGame('game-1')).toEqual(session.getStoredGame());
  });

  test('a batch that fails part-way writes nothing', async () => {
    await saveSession(new GameSession());
    const rows = await disk.listAllRows();
    const invalidRow = {id: {}};
    await expect(
      disk.database.writeBatch([
        ['destroyPermanently', 'games', 'game-1'],
        ['create', 'players', invalidRow],
      ]),
    ).rejects.toBeDefined();
    expect(await disk.listAllRows()).toEqual(rows);
  });

  test('names are stored as typed', async () => {
    const names = ['O\'Neil"; --', 'Zoé 🎲', '007'];
    await saveSession(new GameSession({names}));
    expect(
      (await disk.readGame('game-1')).players.map(player => player.name),
    ).toEqual(names);
  });

  test('deleting a game leaves only the other games’ rows', async () => {
    await saveSession(new GameSession({id: 'kept'}).tapCounter(0));
    const keptRows = await disk.listAllRows();
    await saveSession(
      new GameSession({mode: 'flip'})
        .playRound(3, 4)
        .runCommand('recordRoll', {sides: 6, results: [1]}),
    );
    await repository.deleteGame('game-1');
    expect(await disk.listAllRows()).toEqual(keptRows);
    expect(disk.listDraftKeys()).toEqual([]);
  });

  test('pages list ongoing games first, newest first', async () => {
    await saveSession(new GameSession({id: 'old'}));
    await saveSession(
      new GameSession({id: 'finished'})
        .advanceTime(9000)
        .runCommand('finishGame'),
    );
    await saveSession(
      new GameSession({id: 'new'}).advanceTime(5000).tapCounter(0),
    );
    const firstPage = await repository.listSummaries({limit: 2});
    const secondPage = await repository.listSummaries({
      limit: 2,
      afterListKey: firstPage[1].listKey,
    });
    expect([firstPage, secondPage]).toMatchObject([
      [{id: 'new'}, {id: 'old'}],
      [{id: 'finished'}],
    ]);
  });

  test.each([
    ['damaged', 'games', 'game-1', {options: '{'}],
    ['damaged', 'counter_values', 'game-1.0.score', {value: 6}],
    ['damaged', 'score_events', 'game-1.1', {player_id: 'game-1.7'}],
    ['newer', 'games', 'game-1', {mode: 'ninth'}],
  ])(
    'a game is refused as %s, and left as it is, after %s %s gets %j',
    async (code, table, id, changes) => {
      await saveSession(new GameSession().setScores(5));
      await disk.updateRow(table, id, changes);
      const rows = await disk.listAllRows();
      await expect(disk.readGame('game-1')).rejects.toMatchObject({code});
      expect(await disk.listAllRows()).toEqual(rows);
    },
  );

  test('a damaged summary does not hide the other games', async () => {
    await saveSession(new GameSession({id: 'a'}));
    await saveSession(new GameSession({id: 'b'}));
    await disk.updateRow('games', 'b', {summary: 'null'});
    expect(await repository.listSummaries({limit: 5})).toMatchObject([
      {id: 'b', error: 'damaged'},
      {id: 'a', mode: 'standard'},
    ]);
  });

  test('a failed replacement keeps the old game and its drafts', async () => {
    const session = await saveSession(
      new GameSession({mode: 'flip'}).runCommand('setDraft', {
        seat: 0,
        value: 1,
      }),
    );
    const original = session.getStoredGame();
    disk.failsBatches = true;
    await expect(
      repository.replaceGames([session.playRound(9, 9).getStoredGame()]),
    ).rejects.toThrow();
    expect(await disk.readGame('game-1')).toEqual(original);
    expect(disk.listDraftKeys()).toHaveLength(1);
  });
});
