import {isTimeRunning} from 'rules/time';
import {
  advanceTurn,
  finishGame,
  loadSeries,
  openSupportLink,
  pressClock,
  rollDice,
  setBoardVisible,
  startRematch,
  updateSettings,
} from 'store/actions';
import {selectPromptReason, selectSeries} from 'store/selectors';
import {
  advanceTime,
  installFakeTimers,
  launchStore,
} from '../support/storeHarness';

installFakeTimers();

let app;
beforeEach(async () => {
  app = await launchStore();
});

const listAnnouncements = () =>
  app.services.announcer.announceText.mock.calls.flat();

describe('clocks', () => {
  beforeEach(() => {
    app.startGame({mode: 'blitz', baseMinutes: '1'});
    app.dispatch(pressClock({seat: 0}));
  });

  test('a flag falls with no press', async () => {
    await advanceTime(60000);
    expect(app.getGame().players[0].clock.remainingMs).toBe(0);
  });

  test('a running clock does not change the store', async () => {
    const game = app.getGame();
    await advanceTime(30000);
    expect(app.getGame()).toBe(game);
  });

  test('a minute in the background costs nothing, and the clock stays paused', async () => {
    await advanceTime(18000);
    app.services.appState.setForeground(false);
    await advanceTime(60000);
    app.services.appState.setForeground(true);
    expect(app.getGame().players[0].clock.remainingMs).toBe(42000);
    expect(isTimeRunning(app.getGame())).toBe(false);
  });
});

test('"Winner?" waits for the bubble to close', async () => {
  app.startGame({target: '1'});
  app.tapCounter(0);
  expect(selectPromptReason(app.getGame())).toBeNull();
  await advanceTime(1500);
  expect(selectPromptReason(app.getGame())).toBe('target');
});

test('the series counts each rematch', async () => {
  app.startGame();
  for (const winnerSeat of [0, 1]) {
    app.tapCounter(winnerSeat);
    app.dispatch(finishGame());
    app.dispatch(startRematch());
    await advanceTime(300);
  }
  app.tapCounter(1);
  app.dispatch(finishGame());
  app.dispatch(loadSeries());
  await advanceTime(0);
  expect(app.selectValue(selectSeries)).toEqual({gameCount: 3, wins: [1, 2]});
});

describe('keep-awake', () => {
  const listRequests = () =>
    app.services.keepAwake.setKeepAwake.mock.calls.flat();

  test('is held in Play, held again after an app switch, and released on Home', () => {
    app.dispatch(setBoardVisible(true));
    app.services.appState.setForeground(false);
    app.services.appState.setForeground(true);
    app.dispatch(setBoardVisible(false));
    expect(listRequests()).toEqual([true, false, true, false]);
  });

  test('is not held when switched off', () => {
    app.dispatch(updateSettings({keepAwake: false}));
    app.dispatch(setBoardVisible(true));
    expect(listRequests()).toEqual([]);
  });
});

describe('haptics', () => {
  test('a tap ticks', () => {
    app.startGame();
    app.tapCounter(0);
    expect(app.services.haptics.playTick).toHaveBeenCalledTimes(1);
  });

  test('a clamp alerts', () => {
    app.startGame({mode: 'rift'});
    app.tapCounter(0, 'hold', -1);
    expect(app.services.haptics.playAlert).toHaveBeenCalledTimes(1);
  });

  test('nothing vibrates when switched off', () => {
    app.dispatch(updateSettings({haptics: false}));
    app.startGame();
    app.tapCounter(0);
    expect(app.services.haptics.playTick).not.toHaveBeenCalled();
  });
});

describe('announcements', () => {
  beforeEach(() => {
    app.startGame({names: ['Ana', 'Ben']});
  });

  test('merged taps are announced once, when committed', async () => {
    app.tapCounter(0);
    app.tapCounter(0);
    await advanceTime(5000);
    expect(listAnnouncements()).toEqual(['Ana, Score 2']);
  });

  test('a turn is announced once', () => {
    app.dispatch(advanceTurn());
    expect(listAnnouncements()).toEqual(['Turn 2, Ben']);
  });

  test('a roll is announced once, with both values and the sum', () => {
    jest
      .spyOn(app.services.random, 'getRandomByte')
      .mockReturnValueOnce(2)
      .mockReturnValueOnce(4);
    app.dispatch(rollDice(6, 2));
    expect(listAnnouncements()).toEqual(['2 × d6: 3, 5. Sum 8']);
  });
});

describe('the tip link', () => {
  test('opens the configured address', () => {
    app.dispatch(openSupportLink());
    expect(app.services.links.openUrl).toHaveBeenCalledWith(
      'https://example.com/tip',
    );
  });

  test('shows a notice when it cannot open', async () => {
    app.services.links.openUrl.mockRejectedValue(new Error('No browser'));
    app.dispatch(openSupportLink());
    await advanceTime(0);
    expect(app.listNoticeKeys().map(key => app.i18n.t(key))).toEqual([
      "Couldn't open link",
    ]);
  });
});
