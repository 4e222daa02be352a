import {getBonusMs} from 'rules/clocks';
import {getMode} from 'rules/modes';
import {summarizeGame} from 'rules/summary';
import {getStatus} from 'rules/time';

const getPlayerId = (gameId, seat) => `${gameId}.${seat}`;

const encodeTimestamp = timestamp =>
  timestamp === null ? null : Date.parse(timestamp);

export const encodeGameRow = ({game, isRunning, draftsKey}) => {
  const summary = summarizeGame(game);
  return {
    id: game.id,
    series_id: game.seriesId,
    list_key: summary.listKey,
    mode: game.mode,
    status: getStatus(game, isRunning),
    title: game.title,
    created_at: encodeTimestamp(game.createdAt),
    updated_at: encodeTimestamp(game.updatedAt),
    finished_at: encodeTimestamp(game.finishedAt),
    current_turn: game.currentTurn,
    current_round: game.currentRound,
    active_player_index: game.activePlayerIndex,
    turn_order: JSON.stringify(game.turnOrder),
    face_to_face: game.faceToFace,
    round_table: game.roundTable,
    reversed: game.reversed,
    target_score: game.targetScore,
    options: JSON.stringify(game.options),
    timer_ms: game.timerMs,
    dismissed_ending: JSON.stringify(game.dismissedEnding),
    drafts_key: draftsKey,
    summary: JSON.stringify(summary),
  };
};

/** Returns the player's rows by table. */
export const encodePlayerRows = ({game, isRunning}, seat) => {
  const player = game.players[seat];
  const id = getPlayerId(game.id, seat);
  const owner = {game_id: game.id, player_id: id};
  const {catalog} = getMode(game.mode);
  const clocks = player.clock === null ? [] : [player.clock];
  return {
    players: [
      {
        id,
        game_id: game.id,
        seat,
        name: player.name,
        color: player.color,
        character_id: catalog === 'characters' ? player.profile.id : null,
        deck_id: catalog === 'decks' ? player.profile.id : null,
        profile: JSON.stringify(player.profile),
        options: JSON.stringify(player.options),
        roll_count: player.rollCount,
        uses_profile_color: player.usesProfileColor,
        final_rank: player.finalRank,
      },
    ],
    counter_values: Object.entries(player.counters).map(([key, value]) => ({
      id: `${id}.${key}`,
      ...owner,
      key,
      value,
    })),
    die_states: player.dice.map(({face, held}, index) => ({
      id: `${id}.${index}`,
      ...owner,
      die_index: index,
      face,
      held,
    })),
    clock_states: clocks.map(clock => ({
      id,
      ...owner,
      remaining_ms: clock.remainingMs,
      bonus_ms: getBonusMs(game.options),
      move_elapsed_ms: clock.moveElapsedMs,
      move_count: clock.moveCount,
      running: isRunning && seat === game.activePlayerIndex,
      flagged: clock.remainingMs === 0,
    })),
  };
};

export const encodeEventRow = (gameId, event) => ({
  id: `${gameId}.${event.sequence}`,
  game_id: gameId,
  player_id: getPlayerId(gameId, event.seat),
  sequence: event.sequence,
  action_id: event.actionId,
  kind: event.kind,
  key: event.key,
  turn: event.turn,
  round: event.round,
  old_value: event.oldValue,
  new_value: event.newValue,
  detail: JSON.stringify(event.detail),
  at: event.at,
  undone: event.undone,
});

export const encodeRollRow = (gameId, roll) => ({
  id: `${gameId}.${roll.sequence}`,
  game_id: gameId,
  sequence: roll.sequence,
  sides: roll.sides,
  count: roll.results.length,
  results: JSON.stringify(roll.results),
  at: roll.at,
});
