import {enableOfflineUse} from './offline';
import {createWebServices} from './services';
import {startApp} from './startApp';

startApp(createWebServices());
enableOfflineUse();
