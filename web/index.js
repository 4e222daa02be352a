import {enableOfflineUse} from './offline';
import {createWebServices} from './services';
import {startApp} from './startApp';

// Once installed, the board costs no download, so it loads while storage is being read.
if (navigator.serviceWorker?.controller) {
  import('components/Play/Play');
}

startApp(createWebServices());
enableOfflineUse();
