import {getCounterId} from 'rules/counters';
import {getCounter} from 'rules/modes';
import {getDraft} from 'rules/rounds';
import {isOut} from 'rules/standings';
import {formatValue} from './formatting';
import {
  describeRoll,
  formatTurn,
  getCounterLabel,
  getPlayerName,
} from './gameText';

/** A change is committed when its merge window closes, or at once if it has none. */
const isCommitted = (previous, game, seat, key) => {
  const counterId = getCounterId(seat, key);
  const hasChanged =
    game.players[seat].counters[key] !== previous.players[seat].counters[key];
  return (
    !game.transient.mergeWindows[counterId] &&
    (hasChanged || counterId in previous.transient.mergeWindows)
  );
};

const listPlayerChanges = (t, previous, game, seat) => {
  const player = game.players[seat];
  const changes = Object.keys(player.counters)
    .filter(key => isCommitted(previous, game, seat, key))
    .map(
      key =>
        `${getCounterLabel(t, getCounter(game, seat, key))} ${formatValue(player.counters[key])}`,
    );
  const draft = getDraft(game, seat);
  if (
    game.drafts !== previous.drafts &&
    draft &&
    draft !== getDraft(previous, seat)
  ) {
    changes.push(t('rounds.draftValue', {value: formatValue(draft.value)}));
  }
  if (isOut(game, player) && !isOut(previous, previous.players[seat])) {
    changes.push(t(player.clock ? 'clocks.flagged' : 'play.out'));
  }
  return changes.length > 0
    ? [[getPlayerName(t, player), ...changes].join(', ')]
    : [];
};

const describePlayerDice = (t, {dice, profile}) =>
  dice
    .map(({face}) => `${face} ${t(`symbols.${profile.faces[face - 1]}`)}`)
    .join(', ');

/** What a screen reader says when `action` turned `previous` into `game`. */
export const listAnnouncements = (t, previous, game, action) => {
  const announcements = previous.players.flatMap(({seat}) =>
    listPlayerChanges(t, previous, game, seat),
  );
  if (
    game.currentTurn !== previous.currentTurn ||
    game.activePlayerIndex !== previous.activePlayerIndex
  ) {
    announcements.push(
      `${formatTurn(t, game)}, ${getPlayerName(t, game.players[game.activePlayerIndex])}`,
    );
  }
  if (action.name === 'recordRoll') {
    announcements.push(describeRoll(t, game.rolls.at(-1)));
  }
  if (action.name === 'recordPlayerRoll' || action.name === 'setDieFace') {
    announcements.push(
      describePlayerDice(t, game.players[action.payload.seat]),
    );
  }
  return announcements;
};
