const fs = require('node:fs');
const backup = require('../fixtures/version1/backup.json');
const storage = require('../fixtures/version1/storage.json');
const {expect, expectScores, test} = require('./support/fixtures');
const {countRows, seedStorage} = require('./support/indexedDb');

// Chromium caches the free space, so the quota must be set before the first write.
const setQuota = (app, server, quotaSize) =>
  app.cdp.send('Storage.overrideQuotaForOrigin', {
    origin: new URL(server.url).origin,
    quotaSize,
  });

const openSeededTab = (openTab, server, changeStorage) => {
  const seed = structuredClone(storage);
  changeStorage?.(seed);
  return openTab(({page}) => seedStorage(page, server.url, seed));
};

test('version 1 data opens whole', async ({openTab, server}) => {
  const app = await openSeededTab(openTab, server);
  await expectScores(app, [42, 8, 58, 0]);
  await app.tap('menu', 'open-settings');
  const exported = JSON.parse(
    fs.readFileSync(await app.downloadFile('backup'), 'utf8'),
  );
  expect(exported.games.sort((a, b) => a.id.localeCompare(b.id))).toMatchObject(
    backup.games,
  );
  expect(exported.preferences).toMatchObject(backup.preferences);
});

test.describe('with storage full', () => {
  let app;
  test.beforeEach(async ({openTab, server}) => {
    app = await openTab(tab => setQuota(tab, server, 1));
    await app.startGame();
    await expect(app.locate('toast')).toContainText('Storage is full');
    await app.tapCounter(0, 3);
  });

  test('play goes on through leaving and coming back', async () => {
    await app.tap('back', 'game-row');
    await app.tapCounter(0, 1);
    await expectScores(app, [4, 0]);
    await expect(app.locate('not-saved')).toBeVisible();
  });

  test('everything is written once there is room', async ({server}) => {
    await setQuota(app, server, undefined);
    await expect(app.locate('not-saved')).toHaveCount(0);
    await app.page.reload();
    await expectScores(app, [3, 0]);
  });

  test('a game can be deleted', async () => {
    await app.tap('back', 'delete-game', 'confirm');
    await expect(app.locate('game-row')).toHaveCount(0);
  });

  test('a second tab is declined, and the unsaved game stays', async ({
    openTab,
  }) => {
    await expect((await openTab()).locate('other-tab')).toContainText(
      'unsaved points',
    );
    await expectScores(app, [3, 0]);
  });
});

test('with no IndexedDB, a game is played in memory', async ({openTab}) => {
  const app = await openTab(({page}) =>
    page.addInitScript(() =>
      Object.defineProperty(window, 'indexedDB', {value: undefined}),
    ),
  );
  await app.startGame();
  await app.tapCounter(1, 2);
  await expectScores(app, [0, 2]);
  await expect(app.locate('not-saved')).toBeVisible();
});

test('a failed read is reported, and a retry finds every game', async ({
  openTab,
  server,
}) => {
  const app = await openTab(async ({page}) => {
    await seedStorage(page, server.url, storage);
    await page.addInitScript(() => {
      const {transaction} = IDBDatabase.prototype;
      window.repairStorage = () =>
        Object.assign(IDBDatabase.prototype, {transaction}) && null;
      IDBDatabase.prototype.transaction = () => {
        throw new DOMException('Simulated read failure', 'UnknownError');
      };
    });
  });
  await expect(app.locate('library-error')).toContainText('Nothing was erased');
  await app.page.evaluate(() => window.repairStorage());
  await app.tap('retry');
  await expect(app.locate('game-row')).toHaveCount(backup.games.length);
});

test('a damaged game is reported and kept, and the others open', async ({
  openTab,
  server,
}) => {
  const app = await openSeededTab(openTab, server, ({rows}) =>
    Object.assign(rows.games[0], {options: '{'}),
  );
  await expect(app.locate('toast')).toContainText('damaged');
  await app.locate('game-row').filter({hasText: 'Duel'}).tap();
  await expectScores(app, [6150, 4000], 'health');
  expect(await countRows(app.page, 'score_events')).toBe(
    storage.rows.score_events.length,
  );
});

test('data from a newer version is reported and kept', async ({
  openTab,
  server,
}) => {
  const app = await openSeededTab(openTab, server, ({keyValues}) =>
    Object.assign(keyValues, {schemaVersion: '2'}),
  );
  await expect(app.locate('library-error')).toContainText('newer Pipkeep');
  await app.startGame();
  await expect(app.locate('not-saved')).toBeVisible();
  expect(await countRows(app.page, 'games')).toBe(backup.games.length);
});

test('damaged settings fall back to their defaults', async ({
  openTab,
  server,
}) => {
  const app = await openSeededTab(openTab, server, ({keyValues}) =>
    Object.assign(keyValues, {settings: '{"theme'}),
  );
  await app.tap('menu', 'open-settings');
  await expect(app.locate('theme-option').first()).toBeChecked();
});

test.describe('with two tabs', () => {
  test.beforeEach(async ({app}) => {
    await app.startGame();
    await app.tapCounter(0, 3);
  });

  test('the newest takes over with all the data, and the other says so', async ({
    app,
    openTab,
  }) => {
    await expectScores(await openTab(), [3, 0]);
    await expect(app.locate('other-tab')).toContainText('open in another tab');
  });

  test('the first can take it back', async ({app, openTab}) => {
    const secondApp = await openTab();
    await secondApp.tapCounter(1, 2);
    await app.tap('other-tab-action');
    await expectScores(app, [3, 2]);
    await expect(secondApp.locate('other-tab')).toBeVisible();
  });

  test('a tab that does not answer loses the storage', async ({
    app,
    openTab,
  }) => {
    await expect(app.locate('bubble-0-score')).toHaveCount(0);
    await app.cdp.send('Debugger.enable');
    await app.cdp.send('Debugger.pause');
    await expectScores(await openTab(), [3, 0]);
    await app.cdp.send('Debugger.disable');
    await expect(app.locate('other-tab')).toBeVisible();
  });
});
