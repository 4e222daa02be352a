import {act, fireEvent, screen} from '@testing-library/react-native';
import {DOUBLE_TAP_MS} from 'theme/metrics';
import {
  advanceTime,
  findById,
  launchApp,
  performAccessibilityAction,
  pressButton,
  tapGesture,
} from '../support/screenHarness';
import {installFakeTimers} from '../support/storeHarness';

installFakeTimers();

test('a game goes from an empty Home to the standings', async () => {
  await launchApp();
  await pressButton('new-game');
  fireEvent.changeText(screen.getByTestId('player-name-1'), 'Ben');
  await advanceTime(DOUBLE_TAP_MS);
  await pressButton('start-game');
  await tapGesture('counter-1-score');
  await performAccessibilityAction('counter-1-score', 'activate');
  await pressButton('key-7');
  await pressButton('entry-save');
  await tapGesture('menu');
  await pressButton('finish');
  expect(screen.getByText('Ben wins')).toBeOnTheScreen();
  expect(screen.getByText('8 points')).toBeOnTheScreen();
});

test('Back closes an open sheet first, then leaves for Home', async () => {
  const {backButton} = await launchApp({});
  await tapGesture('dice');
  await act(async () => backButton.pressBack());
  await advanceTime(1000);
  expect(screen.queryByTestId('dice-roll')).toBeNull();
  expect(screen.getByTestId('player-0')).toBeOnTheScreen();
  await act(async () => backButton.pressBack());
  await advanceTime(100);
  expect(screen.getByTestId('game-row')).toBeOnTheScreen();
});

test('a counter is an adjustable control with a name and a value', async () => {
  await launchApp({names: ['Ana'], start: '40'});
  expect(
    screen.getByRole('adjustable', {name: 'Ana, Score'}),
  ).toHaveAccessibilityValue({text: '40'});
});

test.each([
  ['increment', '8001'],
  ['decrement', '7999'],
  ['swipeDown', '7950'],
  ['double', '16000'],
  ['halve', '4000'],
])('the screen-reader action %s gives %s', async (actionName, expected) => {
  await launchApp({mode: 'duel'});
  await performAccessibilityAction('counter-0-health', actionName);
  expect(findById('value-0-health')).toHaveTextContent(expected);
});

test('a screen reader can activate a toolbar button', async () => {
  await launchApp({});
  await performAccessibilityAction('next-turn', 'activate');
  expect(screen.getByText('Turn 2 · Player 2')).toBeOnTheScreen();
});

test('a screen that throws offers a way back Home, with the game intact', async () => {
  const consoleError = jest.spyOn(console, 'error').mockReturnValue();
  const {random} = await launchApp({});
  jest.spyOn(random, 'getRandomByte').mockImplementation(() => {
    throw new Error('Random source unavailable');
  });
  await tapGesture('counter-0-score');
  await tapGesture('menu');
  await pressButton('who-starts');
  await pressButton('crash-action');
  expect(screen.getByTestId('game-row')).toHaveTextContent(/Player 11/);
  consoleError.mockRestore();
});

test('a tip link that cannot open shows a toast', async () => {
  const {links} = await launchApp();
  links.openUrl.mockRejectedValue(new Error('No browser'));
  await pressButton('new-game');
  await pressButton('open-settings');
  await pressButton('support');
  expect(screen.getByText("Couldn't open link")).toBeOnTheScreen();
});
