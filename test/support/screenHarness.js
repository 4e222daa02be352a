import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {GestureStateManager} from 'react-native-gesture-handler';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {preloadDeferredModules} from 'common/deferComponent';
import {createApp} from '../../src/app';
import {createDeviceServices} from '../standIns/deviceServices';
import GameSession from './GameSession';
import TestDisk from './TestDisk';

const SETTLE_MS = 20;

// In steps, because act() holds back renders, and the timers that they start, until it ends.
export const advanceTime = async durationMs => {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SETTLE_MS) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
  }
};

/** Renders the whole app on real SQLite. With `setup`, it resumes a new game made from it. */
export const launchApp = async setup => {
  jest.spyOn(GestureStateManager, 'fail').mockReturnValue();
  await preloadDeferredModules();
  const disk = new TestDisk();
  if (setup) {
    const game = new GameSession(setup).getStoredGame();
    await disk.openServices().gameRepository.saveGame(game);
    await disk.keyValueStore.setItem(
      'session',
      JSON.stringify({openGameId: game.id}),
    );
  }
  const services = {...createDeviceServices(), ...disk.openServices()};
  const {App} = createApp(services);
  render(<App />);
  await advanceTime(SETTLE_MS);
  return services;
};

export const findById = testId =>
  screen.getByTestId(testId, {includeHiddenElements: true});

export const pressButton = async testId => {
  fireEvent.press(screen.getByTestId(testId));
  await advanceTime(SETTLE_MS);
};

/** Sends a touch at the top left corner, as Gesture Handler's native side would. */
export const tapGesture = async testId => {
  const {config} = getByGestureTestId(testId);
  const changedTouches = [{id: 0, x: 1, y: 1}];
  await act(async () => {
    config.onTouchesDown({changedTouches, numberOfTouches: 1});
    config.onTouchesUp({changedTouches, numberOfTouches: 0});
  });
  await advanceTime(SETTLE_MS);
};

export const performAccessibilityAction = async (testId, actionName) => {
  fireEvent(screen.getByTestId(testId), 'accessibilityAction', {
    nativeEvent: {actionName},
  });
  await advanceTime(SETTLE_MS);
};
