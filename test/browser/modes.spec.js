const {expect, expectScores, test} = require('./support/fixtures');

// Each of these plays a mode from setup to Finish, with a reload in the middle.

const expectRanks = (app, ranks) =>
  Promise.all(
    ranks.map((rank, seat) =>
      expect(app.locate(`rank-${seat}`)).toHaveText(String(rank)),
    ),
  );

test('Standard', async ({app}) => {
  await app.startGame({playerCount: 3, options: {start: '20', timer: true}});
  await app.tapCounter(2, -5);
  await app.tap('next-turn');
  await app.reloadPage();
  await expectScores(app, [20, 20, 15]);
  await expect(app.locate('timer-paused')).toBeVisible();
  await app.finishGame();
  await expectRanks(app, [1, 1, 3]);
});

test('Duel', async ({app}) => {
  await app.startGame({mode: 'duel'});
  await app.tap(
    'chip-0--1000',
    'chip-0--500',
    'chip-0--100',
    'chip-0--100',
    'chip-0--100',
    'chip-0--50',
  );
  await app.reloadPage();
  await expectScores(app, [6150, 8000], 'health');
  await app.enterValue('value-1-health', '-9000');
  await expect(app.locate('out-1')).toBeVisible();
  await app.tap('confirm');
  await expectRanks(app, [1, 2]);
});

test('Rift', async ({app}) => {
  await app.startGame({mode: 'rift'});
  await app.tapCounter(1, 3, 'conquer');
  await app.tapCounter(1, 3, 'hold');
  await app.reloadPage();
  await expect(app.locate('total-1')).toHaveText('6');
  await app.tapCounter(1, 2, 'ability');
  await expect(app.locate('winner-prompt')).toContainText('Player 2 wins');
  await app.tap('confirm');
  await expectRanks(app, [2, 1]);
});

test('Throne', async ({app}) => {
  await app.startGame({mode: 'throne', profiles: ['barbare', 'cinder']});
  await app.pressAndHold(await app.getPoint('face-0-2'));
  await app.tap('set-face-6', 'face-0-2', 'roll-0', 'roll-0');
  const faces = await app.locate(/^face-0/).allTextContents();
  await app.reloadPage();
  await expect(app.locate(/^face-0/)).toHaveText(faces);
  await expect(
    app.page.getByRole('checkbox', {checked: true}),
  ).toHaveAccessibleName('Hold 6, pow');
  await expect(app.locate('roll-0')).toContainText('2 of 3');
  await expectScores(app, [50, 90], 'health');
  await app.finishGame();
  await expectRanks(app, [2, 1]);
});

test('Matchless', async ({app}) => {
  await app.startGame({mode: 'matchless', profiles: ['medusa', 'arthur']});
  await app.tap('sidekick-0-2', 'decrease-1-sidekick0', 'deck-color-0');
  await app.enterValue('move-1', '4');
  await app.reloadPage();
  await expect(app.locate('sidekick-0-2')).not.toBeChecked();
  await expect(app.locate('deck-color-0')).not.toBeChecked();
  await expect(app.locate('value-1-sidekick0')).toHaveText('6');
  await expect(app.locate('move-1')).toHaveAccessibleName('Move 4');
  await app.tapCounter(1, -18, 'health');
  await app.tap('confirm');
  await expectRanks(app, [1, 2]);
});

test('Flip', async ({app}) => {
  await app.startGame({mode: 'flip', options: {target: '75'}});
  await app.tap(
    'cards-0',
    'card-3',
    'card-5',
    'card-7',
    'card-10',
    'card-12',
    'card-double',
    'card-plus-4',
    'cards-save',
  );
  await app.tap('cards-1', 'bust');
  await app.reloadPage();
  await expect(app.locate(/^round-\d$/)).toHaveText(['+78', 'Bust']);
  await app.tap('next-turn', 'confirm');
  await expectRanks(app, [1, 2]);
});

test('Emblems', async ({app}) => {
  await app.startGame({mode: 'emblems', playerCount: 4});
  await app.dragFinger(
    await app.getPoint('order-3'),
    await app.getPoint('order-1'),
  );
  await app.tapCounter(3, 2, 'token');
  await app.reloadPage();
  await app.tap('next-turn');
  await expect(app.locate('active-3')).toBeVisible();
  await app.finishGame();
  await expectRanks(app, [2, 2, 2, 1]);
});

test('Blitz', async ({app}) => {
  await app.startGame({mode: 'blitz'});
  await app.tap('player-0', 'player-0');
  await app.reloadPage();
  await expect(app.locate('moves-0')).toHaveText('1 move');
  await expect(app.locate('player-1')).toContainText('Paused');
  await app.tap('timer', 'adjust-1--60', 'adjust-1--60', 'adjust-1--60');
  await app.closeSheet();
  await app.tap('pause', 'confirm');
  await expectRanks(app, [1, 2]);
});

test('six Throne players reach their dice in a tray', async ({app}) => {
  await app.startGame({
    mode: 'throne',
    playerCount: 6,
    profiles: Array(6).fill('monk'),
  });
  await app.tap('tray-4', 'roll-4');
  await app.pressAndHold(await app.getPoint('face-4-1'));
  await app.tap('set-face-6');
  await expect(app.locate('face-4-1')).toHaveText('6');
});

test('a described character plays and is offered again', async ({app}) => {
  await app.fillSetup({mode: 'throne', profiles: ['monk']});
  await app.tap('pick-1', 'describe-profile');
  await app.fillField('option-name', 'Gardener');
  await app.fillField('option-start-health', '45');
  await app.tap('symbol-leaf', 'save-profile', 'start-game');
  await expectScores(app, [50, 45], 'health');
  await expect(app.locate('face-1-0')).toHaveAccessibleName('Hold 1, leaf');
  await app.reloadPage();
  await app.tap('back', 'new-game', 'pick-0');
  await expect(app.locate('picker-item').first()).toContainText('Gardener');
});
