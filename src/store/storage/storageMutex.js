import {channel} from 'redux-saga';
import {call, getContext, take} from 'redux-saga/effects';

const TOKEN = 'token';

export const createStorageMutex = () => {
  const mutex = channel();
  mutex.put(TOKEN);
  return mutex;
};

/** Runs `task` after every storage task requested before it. */
export function* runSerially(task, ...args) {
  const mutex = yield getContext('storageMutex');
  yield take(mutex);
  try {
    return yield call(task, ...args);
  } finally {
    mutex.put(TOKEN);
  }
}
