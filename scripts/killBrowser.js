// Kills Chromium with SIGKILL 300 ms after an action, reopens it, and compares the screen.
const {setTimeout: sleep} = require('node:timers/promises');
const {isDeepStrictEqual} = require('node:util');
const {SAVE_DEADLINE_MS} = require('../test/browser/support/AppDriver');
const buildWebApp = require('../test/browser/support/buildWebApp');
const {KillableBrowser} = require('../test/browser/support/KillableBrowser');
const {startStaticServer} = require('../test/browser/support/staticServer');

const KILLS_PER_SCENARIO = 5;
const CLOCK_RUN_MS = 2500;
const RENDER_SETTLE_MS = 500;

// Each action is a list of controls to tap, and must change the screen. They repeat in turn.
const SCENARIOS = [
  {
    setup: {playerCount: 12},
    actions: [
      ['counter-3-score'],
      ['next-turn'],
      ['undo'],
      ['value-0-score', 'key-7', 'entry-save'],
    ],
  },
  {
    setup: {options: {'by-rounds': true}},
    actions: [['round-0', 'key-4', 'entry-save'], ['next-turn']],
  },
  {setup: {mode: 'duel'}, actions: [['chip-0--500'], ['counter-1-health']]},
  {
    setup: {mode: 'rift'},
    actions: [['counter-0-conquer'], ['counter-1-ability']],
  },
  {
    setup: {mode: 'throne', profiles: ['monk', 'loki']},
    actions: [['roll-0'], ['face-0-1'], ['counter-1-cp']],
  },
  {
    setup: {mode: 'matchless', profiles: ['medusa', 'arthur']},
    actions: [['sidekick-0-1'], ['decrease-1-sidekick0'], ['deck-color-0']],
  },
  {
    setup: {mode: 'flip'},
    actions: [['cards-1', 'card-9', 'cards-save'], ['next-turn']],
  },
  {
    setup: {mode: 'emblems', playerCount: 4},
    actions: [[{dragFrom: 'order-3', dragTo: 'order-1'}], ['counter-2-token']],
  },
  {
    setup: {mode: 'blitz'},
    actions: [
      ['pause', {waitMs: CLOCK_RUN_MS}],
      ['pause', 'clock-side-0'],
      ['pause', {waitMs: CLOCK_RUN_MS}, 'clock-side-1'],
    ],
  },
  {
    setup: {},
    route: ['menu', 'open-settings'],
    actions: [['setting-haptics'], ['locale-fr'], ['locale-en']],
  },
];

/** Runs in the page. Returns what the screen shows, with clocks apart because they may differ by a second. */
const readScreen = () => {
  const listElements = pattern =>
    [...document.querySelectorAll('[data-testid]')].filter(element =>
      pattern.test(element.dataset.testid),
    );
  return {
    controls: listElements(
      /^(value|round|face|roll|sidekick|deck-color|order|active|moves|setting|locale)-/,
    ).map(element =>
      [
        element.dataset.testid,
        element.textContent,
        element.ariaChecked,
        element.ariaValueNow,
      ].join(),
    ),
    clockSeconds: listElements(/^clock-\d/).map(({textContent}) =>
      textContent
        .split(':')
        .reduce((minutes, seconds) => minutes * 60 + Number(seconds)),
    ),
  };
};

const isSameScreen = (first, second) =>
  isDeepStrictEqual(first.controls, second.controls) &&
  first.clockSeconds.every(
    (seconds, seat) => Math.abs(seconds - second.clockSeconds[seat]) <= 1,
  );

const performStep = async (app, step) => {
  if (step.waitMs) {
    await sleep(step.waitMs);
  } else if (step.dragFrom) {
    await app.dragFinger(
      await app.getPoint(step.dragFrom),
      await app.getPoint(step.dragTo),
    );
  } else if (step.startsWith('counter-')) {
    await app.tapPoints(await app.getPoint(step, 0.5, 0.25));
  } else {
    await app.tap(step);
  }
};

/** Returns the number of kills after which the screen differed. */
const runScenario = async (url, {setup, route = [], actions}) => {
  const browser = new KillableBrowser();
  let app = await browser.launchApp(url);
  const openScreen = async () => {
    await app.locate('player-0').waitFor();
    await app.tap(...route);
    await sleep(RENDER_SETTLE_MS);
    return app.page.evaluate(readScreen);
  };

  await app.startGame(setup);
  let reopened = await openScreen();
  let lossCount = 0;
  for (let index = 0; index < KILLS_PER_SCENARIO; index++) {
    const action = actions[index % actions.length];
    const killBrowser = await browser.prepareKill();
    for (const step of action) {
      await performStep(app, step);
    }
    const [expected] = await Promise.all([
      app.page.evaluate(readScreen),
      sleep(SAVE_DEADLINE_MS),
    ]);
    await killBrowser();
    if (isSameScreen(expected, reopened)) {
      throw new Error(
        `The action changed nothing: action=${JSON.stringify(action)}`,
      );
    }
    app = await browser.launchApp(url);
    reopened = await openScreen();
    const isKept = isSameScreen(expected, reopened);
    lossCount += isKept ? 0 : 1;
    console.log(
      `${isKept ? 'kept' : 'LOST'}: ${setup.mode ?? 'standard'} ${JSON.stringify(action)}`,
    );
  }
  await browser.dispose();
  return lossCount;
};

const runScenarios = async () => {
  await buildWebApp();
  const {url, stopServer} = await startStaticServer();
  let lossCount = 0;
  for (const scenario of SCENARIOS) {
    lossCount += await runScenario(url, scenario);
  }
  stopServer();
  console.log(
    `${lossCount} of ${SCENARIOS.length * KILLS_PER_SCENARIO} kills lost something`,
  );
  process.exitCode = lossCount === 0 ? 0 : 1;
};

runScenarios();
