const {setTimeout: sleep} = require('node:timers/promises');

const LONG_PRESS_MS = 700;
const SAVE_DEADLINE_MS = 300;

/** Drives the app through its test ids, with real touches sent over the DevTools protocol. */
class AppDriver {
  static async attach(page) {
    return new AppDriver(page, await page.context().newCDPSession(page));
  }

  constructor(page, cdp) {
    this.page = page;
    this.cdp = cdp;
  }

  /** Screens lower in the stack stay in the DOM, so only visible elements match. */
  locate(testId) {
    return this.page.getByTestId(testId).filter({visible: true});
  }

  async tap(...testIds) {
    for (const testId of testIds) {
      await this.locate(testId).tap();
    }
  }

  async fillField(testId, text) {
    await this.locate(testId).fill(text);
  }

  async waitForSheetToClose() {
    await this.page.locator('[aria-modal]').waitFor({state: 'detached'});
  }

  async closeSheet() {
    await this.tap('sheet-close');
    await this.waitForSheetToClose();
  }

  /** `xRatio` and `yRatio` are fractions of the element's box on screen. */
  async getPoint(testId, xRatio = 0.5, yRatio = 0.5) {
    const {x, y, width, height} = await this.locate(testId).boundingBox();
    return {x: x + width * xRatio, y: y + height * yRatio};
  }

  /** For touchEnd, `points` are the fingers that lift, and none means all. */
  sendTouch(type, ...points) {
    return this.cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({id, ...point})),
    });
  }

  async tapPoints(...points) {
    await this.sendTouch('touchStart', ...points);
    await this.sendTouch('touchEnd');
  }

  /** Taps the upper half on screen `count` times, or the lower half if `count` is negative. */
  async tapCounter(seat, count, key = 'score') {
    const point = await this.getPoint(
      `counter-${seat}-${key}`,
      0.5,
      count > 0 ? 0.25 : 0.75,
    );
    for (let index = 0; index < Math.abs(count); index++) {
      await this.tapPoints(point);
    }
  }

  async dragFinger(from, to, {holdMs = 0, moveCount = 8} = {}) {
    await this.sendTouch('touchStart', from);
    await sleep(holdMs);
    for (let move = 1; move <= moveCount; move++) {
      const ratio = move / moveCount;
      await this.sendTouch('touchMove', {
        x: from.x + (to.x - from.x) * ratio,
        y: from.y + (to.y - from.y) * ratio,
      });
    }
    await this.sendTouch('touchEnd');
  }

  pressAndHold(from, to = from) {
    return this.dragFinger(from, to, {
      holdMs: LONG_PRESS_MS,
      moveCount: to === from ? 0 : 4,
    });
  }

  async enterValue(openerTestId, text, kind) {
    await this.tap(openerTestId);
    if (kind) {
      await this.tap(`entry-${kind}`);
    }
    await this.fillField('entry-input', text);
    await this.tap('entry-save');
    await this.locate('entry-input').waitFor({state: 'detached'});
  }

  async pickProfile(seat, query) {
    await this.tap(`pick-${seat}`);
    await this.fillField('picker-search', query);
    await this.locate('picker-item').first().tap();
  }

  async setOption(name, value) {
    const testId = `option-${name}`;
    if (!(await this.locate(testId).isVisible())) {
      await this.tap('more-options');
    }
    if (typeof value === 'string') {
      await this.fillField(testId, value);
    } else if ((await this.locate(testId).isChecked()) !== value) {
      await this.tap(testId);
    }
  }

  /** From Home. `options` are by test id without the "option-" prefix. */
  async fillSetup({
    mode = 'standard',
    names = [],
    playerCount = names.length || 2,
    profiles = [],
    options = {},
  } = {}) {
    await this.tap('new-game', `mode-${mode}`);
    const initialCount = await this.locate(/^player-name-/).count();
    for (let count = initialCount; count < playerCount; count++) {
      await this.tap('add-player');
    }
    for (let count = initialCount; count > playerCount; count--) {
      await this.tap(`remove-player-${count - 1}`);
    }
    for (const [seat, name] of names.entries()) {
      await this.fillField(`player-name-${seat}`, name);
    }
    for (const [seat, query] of profiles.entries()) {
      await this.pickProfile(seat, query);
    }
    for (const [name, value] of Object.entries(options)) {
      await this.setOption(name, value);
    }
  }

  async startGame(setup) {
    await this.fillSetup(setup);
    await this.tap('start-game');
    await this.locate('player-0').waitFor();
  }

  /** Leaves a tie as it is. */
  async finishGame() {
    await this.tap('menu', 'finish');
    await this.locate('confirm').or(this.locate('rematch')).waitFor();
    if (await this.locate('confirm').isVisible()) {
      await this.tap('confirm');
    }
    await this.locate('rematch').waitFor();
  }

  /** `file` is a path or a Playwright file payload. */
  async chooseBackup(file) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap('restore'),
    ]);
    await fileChooser.setFiles(file);
  }

  /** From an empty Home, and back to Home. */
  async restoreBackup(file, timeout) {
    await this.tap('new-game', 'open-settings');
    await this.chooseBackup(file);
    await this.tap('confirm');
    await this.locate('restore-done').waitFor({timeout});
    await this.closeSheet();
    await this.tap('back', 'back');
  }

  async downloadFile(testId) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tap(testId),
    ]);
    return download.path();
  }

  async reloadPage() {
    await sleep(SAVE_DEADLINE_MS);
    await this.page.reload();
  }

  async waitForServiceWorker() {
    await this.page.waitForFunction(
      () => navigator.serviceWorker.controller !== null,
    );
  }
}

module.exports = {AppDriver, SAVE_DEADLINE_MS};
