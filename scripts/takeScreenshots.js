// Takes the README's screenshots from the dev server's sample games.
const {chromium} = require('@playwright/test');
const {AppDriver} = require('../test/browser/support/AppDriver');
const {
  PHONE_CONTEXT,
  VIEWPORTS,
  getLaunchOptions,
} = require('../test/browser/support/chromium');
const {resolveProjectPath} = require('./projectFiles');

const SETTLE_MS = 900;

const takeScreenshots = async () => {
  const {createServer} = await import('vite');
  const server = await (await createServer({logLevel: 'warn'})).listen();
  const browser = await chromium.launch(getLaunchOptions());
  const app = await AppDriver.attach(await browser.newPage(PHONE_CONTEXT));

  const saveScreenshot = async name => {
    await app.page.waitForTimeout(SETTLE_MS);
    await app.page.screenshot({
      path: resolveProjectPath(`docs/screenshots/${name}.png`),
    });
  };
  const tapText = (testId, text) =>
    app.locate(testId).filter({hasText: text}).first().tap();
  const openGame = async (modeName, themeName) => {
    await app.tap('open-settings');
    await tapText('theme-option', themeName);
    await app.tap('back');
    await tapText('game-row', modeName);
    await app.locate('player-0').waitFor();
  };

  await app.page.goto(`${server.resolvedUrls.local[0]}?sample`);
  await app.locate('open-settings').waitFor();
  await saveScreenshot('home');
  for (const [modeName, themeName] of [
    ['Throne', 'Daylight'],
    ['Flip', 'Felt'],
    ['Duel', 'Neon'],
  ]) {
    await openGame(modeName, themeName);
    await saveScreenshot(modeName.toLowerCase());
    await app.tap('back');
  }
  await app.page.setViewportSize(VIEWPORTS.tablet);
  await openGame('Standard', 'Daylight');
  await app.tap('history');
  await saveScreenshot('tablet');

  await browser.close();
  await server.close();
};

takeScreenshots();
