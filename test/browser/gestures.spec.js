const {setTimeout: sleep} = require('node:timers/promises');
const {expect, expectScores, test} = require('./support/fixtures');

const getUpperPoint = (app, seat, xRatio = 0.5) =>
  app.getPoint(`counter-${seat}-score`, xRatio, 0.25);

test('100 taps at 15 a second count 100', async ({app}) => {
  await app.startGame({playerCount: 12});
  const point = await getUpperPoint(app, 7);
  for (let index = 0; index < 100; index++) {
    await Promise.all([app.tapPoints(point), sleep(1000 / 15)]);
  }
  await expect(app.locate('value-7-score')).toHaveText('100');
});

test('simultaneous touches on different counters all count', async ({app}) => {
  await app.startGame({playerCount: 4});
  const points = await Promise.all(
    [0, 1, 2, 3].map(seat => getUpperPoint(app, seat)),
  );
  for (let index = 0; index < 5; index++) {
    await app.tapPoints(...points);
  }
  await expectScores(app, [5, 5, 5, 5]);
});

test('Next turn works while another finger is down', async ({app}) => {
  await app.startGame();
  const restingFinger = await getUpperPoint(app, 0);
  const buttonFinger = {...(await app.getPoint('next-turn')), id: 1};
  await app.sendTouch('touchStart', restingFinger);
  await app.sendTouch('touchStart', restingFinger, buttonFinger);
  await app.sendTouch('touchEnd', buttonFinger);
  await expect(app.locate('active-1')).toBeVisible();
});

test('a swipe of 120 px is five steps and no tap', async ({app}) => {
  await app.startGame();
  const from = await app.getPoint('counter-0-score', 0.5, 0.8);
  await app.dragFinger(from, {...from, y: from.y - 120});
  await expectScores(app, [5, 0]);
});

test('a two-finger double-tap doubles and adds no taps', async ({app}) => {
  await app.startGame({options: {start: '21', doubling: true}});
  const points = [
    await getUpperPoint(app, 0, 0.3),
    await getUpperPoint(app, 0, 0.7),
  ];
  await app.tapPoints(...points);
  await app.tapPoints(...points);
  await expectScores(app, [42, 21]);
});

test('a long-press, a slide onto ÷2 and a lift halve in one gesture', async ({
  app,
}) => {
  await app.startGame({options: {start: '21', doubling: true}});
  await app.sendTouch('touchStart', await getUpperPoint(app, 0));
  await app.sendTouch('touchMove', await app.getPoint('halve'));
  await app.sendTouch('touchEnd');
  await expectScores(app, [10, 21]);
});

test('the bubble shows the pending change above the total', async ({app}) => {
  await app.startGame({playerCount: 12, options: {start: '40'}});
  await app.page.emulateMedia({reducedMotion: 'reduce'});
  await app.tapCounter(0, -7);
  await expect(app.locate('bubble-0-score')).toHaveText('−7');
  const [bubble, digits] = await Promise.all(
    ['bubble-0-score', 'value-0-score'].map(testId =>
      app.locate(testId).boundingBox(),
    ),
  );
  await expect(app.locate('value-0-score')).toHaveText('33');
  expect(bubble.y + bubble.height).toBeLessThanOrEqual(digits.y);
});

test('face-to-face, "upper" is as the far player sees it', async ({app}) => {
  await app.startGame({options: {'face-to-face': true}});
  await app.tapPoints(await app.getPoint('counter-1-score', 0.5, 0.75));
  await expectScores(app, [0, 1]);
});

test('round the table, a swipe away from each player adds', async ({app}) => {
  await app.startGame({playerCount: 4, options: {'round-table': true}});
  const offsetsBySeat = [
    [0, -50],
    [50, 0],
    [0, 50],
    [-50, 0],
  ];
  for (const [seat, [xOffset, yOffset]] of offsetsBySeat.entries()) {
    const from = await app.getPoint(`counter-${seat}-score`);
    await app.dragFinger(from, {x: from.x + xOffset, y: from.y + yOffset});
  }
  await expectScores(app, [2, 2, 2, 2]);
});

test('Direct entry opens facing the far player', async ({app}) => {
  await app.startGame({options: {'face-to-face': true}});
  await app.tap('value-1-score', 'key-5');
  expect((await app.getPoint('entry-save')).y).toBeLessThan(
    (await app.getPoint('entry-input')).y,
  );
});

test('the app’s keys take 10 to −14', async ({app}) => {
  await app.startGame({options: {start: '10'}});
  await app.tap('value-0-score', 'key-minus');
  await expect(app.locate('entry-save')).toBeDisabled();
  await app.tap('key-2', 'key-4', 'entry-save');
  await expectScores(app, [-14, 10]);
});

test('a double-tap on Save adds once', async ({app}) => {
  await app.startGame();
  await app.tap('value-0-score', 'key-5');
  const point = await app.getPoint('entry-save');
  await app.tapPoints(point);
  await app.tapPoints(point);
  await app.waitForSheetToClose();
  await expectScores(app, [5, 0]);
});

test('after five quick rolls the newest shows and matches the log', async ({
  app,
}) => {
  await app.startGame();
  await app.tap('dice', 'die-100', ...Array(5).fill('dice-roll'));
  await expect(app.locate('dice-roll-number')).toContainText('Roll 5');
  const result = await app.locate('dice-result').textContent();
  await app.closeSheet();
  await app.tap('history');
  await expect(app.locate('history-roll').first()).toContainText(
    `d100 · ${result} `,
  );
});

test('a dice sum can be added to a counter', async ({app}) => {
  await app.startGame();
  await app.tap('dice');
  await app.fillField('dice-sides', '37');
  await app.tap('dice-roll');
  const sum = await app.locate('dice-sum').textContent();
  await app.tap('dice-add', 'dice-add-1-score');
  await expectScores(app, [0, sum]);
});

test('without the long-press menu, a slow tap counts', async ({app}) => {
  await app.startGame();
  await app.pressAndHold(await getUpperPoint(app, 0));
  await expectScores(app, [1, 0]);
});

test('a long sum on the app’s keys folds into its subtotal', async ({app}) => {
  await app.startGame();
  await app.tap('value-0-score');
  await app.fillField('entry-input', '20+50+7+120');
  await app.tap('key-plus', 'key-3');
  await expect(app.locate('entry-input')).toHaveValue('197+3');
});
