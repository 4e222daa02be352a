import {
  encodeEventRow,
  encodeGameRow,
  encodePlayerRows,
  encodeRollRow,
} from './encodeRows';

// A snapshot is {game, isRunning, draftsKey}. Operations are in WatermelonDB's batch format.

const hasSameValues = (a, b) => Object.keys(b).every(key => a[key] === b[key]);

// WatermelonDB's tables require its two synchronisation columns.
const createWrite = (type, table, row) => [
  type,
  table,
  {...row, _status: 'created', _changed: ''},
];

const diffRows = (table, oldRows, newRows) => {
  const removedRows = new Map(oldRows.map(row => [row.id, row]));
  const writes = [];
  for (const row of newRows) {
    const oldRow = removedRows.get(row.id);
    removedRows.delete(row.id);
    if (!oldRow || !hasSameValues(oldRow, row)) {
      writes.push(createWrite(oldRow ? 'update' : 'create', table, row));
    }
  }
  return [...removedRows.keys()]
    .map(id => ['destroyPermanently', table, id])
    .concat(writes);
};

/** Encodes only the items from the first differing reference onwards. */
const diffList = (table, oldItems, newItems, encodeRow) => {
  if (oldItems === newItems) {
    return [];
  }
  let start = 0;
  while (start < oldItems.length && oldItems[start] === newItems[start]) {
    start++;
  }
  return diffRows(
    table,
    oldItems.slice(start).map(encodeRow),
    newItems.slice(start).map(encodeRow),
  );
};

const diffPlayer = (saved, current, player) => {
  const savedPlayer = saved?.game.players[player.seat];
  // A clock row's `running` column also depends on the game.
  if (savedPlayer === player && player.clock === null) {
    return [];
  }
  const savedRows = savedPlayer ? encodePlayerRows(saved, player.seat) : {};
  return Object.entries(encodePlayerRows(current, player.seat)).flatMap(
    ([table, rows]) => diffRows(table, savedRows[table] ?? [], rows),
  );
};

export const isSameSnapshot = (saved, current) =>
  saved !== undefined &&
  saved.isRunning === current.isRunning &&
  hasSameValues(saved.game, current.game);

/** The operations that turn `saved` (undefined for a new game) into `current`. */
export const diffSnapshots = (saved, current) => {
  const {game} = current;
  return [
    createWrite(saved ? 'update' : 'create', 'games', encodeGameRow(current)),
    ...game.players.flatMap(player => diffPlayer(saved, current, player)),
    ...diffList('score_events', saved?.game.events ?? [], game.events, event =>
      encodeEventRow(game.id, event),
    ),
    ...diffList('dice_rolls', saved?.game.rolls ?? [], game.rolls, roll =>
      encodeRollRow(game.id, roll),
    ),
  ];
};
