import {getContext, select, take} from 'redux-saga/effects';
import {listAnnouncements} from 'localization/announcements';
import {selectSettings} from 'store/settings/settingsSelector';
import {selectGame} from './gameSelector';

const TICK_COMMANDS = [
  'stepCounter',
  'changeCounters',
  'pressClock',
  'recordRoll',
  'recordPlayerRoll',
  'toggleDieHold',
];

const countFlags = game =>
  game.players.filter(({clock}) => clock?.remainingMs === 0).length;

const needsAlert = (previous, game) =>
  game.transient.clampCounts !== previous.transient.clampCounts ||
  countFlags(game) > countFlags(previous) ||
  (game.finishedAt !== null && previous.finishedAt === null);

/** Vibrates and speaks to screen readers as the current game changes. */
export default function* watchGameFeedback() {
  const announcer = yield getContext('announcer');
  const haptics = yield getContext('haptics');
  const i18n = yield getContext('i18n');

  const playFeedback = (previous, game, action, settings) => {
    if (settings.haptics && needsAlert(previous, game)) {
      haptics.playAlert();
    } else if (settings.haptics && TICK_COMMANDS.includes(action.name)) {
      haptics.playTick();
    }
    const announcements = listAnnouncements(i18n.t, previous, game, action);
    if (announcements.length > 0) {
      announcer.announceText(announcements.join('. '));
    }
  };

  let previous = null;
  while (true) {
    const action = yield take();
    const state = yield select();
    const game = selectGame(state);
    if (game !== previous && game?.id === previous?.id) {
      playFeedback(previous, game, action, selectSettings(state));
    }
    previous = game;
  }
}
