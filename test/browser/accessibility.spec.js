const {AxeBuilder} = require('@axe-core/playwright');
const {TOUR_MODES, openFixtureGame, runTour} = require('./support/appTour');
const {VIEWPORTS} = require('./support/chromium');
const {expect, expectScores, test} = require('./support/fixtures');

const TAB_COUNT_MAX = 60;

const expectNoViolations = async ({page}, description) => {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  expect
    .soft(
      violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`),
      description,
    )
    .toEqual([]);
};

/** Presses Tab until `testId` has the focus, then presses `keys`. */
const pressKeysOn = async ({page}, testId, ...keys) => {
  for (
    let count = 0;
    (await page.evaluate(() => document.activeElement.dataset.testid)) !==
    testId;
    count++
  ) {
    expect(count, `Tab reaches ${testId}`).toBeLessThan(TAB_COUNT_MAX);
    await page.keyboard.press('Tab');
  }
  for (const key of keys) {
    await page.keyboard.press(key);
  }
};

for (const mode of TOUR_MODES) {
  test(`axe finds no violation on the ${mode} tour`, async ({
    openTab,
    server,
  }) => {
    const app = await openFixtureGame(openTab, server, mode, {
      animations: false,
    });
    await runTour(app, mode, description =>
      expectNoViolations(app, description),
    );
  });
}

test('axe finds no violation on an empty Home, in Restore or with a toast', async ({
  app,
}) => {
  await app.locate('home-empty').waitFor();
  await expectNoViolations(app, 'empty Home');
  await app.tap('new-game', 'open-settings', 'setting-animations', 'backup');
  await app.locate('toast').waitFor();
  await expectNoViolations(app, 'toast');
  await app.chooseBackup('test/fixtures/version1/backup.json');
  await app.locate('confirm').waitFor();
  await expectNoViolations(app, 'Restore');
});

test('a roll reaches the live region once', async ({app}) => {
  await app.startGame();
  await app.tap('dice', 'dice-more', 'dice-roll');
  await expect(app.page.getByRole('log').locator('p')).toHaveText([
    /^2 × d6: \d, \d\. Sum \d+$/,
  ]);
});

test.describe('on a desktop', () => {
  test.use({viewport: VIEWPORTS.tablet, isMobile: false});

  test('a whole game is played by keyboard', async ({app}) => {
    await app.locate('new-game').waitFor();
    await pressKeysOn(app, 'new-game', 'Enter');
    await pressKeysOn(app, 'player-name-1', 'B', 'o');
    await pressKeysOn(app, 'option-timer', 'Space');
    await pressKeysOn(app, 'start-game', 'Enter');
    await pressKeysOn(
      app,
      'counter-0-score',
      'ArrowUp',
      'ArrowUp',
      'ArrowDown',
    );
    await pressKeysOn(app, 'counter-1-score', 'Enter');
    await expect(app.locate('entry-input')).toBeFocused();
    await pressKeysOn(app, 'entry-input', '2', '5', 'Enter');
    await app.waitForSheetToClose();
    await pressKeysOn(app, 'next-turn', 'Space');
    await expect(app.page.getByRole('heading')).toHaveText('Turn 2 · Bo');
    await pressKeysOn(app, 'menu', 'Enter');
    await pressKeysOn(app, 'finish', 'Enter');
    await expect(app.locate('result')).toContainText('Bo wins25 points');
  });

  test('undo and redo have their usual keys', async ({app}) => {
    await app.startGame();
    await pressKeysOn(app, 'counter-0-score', 'ArrowUp', 'Control+z');
    await expectScores(app, [0, 0]);
    await app.page.keyboard.press('Control+Shift+z');
    await expectScores(app, [1, 0]);
  });

  test('Escape closes a sheet and returns the focus', async ({app}) => {
    await app.startGame();
    await pressKeysOn(app, 'counter-1-score', 'Enter');
    await expect(app.locate('entry-input')).toBeFocused();
    await app.page.keyboard.press('Escape');
    await expect(app.locate('counter-1-score')).toBeFocused();
  });

  test('a sheet holds the focus', async ({app}) => {
    await app.startGame();
    await pressKeysOn(app, 'menu', 'Enter');
    await pressKeysOn(app, 'finish', ...Array(12).fill('Tab'));
    await expect(app.page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  });

  test('a mouse steps a counter', async ({app}) => {
    await app.startGame();
    const {x, y} = await app.getPoint('counter-0-score', 0.5, 0.75);
    await app.page.mouse.dblclick(x, y);
    await expectScores(app, [-2, 0]);
  });

  test('History docks beside a live board', async ({app}) => {
    await app.startGame();
    await app.tap('history');
    await app.locate('dock').waitFor();
    await app.tapCounter(1, 3);
    await expect(app.locate('history-event')).toHaveText([/\+3/]);
    await expectNoViolations(app, 'dock');
  });
});
