import DataError, {getErrorCode} from 'rules/DataError';
import {parseStoredGame, parseStoredSummary} from 'rules/storedGame';

// Boolean() appears throughout because SQLite returns booleans as 0 and 1.

const decodeTimestamp = epochMs =>
  epochMs === null ? null : new Date(epochMs).toISOString();

const sortByColumn = (rows, column) =>
  [...rows].sort((a, b) => a[column] - b[column]);

const decodePlayer = (row, rowsByTable) => {
  const listOwnRows = table =>
    rowsByTable[table].filter(child => child.player_id === row.id);
  const [clock] = listOwnRows('clock_states');
  return {
    seat: row.seat,
    name: row.name,
    color: row.color,
    profile: JSON.parse(row.profile),
    options: JSON.parse(row.options),
    counters: Object.fromEntries(
      listOwnRows('counter_values').map(({key, value}) => [key, value]),
    ),
    dice: sortByColumn(listOwnRows('die_states'), 'die_index').map(
      ({face, held}) => ({face, held: Boolean(held)}),
    ),
    rollCount: row.roll_count,
    usesProfileColor: Boolean(row.uses_profile_color),
    clock: clock
      ? {
          remainingMs: clock.remaining_ms,
          moveElapsedMs: clock.move_elapsed_ms,
          moveCount: clock.move_count,
        }
      : null,
    finalRank: row.final_rank,
  };
};

const decodeEvent = (row, seatsByPlayerId) => ({
  sequence: row.sequence,
  actionId: row.action_id,
  kind: row.kind,
  seat: seatsByPlayerId.get(row.player_id),
  key: row.key,
  turn: row.turn,
  round: row.round,
  oldValue: row.old_value,
  newValue: row.new_value,
  detail: JSON.parse(row.detail),
  at: row.at,
  undone: Boolean(row.undone),
});

const decodeRoll = row => ({
  sequence: row.sequence,
  sides: row.sides,
  results: JSON.parse(row.results),
  at: row.at,
});

const assembleGame = (row, rowsByTable, draftsJson) => {
  const seatsByPlayerId = new Map(
    rowsByTable.players.map(({id, seat}) => [id, seat]),
  );
  return {
    id: row.id,
    seriesId: row.series_id,
    mode: row.mode,
    title: row.title,
    createdAt: decodeTimestamp(row.created_at),
    updatedAt: decodeTimestamp(row.updated_at),
    finishedAt: decodeTimestamp(row.finished_at),
    currentTurn: row.current_turn,
    currentRound: row.current_round,
    activePlayerIndex: row.active_player_index,
    turnOrder: JSON.parse(row.turn_order),
    faceToFace: Boolean(row.face_to_face),
    roundTable: Boolean(row.round_table),
    reversed: Boolean(row.reversed),
    targetScore: row.target_score,
    options: JSON.parse(row.options),
    timerMs: row.timer_ms,
    dismissedEnding: JSON.parse(row.dismissed_ending),
    players: sortByColumn(rowsByTable.players, 'seat').map(player =>
      decodePlayer(player, rowsByTable),
    ),
    events: sortByColumn(rowsByTable.score_events, 'sequence').map(event =>
      decodeEvent(event, seatsByPlayerId),
    ),
    rolls: sortByColumn(rowsByTable.dice_rolls, 'sequence').map(decodeRoll),
    drafts: JSON.parse(draftsJson ?? '{}'),
  };
};

/** Throws DataError 'damaged' or 'newer'. */
export const decodeGame = (row, rowsByTable, draftsJson) => {
  try {
    return parseStoredGame(assembleGame(row, rowsByTable, draftsJson));
  } catch (error) {
    throw new DataError(
      getErrorCode(error, 'damaged'),
      `Cannot decode game id=${row.id}: ${error.message}`,
    );
  }
};

/** An undecodable row gives a summary with `error`, so that Home can list and delete it. */
export const decodeSummary = row => {
  try {
    return {
      ...parseStoredSummary(JSON.parse(row.summary)),
      id: row.id,
      listKey: row.list_key,
    };
  } catch (error) {
    return {
      id: row.id,
      listKey: row.list_key,
      updatedAt: new Date(row.updated_at).toJSON() ?? '',
      isFinished: row.status === 'finished',
      error: getErrorCode(error, 'damaged'),
    };
  }
};
