import fc from 'fast-check';
import {convertToLiveGame} from 'rules/storedGame';
import {isTimeRunning} from 'rules/time';
import {
  closeGame,
  deleteGame,
  openGame,
  pressClock,
  runGameCommand,
  setDraft,
  suspendGame,
  updateSettings,
} from 'store/actions';
import {
  selectClosedGames,
  selectHasSaveFailed,
  selectKnownPlayers,
  selectLibraryError,
  selectListedSummaries,
  selectSettings,
} from 'store/selectors';
import {
  SETUP_VARIANTS,
  createItemPicker,
  pickRandomCommand,
} from '../support/randomCommands';
import {
  advanceTime,
  installFakeTimers,
  launchStore,
} from '../support/storeHarness';
import TestDisk from '../support/TestDisk';

const RETRY_DEADLINE_MS = 1500;

installFakeTimers();

describe('after a kill', () => {
  test('a tap still in its bubble is kept', async () => {
    const app = await launchStore();
    app.startGame();
    app.tapCounter(1);
    expect(
      (await app.relaunchStore()).getGame().players[1].counters.score,
    ).toBe(1);
  });

  test('a draft is kept', async () => {
    const app = await launchStore();
    app.startGame({mode: 'flip'});
    app.dispatch(setDraft({seat: 0, value: 31}));
    expect((await app.relaunchStore()).getGame().drafts).toMatchObject({
      1: {0: {value: 31}},
    });
  });

  test('a running clock is paused within half a second of where it was', async () => {
    const app = await launchStore();
    app.startGame({mode: 'blitz', baseMinutes: '1'});
    app.dispatch(pressClock({seat: 0}));
    await advanceTime(17700);
    const game = (await app.relaunchStore()).getGame();
    expect(isTimeRunning(game)).toBe(false);
    expect(
      Math.abs(game.players[0].clock.remainingMs - 42000),
    ).toBeLessThanOrEqual(500);
  });

  test('a closed game is listed and not reopened', async () => {
    const app = await launchStore();
    app.startGame();
    app.dispatch(closeGame());
    const relaunched = await app.relaunchStore();
    expect(relaunched.getGame()).toBeNull();
    expect(relaunched.selectValue(selectListedSummaries)).toHaveLength(1);
  });

  test('names used before are remembered with their colours', async () => {
    const app = await launchStore();
    app.startGame({names: [' Ana ', '']});
    expect(
      (await app.relaunchStore()).selectValue(selectKnownPlayers),
    ).toMatchObject([{name: 'Ana', color: '#D23C17'}]);
  });
});

test('taps that never pause are still saved as they come', async () => {
  const app = await launchStore();
  app.startGame();
  for (let tapCount = 0; tapCount < 100; tapCount++) {
    app.tapCounter(0);
    await advanceTime(10);
  }
  expect(
    (await app.disk.readGame(app.getGame().id)).players[0].counters.score,
  ).toBeGreaterThanOrEqual(90);
});

test('saving continues after a device service throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockReturnValue();
  const app = await launchStore();
  app.services.haptics.playTick.mockImplementation(() => {
    throw new Error('Vibrator unavailable');
  });
  app.startGame();
  app.tapCounter(0);
  app.tapCounter(0);
  expect((await app.relaunchStore()).getGame().players[0].counters.score).toBe(
    2,
  );
  consoleError.mockRestore();
});

test('a closed game leaves memory once it is saved', async () => {
  const app = await launchStore();
  app.startGame();
  app.dispatch(closeGame());
  await advanceTime(300);
  expect(app.selectValue(selectClosedGames)).toEqual([]);
});

test('an idle game leaves no timer running', async () => {
  const app = await launchStore();
  app.startGame();
  app.tapCounter(0);
  await advanceTime(2000);
  expect(jest.getTimerCount()).toBe(0);
});

