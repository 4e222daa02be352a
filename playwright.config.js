const {defineConfig} = require('@playwright/test');
const {
  PHONE_CONTEXT,
  getLaunchOptions,
} = require('./test/browser/support/chromium');

module.exports = defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/buildWebApp.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120000,
  expect: {timeout: 10000},
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    actionTimeout: 20000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
