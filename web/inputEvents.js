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

const interceptBoardEvent = (eventName, isPrevented) =>
  window.addEventListener(
    eventName,
    event => {
      if (event.target.closest?.('#gesture-surface')) {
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
  trackInputKind('keydown', 'keyboard');
  trackInputKind('pointerdown', 'pointer');
};
