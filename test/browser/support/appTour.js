const storage = require('../../fixtures/version1/storage.json');
const {seedStorage} = require('./indexedDb');

/** Opens the app on the version 1 fixture, at its first game of `mode`. */
const openFixtureGame = (openTab, server, mode, settings) => {
  const {id} = storage.rows.games.find(row => row.mode === mode);
  const keyValues = {
    ...storage.keyValues,
    session: JSON.stringify({openGameId: id}),
    settings: JSON.stringify(settings),
  };
  return openTab(({page}) =>
    seedStorage(page, server.url, {...storage, keyValues}),
  );
};

/** By mode: the taps that lead from one screen or sheet to the next. Together they reach them all. */
const TOURS = {
  standard: [
    ['value-0-score', 'key-9', 'key-plus'],
    ['sheet-close', 'history'],
    ['tab-scoreSheet'],
    ['tab-chart'],
    ['sheet-close', 'dice', ...Array(9).fill('dice-more'), 'dice-roll'],
    ['dice-add'],
    ['sheet-close', 'menu'],
    ['who-starts'],
    ['sheet-close', 'menu', 'open-guide'],
    ['sheet-close', 'menu', 'edit-game', 'player-color-0'],
    ['color-lime', 'back'],
    ['confirm', 'menu', 'finish'],
    ['tab-scoreSheet'],
    ['tab-events'],
  ],
  duel: [
    ['back'],
    ['delete-game'],
    ['cancel', 'open-statistics'],
    ['back', 'open-settings'],
    ['back', 'new-game'],
    ['mode-blitz', 'more-options'],
    ['mode-throne', 'start-game'],
    ['pick-0'],
    ['describe-profile', 'save-profile'],
    ['back', 'back', 'mode-matchless', 'pick-0'],
    ['describe-profile'],
  ],
  rift: [['next-turn', 'next-turn']],
  throne: [['menu', 'finish']],
  matchless: [['value-0-health']],
  flip: [['round-0'], ['open-cards']],
  emblems: [['history']],
  blitz: [
    ['timer'],
    ['sheet-close', 'history'],
    ['sheet-close', 'menu', 'finish'],
    ['confirm'],
  ],
};

const SETTLE_MS = 250;

/** Calls `inspectStop` on the board and after each step of the mode's tour. */
const runTour = async (app, mode, inspectStop) => {
  await app.locate('player-0').waitFor();
  for (const testIds of [[], ...TOURS[mode]]) {
    for (const testId of testIds) {
      await app.locate(testId).first().tap();
    }
    await app.page.waitForTimeout(SETTLE_MS);
    await inspectStop(`${mode}: ${testIds.join(' > ')}`);
  }
};

module.exports = {TOUR_MODES: Object.keys(TOURS), openFixtureGame, runTour};
