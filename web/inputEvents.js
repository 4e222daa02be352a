import {DOUBLE_TAP_MS} from 'theme/metrics';

// The board needs only pointerdown, pointermove, pointerup and pointercancel. React and Gesture
// Handler would spend about a millisecond of a slow phone's time on each of these others.
const UNUSED_BOARD_EVENTS = [
  'pointerover',
  'pointerout',
  'pointerenter',
  'pointerleave',
  'gotpointercapture',
  'lostpointercapture',
  'touchstart',
  'touchmove',
];
// After a touch the browser sends a click, which would land on the sheet that the touch opened.
const PREVENTED_BOARD_EVENTS = ['touchend', 'contextmenu'];

const DOUBLE_TAP_RADIUS_PX = 16;

const isOnBoard = event =>
  Boolean(event.target.closest?.('[id^="gesture-surface"]'));

// A browser has no screen transition, so a double tap on a game in Home would also step a counter.
const ignoreCarriedOverTaps = () => {
  let lastLift = null;
  const recordLift = event => {
    lastLift = isOnBoard(event) ? null : event;
  };
  const filterTouch = event => {
    if (
      lastLift &&
      event.target.closest('[role="slider"]') &&
      event.timeStamp - lastLift.timeStamp < DOUBLE_TAP_MS &&
      Math.hypot(event.x - lastLift.x, event.y - lastLift.y) <
        DOUBLE_TAP_RADIUS_PX
    ) {
      event.stopPropagation();
    }
  };
  window.addEventListener('pointerup', recordLift, true);
  window.addEventListener('pointerdown', filterTouch, true);
};

const interceptBoardEvent = (eventName, isPrevented) =>
  window.addEventListener(
    eventName,
    event => {
      if (isOnBoard(event)) {
        event.stopPropagation();
        if (isPrevented && event.cancelable) {
          event.preventDefault();
        }
      }
    },
    {capture: true, passive: !isPrevented},
  );

// :focus-visible would also show a ring after a touch whose click was prevented.
const trackInputKind = (eventName, input) =>
  window.addEventListener(
    eventName,
    () => {
      if (document.body.dataset.input !== input) {
        document.body.dataset.input = input;
      }
    },
    true,
  );

export const installInputListeners = () => {
  UNUSED_BOARD_EVENTS.forEach(eventName =>
    interceptBoardEvent(eventName, false),
  );
  PREVENTED_BOARD_EVENTS.forEach(eventName =>
    interceptBoardEvent(eventName, true),
  );
  ignoreCarriedOverTaps();
  trackInputKind('keydown', 'keyboard');
  trackInputKind('pointerdown', 'pointer');
};
