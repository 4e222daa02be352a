const {expect, test} = require('./support/fixtures');

const THEME_COUNT = 12;
const IDLE_OBSERVATION_MS = 500;

/** Runs in the page. Counts started animations and scheduled callbacks. */
const installActivityCounters = () => {
  window.activity = {animationCount: 0, callbackCount: 0};
  document.addEventListener(
    'animationstart',
    () => window.activity.animationCount++,
  );
  for (const name of ['setTimeout', 'setInterval', 'requestAnimationFrame']) {
    const schedule = window[name];
    window[name] = (callback, ...args) =>
      schedule(
        (...callbackArgs) => {
          window.activity.callbackCount++;
          callback(...callbackArgs);
        },
        ...args,
      );
  }
};

const countTapAnimations = async (app, tapCount, key) => {
  // Reanimated loads after the first screen.
  await app.page.waitForLoadState('networkidle');
  await app.page.evaluate(installActivityCounters);
  await app.tapCounter(0, tapCount, key);
  await app.page.waitForTimeout(IDLE_OBSERVATION_MS);
  return app.page.evaluate(() => window.activity.animationCount);
};

test('a tap animates by default', async ({app}) => {
  await app.startGame();
  expect(await countTapAnimations(app, 1)).toBeGreaterThan(0);
});

test('a clamped tap shakes', async ({app}) => {
  await app.startGame({mode: 'rift'});
  expect(await countTapAnimations(app, -1, 'hold')).toBe(1);
});

test('the animations switch stops all motion', async ({app}) => {
  await app.startGame();
  await app.tap('menu', 'open-settings', 'setting-animations', 'back');
  expect(await countTapAnimations(app, 1)).toBe(0);
});

test('the system’s reduced-motion setting stops all motion', async ({
  openTab,
}) => {
  const app = await openTab(({page}) =>
    page.emulateMedia({reducedMotion: 'reduce'}),
  );
  await app.startGame();
  expect(await countTapAnimations(app, 1)).toBe(0);
});

test('an idle board does no work in any theme', async ({openTab}) => {
  const app = await openTab(({page}) =>
    page.addInitScript(installActivityCounters),
  );
  const readActivity = () =>
    app.page.evaluate(() => ({
      ...window.activity,
      runningCount: document.getAnimations().length,
    }));
  await app.startGame();
  for (let index = 0; index < THEME_COUNT; index++) {
    await app.tap('menu', 'open-settings');
    await app.locate('theme-option').nth(index).tap();
    await app.tap('back');
    await app.tapCounter(0, 1);
    await app.locate('bubble-0-score').waitFor({state: 'detached'});
    await app.page.waitForTimeout(IDLE_OBSERVATION_MS);
    const activity = await readActivity();
    await app.page.waitForTimeout(IDLE_OBSERVATION_MS);
    expect(await readActivity()).toEqual({...activity, runningCount: 0});
  }
});

test('the theme and language reach the page and survive a reload', async ({
  app,
}) => {
  await app.tap('new-game', 'open-settings', 'locale-fr');
  await app.locate('theme-option').filter({hasText: 'Minuit'}).tap();
  await app.reloadPage();
  await expect(app.page.locator('html')).toHaveAttribute('lang', 'fr');
  await expect(app.page.locator('meta[name="theme-color"]')).toHaveAttribute(
    'content',
    '#000000',
  );
});

test('the wake lock is held in Play and released on Home', async ({app}) => {
  await app.page.evaluate(() => {
    window.heldLockCount = 0;
    navigator.wakeLock.request = async () => {
      window.heldLockCount++;
      return {release: () => window.heldLockCount--};
    };
  });
  const countHeldLocks = () => app.page.evaluate(() => window.heldLockCount);
  await app.startGame();
  await expect.poll(countHeldLocks).toBe(1);
  await app.tap('back');
  await expect.poll(countHeldLocks).toBe(0);
});

test('the tip link shows only when app.json has its address', async ({app}) => {
  await app.tap('new-game', 'open-settings');
  await expect(app.locate('about')).toContainText('not affiliated');
  await expect(app.locate('support')).toHaveCount(
    require('../../app.json').supportUrl ? 1 : 0,
  );
});

test.describe('on a French system', () => {
  test.use({locale: 'fr-CA'});

  test('the app starts in French', async ({app}) => {
    await expect(app.locate('new-game')).toContainText('Nouvelle partie');
  });
});
