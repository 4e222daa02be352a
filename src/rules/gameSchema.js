import * as v from 'valibot';
import {PLAYER_DIE_SIDES, SIDES_RANGE} from './dice';
import {profileSchema} from './profileSchema';
import {
  colorSchema,
  countSchema,
  createIntegerSchema,
  idSchema,
  nameSchema,
  ordinalSchema,
  seatSchema,
  timestampSchema,
  valueSchema,
} from './schemaTypes';

const COUNTER_EVENT_KINDS = [
  'tap',
  'swipe',
  'double',
  'halve',
  'set',
  'add',
  'round',
  'dice',
  'correction',
];

const optionsSchema = v.record(
  v.string(),
  v.nullable(v.union([v.number(), v.boolean(), v.string()])),
);
const clockSchema = v.object({
  remainingMs: countSchema,
  moveElapsedMs: countSchema,
  moveCount: countSchema,
});

const createEventSchema = (kinds, eventValueSchema, detail) =>
  v.object({
    sequence: ordinalSchema,
    actionId: ordinalSchema,
    kind: v.picklist(kinds),
    seat: seatSchema,
    key: v.string(),
    turn: ordinalSchema,
    round: ordinalSchema,
    oldValue: eventValueSchema,
    newValue: eventValueSchema,
    detail,
    at: timestampSchema,
    undone: v.boolean(),
  });

const createPhasesSchema = (phaseSchema, otherEntries) =>
  v.object({...otherEntries, before: phaseSchema, after: phaseSchema});

const eventSchema = v.variant('kind', [
  createEventSchema(
    COUNTER_EVENT_KINDS,
    valueSchema,
    v.nullable(v.object({isBust: v.boolean()})),
  ),
  createEventSchema(
    ['turn'],
    ordinalSchema,
    createPhasesSchema(v.object({seat: seatSchema, round: ordinalSchema})),
  ),
  createEventSchema(
    ['order'],
    ordinalSchema,
    createPhasesSchema(
      v.object({seat: seatSchema, turnOrder: v.array(seatSchema)}),
    ),
  ),
  createEventSchema(
    ['clock'],
    countSchema,
    createPhasesSchema(
      v.pipe(
        v.array(v.object({seat: seatSchema, clock: clockSchema})),
        v.minLength(1),
      ),
      {
        cause: v.picklist(['move', 'flag', 'adjust']),
      },
    ),
  ),
]);

const playerSchema = v.object({
  seat: seatSchema,
  name: v.nullable(nameSchema),
  color: colorSchema,
  profile: v.nullable(profileSchema),
  options: optionsSchema,
  counters: v.record(v.string(), valueSchema),
  dice: v.array(
    v.object({
      face: createIntegerSchema(1, PLAYER_DIE_SIDES),
      held: v.boolean(),
    }),
  ),
  rollCount: countSchema,
  usesProfileColor: v.boolean(),
  clock: v.nullable(clockSchema),
  finalRank: v.nullable(ordinalSchema),
});

const rollSchema = v.object({
  sequence: ordinalSchema,
  sides: createIntegerSchema(SIDES_RANGE.min, SIDES_RANGE.max),
  results: v.array(ordinalSchema),
  at: timestampSchema,
});

const draftSchema = v.object({
  value: valueSchema,
  isBust: v.boolean(),
  hand: v.nullable(
    v.object({
      numbers: v.array(countSchema),
      bonuses: v.array(countSchema),
      isDoubled: v.boolean(),
    }),
  ),
});

export const gameSchema = v.object({
  id: idSchema,
  seriesId: idSchema,
  mode: v.string(),
  title: v.nullable(v.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  finishedAt: v.nullable(timestampSchema),
  currentTurn: ordinalSchema,
  currentRound: ordinalSchema,
  activePlayerIndex: seatSchema,
  turnOrder: v.array(seatSchema),
  faceToFace: v.boolean(),
  roundTable: v.boolean(),
  reversed: v.boolean(),
  targetScore: v.nullable(valueSchema),
  options: optionsSchema,
  timerMs: v.nullable(countSchema),
  dismissedEnding: v.nullable(
    v.object({round: ordinalSchema, conditions: v.array(v.string())}),
  ),
  players: v.array(playerSchema),
  events: v.array(eventSchema),
  rolls: v.array(rollSchema),
  drafts: v.record(v.string(), v.record(v.string(), v.nullable(draftSchema))),
});

export const summarySchema = v.object({
  id: idSchema,
  seriesId: idSchema,
  mode: v.string(),
  title: v.nullable(v.string()),
  updatedAt: timestampSchema,
  isFinished: v.boolean(),
  currentTurn: ordinalSchema,
  isScoredByRounds: v.boolean(),
  isLowestWinning: v.boolean(),
  players: v.array(
    v.object({
      seat: seatSchema,
      name: v.nullable(v.string()),
      color: colorSchema,
      score: v.number(),
      rank: ordinalSchema,
    }),
  ),
});
