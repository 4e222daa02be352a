const EXPRESSION_MAX_LENGTH = 200;
const MINUS_VARIANTS = /[\u2010-\u2015\u2212]/g;
// "1,850" is 1850 in English and 1.85 in French, so every separator is refused.
const POSSIBLE_FRACTION = /\d\s*[.,/]|[.,/]\s*\d|[¼-¾]/;
const DIGIT_GROUPS = /^(\d+|\d{1,3}(\s+\d{3})+)$/;

/**
 * Parses an integer or a sum of integers, such as "1 850" or "20+50−7".
 * Returns {value} or {error: {code}}.
 */
export const parseInteger = text => {
  const expression = text.replace(MINUS_VARIANTS, '-').trim();
  if (expression === '') {
    return {error: {code: 'empty'}};
  }
  if (expression.length > EXPRESSION_MAX_LENGTH) {
    return {error: {code: 'tooLong', max: EXPRESSION_MAX_LENGTH}};
  }
  if (POSSIBLE_FRACTION.test(expression)) {
    return {error: {code: 'fraction'}};
  }
  if (/[^\d\s+-]/.test(expression)) {
    return {error: {code: 'notNumber'}};
  }

  // BigInt keeps the sum exact when a term exceeds Number.MAX_SAFE_INTEGER.
  let sum = BigInt(0);
  for (const term of expression.split(/(?=[+-])/)) {
    const digits = term.replace(/^[+-]/, '').trim();
    if (digits === '') {
      return {error: {code: 'incomplete'}};
    }
    if (!DIGIT_GROUPS.test(digits)) {
      return {error: {code: 'missingSign'}};
    }
    const magnitude = BigInt(digits.replace(/\s/g, ''));
    sum += term.startsWith('-') ? -magnitude : magnitude;
  }
  return {value: Number(sum)};
};

export const parseIntegerInRange = (text, {min, max}) => {
  const result = parseInteger(text);
  const isOutOfRange = result.value < min || result.value > max;
  return isOutOfRange ? {error: {code: 'range', min, max}} : result;
};

/** Trims `text`. Blank text gives null; `maxLength` counts code points. */
export const parseText = (text, maxLength) => {
  const value = text.normalize('NFC').trim();
  return [...value].length > maxLength
    ? {error: {code: 'tooLong', max: maxLength}}
    : {value: value || null};
};

/** Names with the same key belong to the same player. */
export const getNameKey = name => name.normalize('NFC').trim().toLowerCase();

/** Drops case, accents, spaces and punctuation. */
export const getSearchKey = text =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replaceAll('œ', 'oe')
    .replace(/[\s!-/:-@[-`{-¿\u2010-\u2027]|[\u0300-\u036f]/g, '');
