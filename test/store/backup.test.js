import {
  closeRestore,
  confirmRestore,
  exportBackup,
  setDraft,
  startRestore,
  updateSettings,
} from 'store/actions';
import {selectRestore, selectSettings} from 'store/selectors';
import version1Backup from '../fixtures/version1/backup.json';
import {
  advanceTime,
  installFakeTimers,
  launchStore,
} from '../support/storeHarness';

const VERSION_1_TEXT = JSON.stringify(version1Backup);

installFakeTimers();

let app;
beforeEach(async () => {
  app = await launchStore();
});

const exportText = async source => {
  source.dispatch(exportBackup());
  await advanceTime(300);
  return source.services.files.saveFile.mock.lastCall[0].text;
};

const chooseFile = async (target, text, byteCount = text.length) => {
  target.services.files.pickFile.mockResolvedValue({
    byteCount,
    readText: async () => text,
  });
  target.dispatch(startRestore());
  await advanceTime(300);
  return target.selectValue(selectRestore);
};

const restoreText = async (target, text) => {
  await chooseFile(target, text);
  target.dispatch(confirmRestore());
  await advanceTime(300);
  return target.selectValue(selectRestore);
};

const readFixtureGames = target =>
  Promise.all(version1Backup.games.map(({id}) => target.disk.readGame(id)));

test.each([
  ['as exported', VERSION_1_TEXT],
  [
    'with its games’ timestamps respelled',
    JSON.stringify(version1Backup, (key, value) =>
      key === 'at' || key === 'updatedAt'
        ? value.replace('Z', '+00:00')
        : value,
    ),
  ],
  [
    'saved again with a byte-order mark, tabs and CRLF',
    `\uFEFF${JSON.stringify(version1Backup, null, '\t').replaceAll('\n', '\r\n')}\r\n`,
  ],
])('a version 1 backup %s restores whole', async (_description, text) => {
  await restoreText(app, text);
  expect(await readFixtureGames(app)).toMatchObject(version1Backup.games);
  expect(JSON.parse(await exportText(app)).preferences).toMatchObject(
    version1Backup.preferences,
  );
});

test('a backup includes a draft in a game that could not be saved', async () => {
  app.disk.setFull(true);
  app.startGame({mode: 'flip'});
  app.dispatch(setDraft({seat: 1, value: 31}));
  expect(JSON.parse(await exportText(app)).games).toMatchObject([
    {drafts: {1: {1: {value: 31}}}},
  ]);
});

test('a backup that skips a damaged game says so', async () => {
  await restoreText(app, VERSION_1_TEXT);
  await app.disk.updateRow('games', version1Backup.games[0].id, {options: '{'});
  expect(JSON.parse(await exportText(app)).games).toHaveLength(
    version1Backup.games.length - 1,
  );
  expect(app.listNoticeKeys()).toEqual(['backup.savedPartly']);
});

describe('restore', () => {
  test('says what it will add', async () => {
    expect(await chooseFile(app, VERSION_1_TEXT)).toEqual({
      phase: 'confirming',
      counts: {
        addedCount: version1Backup.games.length,
        updatedCount: 0,
        keptCount: 0,
      },
    });
  });

  test('writes nothing if cancelled', async () => {
    await chooseFile(app, VERSION_1_TEXT);
    app.dispatch(closeRestore());
    app.dispatch(confirmRestore());
    await advanceTime(300);
    expect(await app.disk.listAllRows()).toEqual([]);
  });

  test('changes nothing the second time', async () => {
    await restoreText(app, VERSION_1_TEXT);
    const rows = await app.disk.listAllRows();
    expect((await restoreText(app, VERSION_1_TEXT)).counts).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
    });
    expect(await app.disk.listAllRows()).toEqual(rows);
  });

  test('never replaces a newer game with an older one', async () => {
    app.startGame();
    const olderText = await exportText(app);
    app.tapCounter(0);
    await restoreText(app, olderText);
    expect(app.getGame().players[0].counters.score).toBe(1);
  });

  test('replaces the open game with a newer copy, which then saves normally', async () => {
    app.startGame();
    app.tapCounter(0);
    const backup = JSON.parse(await exportText(app));
    backup.games[0].updatedAt = '2099-01-01T00:00:00.000Z';
    app.tapCounter(0);
    await restoreText(app, JSON.stringify(backup));
    app.tapCounter(1);
    expect(
      (await app.relaunchStore())
        .getGame()
        .players.map(player => player.counters.score),
    ).toEqual([1, 1]);
  });

  test('keeps a setting already chosen on this device', async () => {
    app.dispatch(updateSettings({themeId: 'ember'}));
    await restoreText(app, VERSION_1_TEXT);
    expect(app.selectValue(selectSettings)).toMatchObject({
      themeId: 'ember',
      haptics: false,
    });
  });

  test('adds nothing when the write fails', async () => {
    app.disk.failsBatches = true;
    expect(await restoreText(app, VERSION_1_TEXT)).toMatchObject({
      phase: 'failed',
      error: 'notWritten',
    });
    expect([
      ...(await app.disk.listAllRows()),
      ...app.disk.listDraftKeys(),
    ]).toEqual([]);
    expect(app.selectValue(selectSettings).haptics).toBe(true);
  });
});

describe('a refused file', () => {
  const changeLastGame = changes =>
    JSON.stringify({
      ...version1Backup,
      games: [
        ...version1Backup.games,
        {...version1Backup.games[0], ...changes},
      ],
    });

  test.each([
    ['empty', 'is blank', ' \n'],
    ['notBackup', 'is not JSON', 'Round,Ana,Ben'],
    ['notBackup', 'is other JSON', '{"games":[]}'],
    ['notBackup', 'is null', 'null'],
    [
      'malformed',
      'has a damaged setting',
      VERSION_1_TEXT.replace('"haptics":false', '"haptics":7'),
    ],
    ['malformed', 'is cut short', VERSION_1_TEXT.slice(0, 5000)],
    [
      'newer',
      'has a later version',
      JSON.stringify({...version1Backup, version: 2}),
    ],
    ['newer', 'has an unknown mode', changeLastGame({mode: 'ninth'})],
    ['damaged', 'has a game with no players', changeLastGame({players: []})],
    [
      'damaged',
      'has a log that does not match its scores',
      changeLastGame({events: []}),
    ],
    ['damaged', 'has an impossible round', changeLastGame({currentRound: 1e9})],
  ])('gets the error %s if it %s', async (error, _description, text) => {
    expect(await chooseFile(app, text)).toMatchObject({phase: 'failed', error});
  });

  test('over 100 MB is refused by its size', async () => {
    expect(await chooseFile(app, VERSION_1_TEXT, 100000001)).toMatchObject({
      error: 'tooLarge',
    });
  });
});
