const {TOUR_MODES, openFixtureGame, runTour} = require('./support/appTour');
const {VIEWPORTS} = require('./support/chromium');
const {expect, test} = require('./support/fixtures');

const CROWDED_SETUPS = [
  {mode: 'standard', playerCount: 12, options: {start: '-999999'}},
  {
    mode: 'standard',
    playerCount: 11,
    options: {'round-table': true, extra1: 'Poison', extra2: 'Coins'},
  },
  {
    mode: 'standard',
    playerCount: 12,
    options: {'by-rounds': true, extra1: 'Poison'},
  },
  {mode: 'duel', playerCount: 4},
  {mode: 'rift', playerCount: 4},
  {mode: 'throne', playerCount: 6, profiles: Array(6).fill('monk')},
  {
    mode: 'matchless',
    playerCount: 4,
    profiles: ['squirrel', 'raptors', 'elektra', 'yennenga'],
  },
  {mode: 'flip', playerCount: 12},
  {mode: 'emblems', playerCount: 12},
  {mode: 'blitz', playerCount: 4},
];

/** Runs in the page. Lists the parts that leave their panel, and the controls that overlap. */
const listBoardFaults = () => {
  const TOLERANCE_PX = 1;
  const isInside = (inner, outer) =>
    Math.max(
      outer.left - inner.left,
      inner.right - outer.right,
      outer.top - inner.top,
      inner.bottom - outer.bottom,
    ) <= TOLERANCE_PX;
  const isOverlapping = (a, b) =>
    Math.min(
      a.right - b.left,
      b.right - a.left,
      a.bottom - b.top,
      b.bottom - a.top,
    ) > TOLERANCE_PX;
  const listBoxes = (root, selector) =>
    [...root.querySelectorAll(selector)].map(element =>
      Object.assign(element.getBoundingClientRect(), {
        id: element.dataset.testid,
      }),
    );

  const controls = listBoxes(document, '#gesture-surface-board [tabindex]');
  return [
    ...[
      ...document.querySelectorAll(
        '#gesture-surface-board, #gesture-surface-board [data-testid^="player-"]',
      ),
    ].flatMap(container =>
      listBoxes(container, '[data-testid]').filter(
        box => !isInside(box, container.getBoundingClientRect()),
      ),
    ),
    ...controls.filter(box =>
      controls.some(other => other !== box && isOverlapping(box, other)),
    ),
  ].map(box => box.id);
};

/** Runs in the page. Lists the controls cut off at the side, and a sheet's fixed buttons that are off screen. */
const listUnreachableControls = () =>
  [...document.querySelectorAll('[data-testid][tabindex], button, input')]
    .filter(element => {
      const {left, right, top, bottom} = element.getBoundingClientRect();
      const isFixed = ['sheet-close', 'confirm'].includes(
        element.dataset.testid,
      );
      const isCutOff =
        left < -1 ||
        right > innerWidth + 1 ||
        (isFixed && (top < 0 || bottom > innerHeight));
      return isCutOff && !element.closest('[data-testid="score-sheet"]');
    })
    .map(element => element.dataset.testid);

for (const [index, setup] of CROWDED_SETUPS.entries()) {
  test(`crowded ${setup.mode} board ${index} fits every size`, async ({
    app,
  }) => {
    await app.startGame(setup);
    for (const [name, viewport] of Object.entries(VIEWPORTS)) {
      await app.page.setViewportSize(viewport);
      await app.page.evaluate(
        () =>
          new Promise(resolve =>
            requestAnimationFrame(() => setTimeout(resolve, 100)),
          ),
      );
      await expect
        .poll(() => app.page.evaluate(listBoardFaults), name)
        .toEqual([]);
    }
  });
}

test.describe('at 320×568, in French, with large text', () => {
  test.use({viewport: VIEWPORTS.smallPhone});

  for (const mode of TOUR_MODES) {
    test(`every control of the ${mode} tour is within reach`, async ({
      openTab,
      server,
    }) => {
      const app = await openFixtureGame(openTab, server, mode, {
        locale: 'fr',
        animations: false,
      });
      await app.page.addStyleTag({content: 'html {font-size: 150%}'});
      await runTour(app, mode, description =>
        expect
          .poll(() => app.page.evaluate(listUnreachableControls), description)
          .toEqual([]),
      );
    });
  }
});
