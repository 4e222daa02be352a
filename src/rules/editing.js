import {clearRedo} from './eventLog';
import {canReverse, createPlayer, updatePlayer} from './game';

// These changes are outside the event log, so Undo leaves them alone.

/** Applies the names, colours, title and target of `setup`, and seats its extra players. */
export const editGame = (game, {setup}) => {
  const players = setup.players.map((player, seat) =>
    seat < game.players.length
      ? {...game.players[seat], name: player.name, color: player.color}
      : createPlayer(game, seat, player),
  );
  return {
    ...(players.length > game.players.length ? clearRedo(game) : game),
    players,
    title: setup.options.title,
    targetScore: setup.options.target ?? null,
  };
};

export const setSeating = (game, {faceToFace = false, roundTable = false}) => ({
  ...game,
  faceToFace,
  roundTable,
});

export const toggleReversed = game =>
  canReverse(game) ? {...game, reversed: !game.reversed} : game;

export const toggleProfileColor = (game, {seat}) =>
  updatePlayer(game, seat, {
    usesProfileColor: !game.players[seat].usesProfileColor,
  });
