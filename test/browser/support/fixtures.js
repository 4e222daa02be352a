const {expect, test: baseTest} = require('@playwright/test');
const {AppDriver} = require('./AppDriver');
const {startStaticServer} = require('./staticServer');

const test = baseTest.extend({
  // Every test runs under a sub-path, the stricter case.
  basePath: '/games/pipkeep/',

  server: async ({basePath}, runTest) => {
    const server = await startStaticServer({basePath});
    await runTest(server);
    server.stopServer();
  },

  /** Opens the app in a new tab, after `prepareTab`. An uncaught error in any tab fails the test. */
  openTab: async ({context, server}, runTest) => {
    const errors = [];
    await runTest(async prepareTab => {
      const app = await AppDriver.attach(await context.newPage());
      app.page.on('pageerror', error => errors.push(error.message));
      await prepareTab?.(app);
      await app.page.goto(server.url);
      return app;
    });
    expect(errors).toEqual([]);
  },

  app: async ({openTab}, runTest) => runTest(await openTab()),
});

const expectScores = (app, scores, key = 'score') =>
  expect(app.locate(new RegExp(`^value-\\d+-${key}$`))).toHaveText(
    scores.map(score => String(score).replace('-', '−')),
  );

module.exports = {expect, expectScores, test};
