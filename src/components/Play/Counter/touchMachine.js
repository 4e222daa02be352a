const SWIPE_STEP_PX = 24;
// Fingers that land this close together are a chord. Further apart, they are separate taps.
const CHORD_WINDOW_MS = 50;
const DOUBLE_CHORD_WINDOW_MS = 400;
const SLIDE_MIN_PX = 8;

// A finger's phase is 'tap' until it becomes 'swipe', 'chord' or 'longPress'.
export const INITIAL_TOUCH_STATE = {fingers: [], lastChordAt: null};

const updateFinger = (state, id, changes) => ({
  ...state,
  fingers: state.fingers.map(finger =>
    finger.id === id ? {...finger, ...changes} : finger,
  ),
});

const removeFinger = (state, id) => ({
  ...state,
  fingers: state.fingers.filter(finger => finger.id !== id),
});

const handleDown = (state, {id, x, y, timestamp}) => {
  const partner = state.fingers.find(
    other => timestamp - other.timestamp <= CHORD_WINDOW_MS,
  );
  const {fingers} = partner
    ? updateFinger(state, partner.id, {phase: 'chord'})
    : state;
  const finger = {
    id,
    x,
    y,
    timestamp,
    phase: partner ? 'chord' : 'tap',
    stepCount: 0,
  };
  return {state: {...state, fingers: [...fingers, finger]}};
};

const handleMove = (state, finger, {x, y}) => {
  if (finger.phase === 'chord' || finger.phase === 'longPress') {
    return {state};
  }
  // Half a pixel of tolerance absorbs rounding in the coordinates of a rotated panel.
  const stepCount = Math.trunc(Math.round(finger.y - y) / SWIPE_STEP_PX);
  if (stepCount !== finger.stepCount) {
    return {
      state: updateFinger(state, finger.id, {phase: 'swipe', stepCount}),
      intent: {type: 'swipe', stepCount: stepCount - finger.stepCount},
    };
  }
  const hasDriftedSideways = Math.abs(x - finger.x) >= SWIPE_STEP_PX;
  return {
    state: hasDriftedSideways
      ? updateFinger(state, finger.id, {phase: 'swipe'})
      : state,
  };
};

const handleChordEnd = (state, finger, timestamp) => {
  if (state.fingers.some(other => other.phase === 'chord')) {
    return {state};
  }
  const isDouble =
    state.lastChordAt !== null &&
    finger.timestamp - state.lastChordAt <= DOUBLE_CHORD_WINDOW_MS;
  return isDouble
    ? {state: {...state, lastChordAt: null}, intent: {type: 'doubleChord'}}
    : {state: {...state, lastChordAt: timestamp}};
};

const handleUp = (previousState, finger, {x, y, timestamp}) => {
  const state = removeFinger(previousState, finger.id);
  if (finger.phase === 'tap') {
    return {
      state: {...state, lastChordAt: null},
      intent: {type: 'tap', x: finger.x, y: finger.y},
    };
  }
  if (finger.phase === 'chord') {
    return handleChordEnd(state, finger, timestamp);
  }
  const hasSlid = Math.hypot(x - finger.x, y - finger.y) >= SLIDE_MIN_PX;
  return finger.phase === 'longPress' && hasSlid
    ? {state, intent: {type: 'slideEnd', x, y}}
    : {state};
};

const handleTimeout = (state, finger) =>
  finger.phase === 'tap'
    ? {
        state: updateFinger(state, finger.id, {phase: 'longPress'}),
        intent: {type: 'longPress', y: finger.y},
      }
    : {state};

/** `event.type` is 'down', 'move', 'up', 'cancel' or 'timeout'. Returns {state, intent}. */
export const reduceTouch = (state, event) => {
  if (event.type === 'down') {
    return handleDown(removeFinger(state, event.id), event);
  }
  const finger = state.fingers.find(({id}) => id === event.id);
  if (!finger) {
    return {state};
  }
  switch (event.type) {
    case 'move':
      return handleMove(state, finger, event);
    case 'up':
      return handleUp(state, finger, event);
    case 'timeout':
      return handleTimeout(state, finger);
    default:
      return {state: removeFinger(state, event.id)};
  }
};
