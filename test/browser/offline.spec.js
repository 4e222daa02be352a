const fs = require('node:fs');
const path = require('node:path');
const {setTimeout: sleep} = require('node:timers/promises');
const {AppDriver, SAVE_DEADLINE_MS} = require('./support/AppDriver');
const {expect, expectScores, test} = require('./support/fixtures');
const {KillableBrowser} = require('./support/KillableBrowser');
const {BUILD_DIRECTORY, startStaticServer} = require('./support/staticServer');

test.describe('on a persistent profile', () => {
  let browser;
  test.beforeEach(() => {
    browser = new KillableBrowser();
  });
  test.afterEach(() => browser.dispose());

  test('with the server gone, 40 taps survive SIGKILL', async ({server}) => {
    await (await browser.launchApp(server.url)).waitForServiceWorker();
    await browser.context.close();
    server.stopServer();

    const app = await browser.launchApp(server.url);
    const killBrowser = await browser.prepareKill();
    await app.startGame();
    await app.tapCounter(0, 40);
    await sleep(SAVE_DEADLINE_MS);
    await killBrowser();
    await expectScores(await browser.launchApp(server.url), [40, 0]);
  });

  test('a stored game can be deleted while the quota is exceeded', async ({
    server,
  }) => {
    const firstApp = await browser.launchApp(server.url);
    await firstApp.startGame();
    await firstApp.tap('back');
    await firstApp.reloadPage();
    await browser.context.close();

    const app = await browser.launchContext();
    await app.cdp.send('Storage.overrideQuotaForOrigin', {
      origin: new URL(server.url).origin,
      quotaSize: 1,
    });
    await app.page.goto(server.url);
    await app.tap('delete-game', 'confirm');
    await app.reloadPage();
    await expect(app.locate('home-empty')).toBeVisible();
  });

  test('Chromium reports the app installable', async ({server}) => {
    const app = await browser.launchApp(server.url);
    await app.waitForServiceWorker();
    expect(await app.cdp.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
  });
});

test('after one visit, every file of the build loads with the server gone', async ({
  app,
  server,
}) => {
  await app.waitForServiceWorker();
  server.stopServer();
  const failedUrls = [];
  app.page.on('requestfailed', request => failedUrls.push(request.url()));
  await app.page.reload();
  await app.startGame({mode: 'throne', profiles: ['monk', 'loki']});
  await app.finishGame();
  const scripts = fs
    .readdirSync(path.join(BUILD_DIRECTORY, 'assets'))
    .filter(name => name.endsWith('.js'));
  await app.page.evaluate(
    `Promise.all(${JSON.stringify(scripts)}.map(name => import('./assets/' + name).then(() => {})))`,
  );
  await app.page.evaluate(() =>
    Promise.all([...document.fonts].map(font => font.load())).then(() => {}),
  );
  expect(failedUrls).toEqual([]);
});

test('a new version waits for a later start', async ({
  context,
  page,
}, testInfo) => {
  const directory = testInfo.outputPath('site');
  fs.cpSync(BUILD_DIRECTORY, directory, {recursive: true});
  const server = await startStaticServer({directory});
  const replaceInFile = (name, pattern, replacement) => {
    const filePath = path.join(directory, name);
    fs.writeFileSync(
      filePath,
      fs.readFileSync(filePath, 'utf8').replace(pattern, replacement),
    );
  };
  const app = await AppDriver.attach(page);
  await page.goto(server.url);
  await app.waitForServiceWorker();
  await app.startGame();

  replaceInFile('index.html', '<title>Pipkeep', '<title>Next version');
  replaceInFile('sw.js', /(url:"index.html",revision:")/, '$1next');
  await page.evaluate(async () => {
    await (await navigator.serviceWorker.ready).update();
  });
  await expect
    .poll(() =>
      page.evaluate(
        async () => (await navigator.serviceWorker.ready).waiting?.state,
      ),
    )
    .toBe('installed');
  await app.tapCounter(0, 2);
  await expect(page).toHaveTitle('Pipkeep');

  await sleep(SAVE_DEADLINE_MS);
  let nextApp = app;
  await expect(async () => {
    await nextApp.page.close();
    nextApp = await AppDriver.attach(await context.newPage());
    await nextApp.page.goto(server.url);
    expect(await nextApp.page.title()).toBe('Next version');
  }).toPass();
  await expectScores(nextApp, [2, 0]);
  server.stopServer();
});

test('the app asks the browser to keep its storage', async ({openTab}) => {
  const {page} = await openTab(app =>
    app.page.addInitScript(() => {
      navigator.storage.persist = () =>
        Object.assign(window, {isPersistRequested: true});
    }),
  );
  await expect
    .poll(() => page.evaluate(() => window.isPersistRequested))
    .toBe(true);
});

test('the app requests nothing but its own files', async ({
  context,
  openTab,
  server,
}) => {
  const urls = [];
  context.on('request', request => urls.push(request.url()));
  const app = await openTab();
  await app.startGame({mode: 'matchless', profiles: ['alice', 'loki']});
  await app.tap('menu', 'open-settings');
  await app.waitForServiceWorker();
  expect(urls.filter(url => !url.startsWith(server.url))).toEqual([]);
});

test('the Content-Security-Policy blocks a request to another origin', async ({
  app,
}) => {
  const otherServer = await startStaticServer();
  const directive = await app.page.evaluate(
    url =>
      new Promise(resolve => {
        document.addEventListener('securitypolicyviolation', event =>
          resolve(event.violatedDirective),
        );
        fetch(url, {mode: 'no-cors'}).then(
          () => resolve('none'),
          () => {},
        );
      }),
    otherServer.url,
  );
  otherServer.stopServer();
  expect(directive).toBe('connect-src');
});
