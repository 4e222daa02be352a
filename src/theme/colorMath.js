export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

const CONTRAST_SEARCH_STEP = 0.04;

const parseChannels = hex =>
  [1, 3, 5].map(index => parseInt(hex.slice(index, index + 2), 16));

const formatChannel = value =>
  Math.round(value).toString(16).padStart(2, '0').toUpperCase();

export const addAlpha = (hex, alpha) => hex + formatChannel(alpha * 255);

/** `ratio` 0 gives `from` and 1 gives `to`. */
export const mixColors = (from, to, ratio) => {
  const toChannels = parseChannels(to);
  const channels = parseChannels(from).map(
    (value, index) => value + (toChannels[index] - value) * ratio,
  );
  return `#${channels.map(formatChannel).join('')}`;
};

/** Multiplies the channels by up to `maxFactor`. Unlike mixing with white, this keeps the saturation. */
export const brightenColor = (hex, maxFactor) => {
  const channels = parseChannels(hex);
  const factor = Math.min(maxFactor, 255 / Math.max(1, ...channels));
  return `#${channels.map(value => formatChannel(value * factor)).join('')}`;
};

/** WCAG relative luminance. */
export const getLuminance = hex => {
  const [red, green, blue] = parseChannels(hex)
    .map(value => value / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

export const getContrast = (first, second) => {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

export const pickInk = (background, lightInk = WHITE, darkInk = BLACK) =>
  getContrast(background, lightInk) >= getContrast(background, darkInk)
    ? lightInk
    : darkInk;

/** Lightens or darkens `color` just enough to reach `minContrast` against `other`. */
export const ensureContrast = (color, other, minContrast) => {
  const extreme = pickInk(other);
  for (let ratio = 0; ratio < 1; ratio += CONTRAST_SEARCH_STEP) {
    const candidate = mixColors(color, extreme, ratio);
    if (getContrast(candidate, other) >= minContrast) {
      return candidate;
    }
  }
  return extreme;
};
