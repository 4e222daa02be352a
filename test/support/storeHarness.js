import {createI18n} from 'localization/i18n';
import {createAppStore} from 'store';
import {startGame, stepCounter} from 'store/actions';
import {selectGame, selectNotice} from 'store/selectors';
import {createDeviceServices} from '../standIns/deviceServices';
import {buildForm} from './GameSession';
import TestDisk from './TestDisk';

export const SAVE_DEADLINE_MS = 300;

export const advanceTime = durationMs =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Starts the store and its sagas on real SQLite. Needs Jest's fake timers. */
export const launchStore = async (disk = new TestDisk()) => {
  const services = {...createDeviceServices(), ...disk.openServices()};
  const i18n = createI18n();
  const store = createAppStore(services, i18n);
  const notices = new Set();
  store.subscribe(() => notices.add(selectNotice(store.getState())));
  await advanceTime(0);

  return {
    disk,
    services,
    i18n,
    dispatch: store.dispatch,
    selectValue: selector => selector(store.getState()),
    getGame: () => selectGame(store.getState()),
    listNoticeKeys: () =>
      [...notices].filter(Boolean).map(notice => notice.translationKey),
    startGame: parameters => store.dispatch(startGame(buildForm(parameters))),
    tapCounter: (seat, key = 'score', stepCount = 1) =>
      store.dispatch(stepCounter({seat, key, kind: 'tap', stepCount})),
    /** Kills the sagas at the save deadline, then starts afresh on the same disk. */
    relaunchStore: async () => {
      await advanceTime(SAVE_DEADLINE_MS);
      store.stopSagas();
      return launchStore(disk);
    },
  };
};

export const installFakeTimers = () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.clearAllTimers());
};
