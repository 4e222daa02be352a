import * as v from 'valibot';
import {
  NAME_MAX_LENGTH,
  PLAYER_COUNT_MAX,
  VALUE_MAX,
  VALUE_MIN,
} from './limits';

const ISO_TIMESTAMP = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:\d\d)$/;

export const createIntegerSchema = (min, max = Number.MAX_SAFE_INTEGER) =>
  v.custom(value => Number.isInteger(value) && value >= min && value <= max);

export const valueSchema = createIntegerSchema(VALUE_MIN, VALUE_MAX);
export const seatSchema = createIntegerSchema(0, PLAYER_COUNT_MAX - 1);
export const countSchema = createIntegerSchema(0);
export const ordinalSchema = createIntegerSchema(1);
export const colorSchema = v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/i));
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
export const nameSchema = v.pipe(
  v.string(),
  v.check(name => name !== '' && [...name].length <= NAME_MAX_LENGTH),
);
// Normalised to UTC with milliseconds, because timestamps are compared as strings.
export const timestampSchema = v.pipe(
  v.string(),
  v.regex(ISO_TIMESTAMP),
  v.transform(text => new Date(text.replace(' ', 'T')).toJSON()),
  v.string(),
);
