import {clampValue} from 'rules/limits';

export const PANEL_GAP = 6;
const SMALL_PANEL_AREA = 40000;

/** Sizes that scale with the panel. The inner size excludes the padding and the header. */
export const getPanelMetrics = ({width, height}) => {
  const textSize = Math.round(
    clampValue(10 + Math.min(width, height) / 34, 12, 18),
  );
  const padding = width * height < SMALL_PANEL_AREA ? 6 : 10;
  const headerHeight = Math.round(
    Math.min(textSize + 2 * padding + 4, height * 0.3),
  );
  return {
    textSize,
    padding,
    headerHeight,
    innerWidth: width - 2 * padding,
    innerHeight: height - headerHeight - padding,
  };
};

/** The size of each of `count` equal items that share `size`. */
export const divideSpace = (size, count) =>
  (size - PANEL_GAP * (count - 1)) / count;