describe('while storage is full', () => {
  let app;
  beforeEach(async () => {
    app = await launchStore();
    app.disk.setFull(true);
    app.startGame();
    for (let tapCount = 0; tapCount < 3; tapCount++) {
      app.tapCounter(0);
      await advanceTime(2000);
    }
  });

  test('one notice is shown and the mark stays', () => {
    expect(app.listNoticeKeys()).toEqual(['storage.saveFailed']);
    expect(app.selectValue(selectHasSaveFailed)).toBe(true);
  });

  test('the game survives leaving and coming back', async () => {
    app.dispatch(closeGame());
    await advanceTime(RETRY_DEADLINE_MS);
    app.dispatch(openGame(app.selectValue(selectListedSummaries)[0].id));
    expect(app.getGame().players[0].counters.score).toBe(3);
  });

  test('everything is written, with no further tap, once there is room', async () => {
    app.disk.setFull(false);
    await advanceTime(RETRY_DEADLINE_MS);
    expect(app.selectValue(selectHasSaveFailed)).toBe(false);
    expect(
      (await app.relaunchStore()).getGame().players[0].counters.score,
    ).toBe(3);
  });
});

describe('unusable stored data', () => {
  test.each([
    ['{not json', {locale: 'system', haptics: true}],
    ['{"locale":"fr","haptics":"maybe"}', {locale: 'fr', haptics: true}],
  ])('settings stored as %s fall back to %j', async (settings, expected) => {
    const app = await launchStore(new TestDisk(undefined, {settings}));
    expect(app.selectValue(selectSettings)).toMatchObject(expected);
  });

  test('settings that could not be read are not overwritten', async () => {
    const disk = new TestDisk(undefined, {settings: '{"locale":"fr"}'});
    disk.keyValueStore.failsReads = true;
    const app = await launchStore(disk);
    disk.keyValueStore.failsReads = false;
    app.dispatch(updateSettings({haptics: false}));
    expect(
      (await app.relaunchStore()).selectValue(selectSettings),
    ).toMatchObject({locale: 'fr', haptics: false});
  });

  test('data from a newer version is reported and never written to', async () => {
    const entries = {schemaVersion: '2', settings: '{"future":1}'};
    const app = await launchStore(new TestDisk(undefined, entries));
    app.startGame({mode: 'flip'});
    app.dispatch(setDraft({seat: 0, value: 3}));
    app.dispatch(updateSettings({haptics: false}));
    await advanceTime(RETRY_DEADLINE_MS);
    expect(app.selectValue(selectLibraryError)).toBe('newer');
    expect(Object.fromEntries(app.disk.keyValueStore.entries)).toEqual(entries);
  });
});

describe.each(SETUP_VARIANTS)(
  'with writes failing at random in $mode (variant $#)',
  setup => {
    const playOnFailingDisk = async seeds => {
      const app = await launchStore();
      app.startGame(setup);
      for (const pickItem of seeds.map(createItemPicker)) {
        app.disk.failsBatches = pickItem([true, false, false]);
        app.disk.keyValueStore.failsWrites = pickItem([true, false, false]);
        app.dispatch(
          runGameCommand(...pickRandomCommand(app.getGame(), pickItem)),
        );
        await advanceTime(pickItem([0, 40, 900]));
      }
      app.dispatch(suspendGame());
      return app;
    };

    const recoverDisk = async app => {
      await advanceTime(RETRY_DEADLINE_MS);
      app.disk.setFull(false);
      await advanceTime(RETRY_DEADLINE_MS);
    };

    const assertProperty = check =>
      fc.assert(
        fc.asyncProperty(
          fc.array(fc.noBias(fc.nat()), {minLength: 10, maxLength: 50}),
          async seeds => check(await playOnFailingDisk(seeds)),
        ),
        {seed: 20270108, numRuns: 6},
      );

    test('what is saved loads back equal', () =>
      assertProperty(async app => {
        await recoverDisk(app);
        expect((await app.relaunchStore()).getGame()).toEqual(
          convertToLiveGame(app.getGame()),
        );
      }));

    test('deleting the game leaves no row or draft behind', () =>
      assertProperty(async app => {
        const {id} = app.getGame();
        app.dispatch(closeGame());
        app.dispatch(deleteGame(id));
        await recoverDisk(app);
        expect([
          ...(await app.disk.listAllRows()),
          ...app.disk.listDraftKeys(),
        ]).toEqual([]);
      }));
  },
);
