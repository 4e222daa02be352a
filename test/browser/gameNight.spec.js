const fs = require('node:fs');
const {AppDriver} = require('./support/AppDriver');
const {expect, expectScores, test} = require('./support/fixtures');

const readBackup = filePath => ({
  ...JSON.parse(fs.readFileSync(filePath, 'utf8')),
  exportedAt: null,
});

const playRound = async (app, ...scores) => {
  for (const [seat, score] of scores.entries()) {
    await app.enterValue(`round-${seat}`, String(score));
  }
  await app.tap('next-turn');
};

test('an evening: rounds, a correction, a rematch, statistics, and a backup restored elsewhere', async ({
  app,
  browser,
  server,
}) => {
  await test.step('a lowest-wins game with one correction', async () => {
    await app.startGame({
      names: ['Ana', 'Chloé'],
      options: {'lowest-wins': true, 'by-rounds': true, title: 'Hearts'},
    });
    await playRound(app, 10, 12);
    await playRound(app, 20, 20);
    await app.tap('history', 'tab-scoreSheet');
    await app.enterValue('score-cell-1-0', '15');
    await expect(app.locate(/^score-cell/)).toHaveText([
      '15',
      '12',
      '20',
      '20',
    ]);
    await app.closeSheet();
    await app.finishGame();
    await expect(app.locate('result')).toContainText('Chloé wins32 points');
  });

  await test.step('a rematch', async () => {
    await app.tap('rematch');
    await playRound(app, 9, -4);
    await app.finishGame();
    await expect(app.locate('result')).toContainText(
      'Chloé leads the series 2–0',
    );
    await app.tap('rematch');
    await app.enterValue('round-0', '7');
  });

  await test.step('statistics', async () => {
    await app.tap('back', 'open-statistics');
    await expect(app.locate('mode-record').getByRole('cell')).toHaveText([
      'Standard · Lowest wins',
      '2',
      '2',
      '100%',
      '−4',
    ]);
    await expect(app.locate('matchup-record').getByRole('cell')).toHaveText([
      'Ana',
      '2',
      '0',
      '0',
    ]);
  });

  await test.step('backup and restore', async () => {
    await app.tap('back', 'open-settings', 'setting-haptics');
    const backupPath = await app.downloadFile('backup');
    const freshApp = await AppDriver.attach(await browser.newPage());
    await freshApp.page.goto(server.url);
    await freshApp.restoreBackup(backupPath);
    await expect(freshApp.locate('game-row')).toHaveCount(3);
    await freshApp.tap('open-settings');
    expect(readBackup(await freshApp.downloadFile('backup'))).toEqual(
      readBackup(backupPath),
    );
    await freshApp.page.close();
  });
});

test('with lowest wins, 37 leads in Play, the prompt, History and Home', async ({
  app,
}) => {
  await app.startGame({
    names: ['Ana', 'Ben', 'Dev'],
    options: {'lowest-wins': true, target: '100'},
  });
  await app.enterValue('value-1-score', '37');
  await app.enterValue('value-2-score', '62');
  await app.enterValue('value-0-score', '104');
  await expect(app.locate('leader-1')).toBeVisible();
  await expect(app.locate('winner-prompt')).toContainText('Ben wins');
  await app.tap('confirm');
  await expect(app.locate('rank-1')).toHaveText('1');
  await app.tap('back');
  await expect(app.locate('game-row')).toContainText(/Ben\s*37/);
});

test('a tie is settled by naming the winner', async ({app}) => {
  await app.startGame();
  await app.tap('menu', 'finish', 'winner-1', 'confirm');
  await expect(app.locate('result')).toContainText('Player 2 wins');
});

test('adding and renaming players mid-game keeps scores and history', async ({
  app,
}) => {
  await app.startGame({playerCount: 3});
  for (const [seat, count] of [5, 8, 2].entries()) {
    await app.tapCounter(seat, count);
  }
  await app.tap('menu', 'edit-game', 'add-player');
  await app.fillField('player-name-1', 'Ben');
  await app.tap('save-game');
  await expectScores(app, [5, 8, 2, 0]);
  await app.tap('history');
  await expect(app.locate('history-event')).toHaveText([
    /Player 3/,
    /Ben/,
    /Player 1/,
  ]);
});

test('Back asks before it discards an edit', async ({app}) => {
  await app.startGame();
  await app.tap('menu', 'edit-game', 'add-player', 'back', 'confirm');
  await expectScores(app, [0, 0]);
});

test('the drawn player starts', async ({app}) => {
  await app.startGame({playerCount: 6});
  await app.tap('menu', 'who-starts');
  const [, number] = (await app.locate('starter').textContent()).match(
    /Player (\d)/,
  );
  await app.tap('confirm');
  await expect(app.locate(`active-${number - 1}`)).toBeVisible();
});

test('an extra counter has its name and its own value', async ({app}) => {
  await app.startGame({options: {extra1: 'Poison'}});
  await app.tapCounter(1, 2, 'extra1');
  await expect(
    app.page.getByRole('slider', {name: 'Player 2, Poison'}),
  ).toHaveText('2');
});

test('a name used before completes what is typed', async ({app}) => {
  await app.startGame({names: ['Ana', 'Éloïse']});
  await app.tap('back', 'new-game');
  await app.fillField('player-name-1', 'el');
  await app.tap('name-suggestion');
  await expect(app.locate('player-name-1')).toHaveValue('Éloïse');
});

test('the score sheet downloads as CSV', async ({app}) => {
  await app.startGame({names: ['Chloé', '=1+1']});
  await app.tapCounter(1, -2);
  await app.tap('history', 'tab-scoreSheet');
  expect(fs.readFileSync(await app.downloadFile('export-csv'), 'utf8')).toBe(
    '\uFEFFRound,Chloé,"\'=1+1"\r\n1,,-2\r\nTotal,0,-2',
  );
});

test('a wrong file gets a message that names the cause', async ({app}) => {
  await app.tap('new-game', 'open-settings');
  await app.chooseBackup('package.json');
  await expect(app.locate('restore-failed')).toContainText(
    'not a Pipkeep backup',
  );
});

test('Finish counts a round that was typed but not confirmed', async ({
  app,
}) => {
  await app.startGame({mode: 'flip'});
  await playRound(app, 30, 20);
  await app.enterValue('round-1', '60');
  await app.finishGame();
  await expect(app.locate('result')).toContainText('Player 2 wins80 points');
});
