import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import {createApp} from '../src/app';

// After a touch the browser sends a click, which would land on the sheet that the touch opened.
const preventBrowserGesture = event => {
  if (event.cancelable && event.target.closest('#gesture-surface')) {
    event.preventDefault();
  }
};

// :focus-visible would also show a ring after a touch whose click was prevented.
const trackInputKind = (eventName, input) =>
  document.addEventListener(
    eventName,
    () => {
      if (document.body.dataset.input !== input) {
        document.body.dataset.input = input;
      }
    },
    true,
  );

export const startApp = services => {
  trackInputKind('keydown', 'keyboard');
  trackInputKind('pointerdown', 'pointer');
  document.addEventListener('touchend', preventBrowserGesture, {
    passive: false,
  });
  document.addEventListener('contextmenu', preventBrowserGesture);
  const {App} = createApp(services);
  AppRegistry.registerComponent(name, () => App);
  AppRegistry.runApplication(name, {rootTag: document.getElementById('root')});
};
