import {createSharedServices} from 'services/sharedServices';
import announcer from './announcer';
import {createBackButton} from './backButton';
import files from './files';
import {createIndexedDbAdapter} from './indexedDbAdapter';
import keepAwake from './keepAwake';
import keyboard from './keyboard';
import links from './links';
import page from './page';
import {createStorageLock} from './storageLock';

export const createWebServices = () => ({
  ...createSharedServices(createIndexedDbAdapter),
  announcer,
  backButton: createBackButton(),
  files,
  keepAwake,
  keyboard,
  links,
  page,
  // Web Locks are missing on plain HTTP, as when a phone opens the dev server.
  storageLock: navigator.locks && createStorageLock(),
});
