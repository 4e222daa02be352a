import {eventChannel} from 'redux-saga';
import {
  call,
  fork,
  getContext,
  put,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';
import {resolveLanguageTag} from 'localization/i18n';
import {setForeground, showNotice} from 'store/actions';
import * as types from 'store/actionsTypes';
import {selectSettings} from './settingsSelector';

const SETTINGS_CHANGES = [types.UPDATE_SETTINGS, types.MERGE_PREFERENCES];

function* watchForeground() {
  const appState = yield getContext('appState');
  const channel = eventChannel(emit =>
    appState.subscribeToForeground(isForeground =>
      emit(setForeground(isForeground)),
    ),
  );
  try {
    while (true) {
      yield put(yield take(channel));
    }
  } finally {
    channel.close();
  }
}

function* applyLanguage() {
  const i18n = yield getContext('i18n');
  const systemLocale = yield getContext('systemLocale');
  const {locale} = yield select(selectSettings);
  const languageTag = resolveLanguageTag(
    locale,
    systemLocale.listLanguageTags(),
  );
  if (languageTag !== i18n.language) {
    yield call([i18n, i18n.changeLanguage], languageTag);
  }
}

// The system drops the wake lock in the background, so it is taken again on return.
function* watchKeepAwake() {
  const keepAwake = yield getContext('keepAwake');
  let isBoardVisible = false;
  let isForeground = true;
  let isHeld = false;
  while (true) {
    const action = yield take([
      ...SETTINGS_CHANGES,
      types.SET_BOARD_VISIBLE,
      types.SET_FOREGROUND,
    ]);
    isBoardVisible = action.isVisible ?? isBoardVisible;
    isForeground = action.isForeground ?? isForeground;
    const settings = yield select(selectSettings);
    const shouldHold = settings.keepAwake && isBoardVisible && isForeground;
    if (shouldHold !== isHeld) {
      isHeld = shouldHold;
      keepAwake.setKeepAwake(shouldHold);
    }
  }
}

function* openSupportLink() {
  const links = yield getContext('links');
  const {supportUrl} = yield getContext('config');
  try {
    yield call(links.openUrl, supportUrl);
  } catch {
    yield put(showNotice('settings.linkFailed'));
  }
}

export default function* watchSettings() {
  yield fork(applyLanguage);
  yield fork(watchForeground);
  yield fork(watchKeepAwake);
  yield takeEvery([...SETTINGS_CHANGES, types.SET_FOREGROUND], applyLanguage);
  yield takeEvery(types.OPEN_SUPPORT_LINK, openSupportLink);
}
