export const VALUE_MAX = 999999;
export const VALUE_MIN = -VALUE_MAX;
export const PLAYER_COUNT_MAX = 12;
export const NAME_MAX_LENGTH = 20;
export const TITLE_MAX_LENGTH = 40;

export const clampValue = (value, min = VALUE_MIN, max = VALUE_MAX) =>
  Math.min(max, Math.max(min, value));
