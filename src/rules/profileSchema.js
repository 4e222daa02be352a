import * as v from 'valibot';
import {PLAYER_DIE_SIDES} from './dice';
import {VALUE_MAX} from './limits';
import {HERO_KEYS, MOVE_MAX, SIDEKICK_COUNT_MAX} from './modes/matchless';
import {COMBAT_POINTS_MAX} from './modes/throne';
import {colorSchema, createIntegerSchema, idSchema} from './schemaTypes';

const healthSchema = createIntegerSchema(1, VALUE_MAX);
const nameEntries = {name: v.string(), nameFr: v.optional(v.string())};
const commonEntries = {
  id: idSchema,
  ...nameEntries,
  set: v.string(),
  setFr: v.optional(v.string()),
  startHealth: healthSchema,
};

const sidekicksSchema = v.pipe(
  v.array(
    v.object({
      ...nameEntries,
      health: healthSchema,
      startsOffBoard: v.optional(v.boolean()),
    }),
  ),
  v.maxLength(SIDEKICK_COUNT_MAX),
);

/** By catalog. A profile is the copy of a character or deck that a game keeps. */
const PROFILE_SCHEMAS = {
  characters: v.object({
    ...commonEntries,
    isBoss: v.boolean(),
    startCp: createIntegerSchema(0, COMBAT_POINTS_MAX),
    faces: v.pipe(v.array(v.string()), v.length(PLAYER_DIE_SIDES)),
  }),
  decks: v.object({
    ...commonEntries,
    color: colorSchema,
    move: createIntegerSchema(0, MOVE_MAX),
    sidekicks: sidekicksSchema,
    sidekickMove: v.optional(createIntegerSchema(0, MOVE_MAX)),
    heroes: v.optional(
      v.pipe(
        v.array(v.object(nameEntries)),
        v.minLength(1),
        v.maxLength(HERO_KEYS.length),
      ),
    ),
    revivalHealth: v.optional(healthSchema),
    variantRole: v.optional(v.picklist(['hero', 'sidekick'])),
    variants: v.optional(
      v.pipe(
        v.array(
          v.object({
            id: idSchema,
            ...nameEntries,
            overrides: v.object({
              name: v.optional(v.string()),
              sidekicks: sidekicksSchema,
            }),
          }),
        ),
        v.minLength(1),
      ),
    ),
  }),
};

export const profileSchema = v.union(Object.values(PROFILE_SCHEMAS));

export const matchesCatalog = (profile, catalog) =>
  profile === null ||
  (catalog !== null && v.is(PROFILE_SCHEMAS[catalog], profile));
