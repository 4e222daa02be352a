const {expect, expectScores, test} = require('./support/fixtures');

test('a fresh install shows the empty state and only New game', async ({
  app,
}) => {
  await expect(app.locate('home-empty')).toBeVisible();
  await expect(app.page.getByRole('button')).toHaveText([/New game/]);
});

test('four quick taps are one +4 event in Turn 1', async ({app}) => {
  await app.startGame({playerCount: 3});
  await app.tapCounter(1, 4);
  await expectScores(app, [0, 4, 0]);
  await app.tap('history');
  await expect(app.locate('history-turn-1')).toBeVisible();
  await expect(app.locate('history-event')).toHaveText([/Player 2.*\+4/]);
});

test('halving in Duel takes 8000 to 4000 and logs a halve event', async ({
  app,
}) => {
  await app.startGame({mode: 'duel'});
  await app.pressAndHold(await app.getPoint('counter-0-health', 0.5, 0.25));
  await app.tap('halve');
  await expectScores(app, [4000, 8000], 'health');
  await app.tap('history');
  await expect(app.locate('history-kind-halve')).toBeVisible();
});

test('Direct entry disables Save for "abc"', async ({app}) => {
  await app.startGame();
  await app.tap('value-0-score');
  await app.fillField('entry-input', 'abc');
  await expect(app.locate('entry-save')).toHaveAttribute(
    'aria-disabled',
    'true',
  );
});

test('Direct entry sets a counter to 250', async ({app}) => {
  await app.startGame({options: {start: '10'}});
  await app.enterValue('value-0-score', '250', 'set');
  await expectScores(app, [250, 10]);
});

test('a 13th player cannot be added', async ({app}) => {
  await app.fillSetup({playerCount: 12});
  await expect(app.locate('add-player')).toHaveAttribute(
    'aria-disabled',
    'true',
  );
});

test('four counters have no Reverse button', async ({app}) => {
  await app.startGame({playerCount: 4});
  await expect(app.locate('reverse')).toHaveCount(0);
});

test('Reverse swaps two counters', async ({app}) => {
  await app.startGame();
  const secondPosition = await app.getPoint('player-1');
  await app.tap('reverse');
  await expect.poll(() => app.getPoint('player-0')).toEqual(secondPosition);
});

test('Next round in Flip raises the totals and starts Turn 2', async ({
  app,
}) => {
  await app.startGame({mode: 'flip'});
  await app.enterValue('round-0', '31');
  await app.enterValue('round-1', '12');
  await app.tap('next-turn');
  await expectScores(app, [31, 12]);
  await app.tap('history');
  await expect(app.locate('history-turn-2')).toHaveText('Turn 2');
});

test.describe('Blitz at 60 s + 5 s', () => {
  let app;
  test.beforeEach(async ({openTab}) => {
    app = await openTab(({page}) => page.clock.install({time: 0}));
    await app.startGame({
      mode: 'blitz',
      options: {
        'base-minutes': '0',
        'base-seconds': '60',
        'bonus-seconds': '5',
      },
    });
    await app.page.clock.pauseAt(3600000);
    await app.tap('player-1');
  });

  test('a move of 10 s leaves 55 s', async () => {
    await app.page.clock.runFor(10000);
    await app.tap('player-0');
    await expect(app.locate('clock-0')).toHaveText('0:55');
  });

  test('a clock that reaches 0 is flagged', async () => {
    await app.page.clock.runFor(61000);
    await expect(app.locate('out-0')).toBeVisible();
  });
});

test('3 × d100 shows three values and their sum, and is logged', async ({
  app,
}) => {
  await app.startGame();
  await app.tap('dice', 'die-100', 'dice-more', 'dice-more', 'dice-roll');
  await expect(app.locate('dice-result')).toHaveText(
    Array(3).fill(/^([1-9]\d?|100)$/),
  );
  const results = (await app.locate('dice-result').allTextContents()).map(
    Number,
  );
  await expect(app.locate('dice-sum')).toHaveText(
    String(results[0] + results[1] + results[2]),
  );
  await app.closeSheet();
  await app.tap('history');
  await expect(app.locate('history-roll')).toContainText(
    `3 × d100 · ${results.join(', ')}`,
  );
});

test('Undo to here on event 2 of 5 restores the state after event 2', async ({
  app,
}) => {
  await app.startGame();
  for (const amount of [1, 2, 3, 4, 5]) {
    await app.enterValue(`value-${amount % 2}-score`, String(amount));
  }
  await app.tap('history');
  await app.locate('history-event').nth(3).tap();
  await app.tap('undo-to-here');
  await expectScores(app, [2, 1]);
});

test('Play is in French once Settings say so', async ({app}) => {
  await app.startGame();
  await app.tap('menu', 'open-settings', 'locale-fr', 'back');
  await expect(app.page.getByRole('heading')).toHaveText('Tour 1 · Joueur 1');
  const labels = await app.page
    .getByRole('button')
    .evaluateAll(buttons => buttons.map(button => button.ariaLabel));
  expect(labels).toEqual([
    'Retour',
    'Annuler',
    'Historique',
    'Dés',
    'Lancer le chrono',
    'Inverser l’ordre',
    'Menu',
    'Tour suivant',
  ]);
});
