import {
  INITIAL_TOUCH_STATE,
  reduceTouch,
} from 'components/Play/Counter/touchMachine';

/** Each event is [type, id, timestamp, y, x]. */
const listIntents = events => {
  let state = INITIAL_TOUCH_STATE;
  return events.flatMap(([type, id, timestamp, y = 100, x = 50]) => {
    const result = reduceTouch(state, {
      type,
      id,
      timestamp,
      x,
      y,
    });
    state = result.state;
    return result.intent ?? [];
  });
};

const buildChord = startMs => [
  ['down', 1, startMs],
  ['down', 2, startMs + 20],
  ['up', 1, startMs + 80],
  ['up', 2, startMs + 90],
];

test('a touch that drifts less than a step is a tap where it landed', () => {
  expect(
    listIntents([
      ['down', 1, 0],
      ['move', 1, 10, 77],
      ['up', 1, 20, 77],
    ]),
  ).toEqual([{type: 'tap', x: 50, y: 100}]);
});

test('a swipe counts every step from the first and is not also a tap', () => {
  expect(
    listIntents([
      ['down', 1, 0],
      ['move', 1, 10, 76],
      ['move', 1, 20, 20],
      ['up', 1, 30, 20],
    ]),
  ).toEqual([
    {type: 'swipe', stepCount: 1},
    {type: 'swipe', stepCount: 2},
  ]);
});

test('swiping back takes the steps back', () => {
  expect(
    listIntents([
      ['down', 1, 0],
      ['move', 1, 10, 50],
      ['move', 1, 20],
      ['up', 1, 30],
    ]).map(intent => intent.stepCount),
  ).toEqual([2, -2]);
});

test('a sideways drag does nothing', () => {
  expect(
    listIntents([
      ['down', 1, 0],
      ['move', 1, 10, 100, 90],
      ['up', 1, 20, 100, 90],
    ]),
  ).toEqual([]);
});

test('two chords are a two-finger double-tap and no taps', () => {
  expect(listIntents([...buildChord(0), ...buildChord(250)])).toEqual([
    {type: 'doubleChord'},
  ]);
});

test('chords a second apart do nothing', () => {
  expect(listIntents([...buildChord(0), ...buildChord(1000)])).toEqual([]);
});

test('drumming with overlapping fingers counts every tap', () => {
  const events = [
    ['down', 1, 0],
    ['down', 2, 70],
    ['up', 1, 90],
    ['down', 1, 140],
    ['up', 2, 160],
    ['up', 1, 230],
  ];
  expect(listIntents(events).map(intent => intent.type)).toEqual([
    'tap',
    'tap',
    'tap',
  ]);
});

test('a long-press is not also a tap', () => {
  expect(
    listIntents([
      ['down', 1, 0],
      ['timeout', 1],
      ['up', 1, 600],
    ]),
  ).toEqual([{type: 'longPress', y: 100}]);
});

test('sliding after a long-press reports the lift and no swipe', () => {
  const intents = listIntents([
    ['down', 1, 0],
    ['timeout', 1],
    ['move', 1, 600, 20],
    ['up', 1, 700, 20],
  ]);
  expect(intents.slice(1)).toEqual([{type: 'slideEnd', x: 50, y: 20}]);
});

test('a cancelled touch does nothing', () => {
  expect(
    listIntents([
      ['down', 1, 0],
      ['cancel', 1, 10],
      ['up', 1, 20],
    ]),
  ).toEqual([]);
});
