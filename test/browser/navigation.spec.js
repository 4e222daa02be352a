const {expect, expectScores, test} = require('./support/fixtures');

test('the browser’s Back closes a sheet first, then leaves Play for Home', async ({
  app,
}) => {
  await app.startGame();
  await app.tap('dice', 'dice-roll');
  await app.page.goBack();
  await app.waitForSheetToClose();
  await expect(app.locate('player-0')).toBeVisible();
  await app.page.goBack();
  await expect(app.locate('game-row')).toBeVisible();
});

test('a reload stays on Settings, with the game beneath', async ({app}) => {
  await app.startGame();
  await app.tapCounter(0, 2);
  await app.tap('menu', 'open-settings');
  await app.reloadPage();
  await app.tap('locale-en', 'back');
  await expectScores(app, [2, 0]);
});

test('a long-press on Home deletes a game after confirmation', async ({
  app,
}) => {
  await app.startGame();
  await app.tap('back');
  await app.pressAndHold(await app.getPoint('game-row'));
  await app.tap('confirm');
  await app.reloadPage();
  await expect(app.locate('home-empty')).toBeVisible();
});

test('a finished game opens read-only on its History and can be reopened', async ({
  app,
}) => {
  await app.startGame();
  await app.tapCounter(0, 3);
  await app.finishGame();
  await app.tap('back', 'game-row', 'tab-events', 'history-event');
  await expect(app.locate('undo-to-here')).toHaveCount(0);
  await app.tap('reopen');
  await app.tapCounter(0, 1);
  await expectScores(app, [4, 0]);
});

test('Start names the field that is wrong and why', async ({app}) => {
  await app.fillSetup({options: {start: '1.5'}});
  await app.tap('start-game');
  await expect(app.locate('form-error')).toHaveText(
    'Starting value · Whole numbers only, with no point or comma.',
  );
});

test('names typed in New game survive going Back', async ({app}) => {
  await app.fillSetup({names: ['Ana', 'Ben']});
  await app.tap('back', 'new-game');
  await expect(app.locate('player-name-1')).toHaveValue('Ben');
});

test('unusual names show as typed everywhere', async ({app}) => {
  const names = ['{{count}}', '$t(x)', '<b>', 'Zoé 🎲'];
  const expectNames = locator =>
    Promise.all(names.map(name => expect(locator).toContainText(name)));
  await app.startGame({names});
  await expectNames(app.page.getByRole('main'));
  await expect(app.page.getByRole('heading')).toHaveText('Turn 1 · {{count}}');
  for (const seat of names.keys()) {
    await app.tapCounter(seat, 4 - seat);
  }
  await app.finishGame();
  await expect(app.locate('result')).toContainText('{{count}} wins');
  for (const testId of [
    'tab-scoreSheet',
    'tab-events',
    'back',
    'open-statistics',
  ]) {
    await app.tap(testId);
    await expectNames(app.page.getByRole('main'));
  }
});

test('a double tap on a game opens it and adds no point', async ({app}) => {
  await app.startGame();
  await app.tap('back');
  const touchPoints = [await app.getPoint('game-row')];
  const timestamp = Date.now() / 1000;
  const sendTap = async () => {
    await app.cdp.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints,
      timestamp,
    });
    await app.cdp.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  };
  await sendTap();
  await app.locate('player-0').waitFor();
  await sendTap();
  await expectScores(app, [0, 0]);
});

test('Undo to here scrolls into view', async ({app}) => {
  await app.startGame({playerCount: 12});
  for (let seat = 0; seat < 12; seat++) {
    await app.tapCounter(seat, 1);
  }
  await app.tap('history');
  await app.locate('history-event').nth(7).tap();
  await expect(app.locate('undo-to-here')).toBeInViewport({ratio: 1});
});
