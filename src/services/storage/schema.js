// The package root would add the model layer and rxjs, which the app does not use.
import {appSchema, tableSchema} from '@nozbe/watermelondb/Schema';

export const SCHEMA_VERSION = 1;

const STRING = {type: 'string'};
const NUMBER = {type: 'number'};
const BOOLEAN = {type: 'boolean'};
const OPTIONAL_STRING = {...STRING, isOptional: true};
const OPTIONAL_NUMBER = {...NUMBER, isOptional: true};
const INDEXED_STRING = {...STRING, isIndexed: true};

const GAME_CHILD = {game_id: INDEXED_STRING};
const PLAYER_CHILD = {...GAME_CHILD, player_id: STRING};

const TABLES = {
  games: {
    series_id: INDEXED_STRING,
    list_key: INDEXED_STRING,
    mode: STRING,
    status: STRING,
    title: OPTIONAL_STRING,
    created_at: NUMBER,
    updated_at: NUMBER,
    finished_at: OPTIONAL_NUMBER,
    current_turn: NUMBER,
    current_round: NUMBER,
    active_player_index: NUMBER,
    turn_order: STRING,
    face_to_face: BOOLEAN,
    round_table: BOOLEAN,
    reversed: BOOLEAN,
    target_score: OPTIONAL_NUMBER,
    options: STRING,
    timer_ms: OPTIONAL_NUMBER,
    dismissed_ending: STRING,
    drafts_key: STRING,
    summary: STRING,
  },
  players: {
    ...GAME_CHILD,
    seat: NUMBER,
    name: OPTIONAL_STRING,
    color: STRING,
    character_id: OPTIONAL_STRING,
    deck_id: OPTIONAL_STRING,
    profile: STRING,
    options: STRING,
    roll_count: NUMBER,
    uses_profile_color: BOOLEAN,
    final_rank: OPTIONAL_NUMBER,
  },
  counter_values: {...PLAYER_CHILD, key: STRING, value: NUMBER},
  score_events: {
    ...PLAYER_CHILD,
    sequence: NUMBER,
    action_id: NUMBER,
    kind: STRING,
    key: STRING,
    turn: NUMBER,
    round: NUMBER,
    old_value: NUMBER,
    new_value: NUMBER,
    detail: STRING,
    at: STRING,
    undone: BOOLEAN,
  },
  die_states: {...PLAYER_CHILD, die_index: NUMBER, face: NUMBER, held: BOOLEAN},
  clock_states: {
    ...PLAYER_CHILD,
    remaining_ms: NUMBER,
    bonus_ms: NUMBER,
    move_elapsed_ms: NUMBER,
    move_count: NUMBER,
    running: BOOLEAN,
    flagged: BOOLEAN,
  },
  dice_rolls: {
    ...GAME_CHILD,
    sequence: NUMBER,
    sides: NUMBER,
    count: NUMBER,
    results: STRING,
    at: STRING,
  },
};

export const CHILD_TABLES = Object.keys(TABLES).filter(
  name => name !== 'games',
);

export const schema = appSchema({
  version: SCHEMA_VERSION,
  tables: Object.entries(TABLES).map(([tableName, columns]) =>
    tableSchema({
      name: tableName,
      columns: Object.entries(columns).map(([name, column]) => ({
        name,
        ...column,
      })),
    }),
  ),
});
