import {Text, View} from 'react-native';
import {advanceTime, launchApp, tapGesture} from '../support/screenHarness';
import {installFakeTimers} from '../support/storeHarness';

installFakeTimers();

/** Returns the strings and the test ids of every Text and View that `action` renders. */
const recordRenders = async action => {
  const spies = [Text, View].map(Component =>
    jest.spyOn(Component.prototype, 'render'),
  );
  await action();
  const [texts, views] = spies.map(spy =>
    spy.mock.contexts.map(instance => instance.props),
  );
  spies.forEach(spy => spy.mockRestore());
  return {
    texts: texts.map(props => props.children),
    viewIds: views.map(props => props.testID),
  };
};

test('a tap on one of 12 counters renders only that counter, its number and its bubble', async () => {
  await launchApp({playerCount: 12});
  await tapGesture('counter-4-score');
  expect(await recordRenders(() => tapGesture('counter-4-score'))).toEqual({
    texts: ['2', '+2'],
    viewIds: ['counter-4-score'],
  });
});

test('a running clock renders only the digit that changes', async () => {
  await launchApp({mode: 'blitz'});
  await tapGesture('clock-side-0');
  await advanceTime(1100);
  expect(await recordRenders(() => advanceTime(1000))).toEqual({
    texts: ['8'],
    viewIds: ['clock-0', undefined],
  });
});

test('the turn timer renders only its digits', async () => {
  await launchApp({});
  await tapGesture('timer');
  expect(await recordRenders(() => advanceTime(1000))).toEqual({
    texts: ['0:01'],
    viewIds: [],
  });
});
