const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {chromium} = require('@playwright/test');
const {AppDriver} = require('./AppDriver');
const {PHONE_CONTEXT, getLaunchOptions} = require('./chromium');

/** Chromium on a profile directory that outlives the process. */
class KillableBrowser {
  profileDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'pipkeep-profile-'));

  async launchContext() {
    this.context = await chromium.launchPersistentContext(
      this.profileDirectory,
      {...getLaunchOptions(), ...PHONE_CONTEXT},
    );
    return AppDriver.attach(this.context.pages()[0]);
  }

  async launchApp(url) {
    const app = await this.launchContext();
    await app.page.goto(url);
    return app;
  }

  /** Returns a function that sends SIGKILL to every process of this browser at once. */
  async prepareKill() {
    const session = await this.context.browser().newBrowserCDPSession();
    const {processInfo} = await session.send('SystemInfo.getProcessInfo');
    const {id} = processInfo.find(({type}) => type === 'browser');
    return () => {
      const closed = this.context.waitForEvent('close');
      // Playwright starts the browser as the leader of its own process group.
      process.kill(-id, 'SIGKILL');
      return closed;
    };
  }

  async dispose() {
    await this.context?.close();
    fs.rmSync(this.profileDirectory, {
      recursive: true,
      force: true,
      maxRetries: 5,
    });
  }
}

module.exports = {KillableBrowser};
