/** Whole, round values from at most `min` to at least `max`, in about `intervalCount` steps. */
export const listTicks = (min, max, intervalCount) => {
  const roughStep = Math.max(1, (max - min) / intervalCount);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = [1, 2, 5, 10]
    .map(factor => factor * magnitude)
    .find(candidate => candidate >= roughStep);
  const first = Math.floor(min / step);
  const last = Math.max(first + 1, Math.ceil(max / step));
  return Array.from(
    {length: last - first + 1},
    (_, index) => (first + index) * step,
  );
};

/** Moves labels ({y}) apart to at least `spacing`, keeping their order and staying above `maxY`. */
export const spreadLabels = (labels, spacing, maxY) => {
  const sorted = [...labels].sort((a, b) => a.y - b.y);
  let previousY = -Infinity;
  return sorted.map((label, index) => {
    const lowestY = maxY - (sorted.length - 1 - index) * spacing;
    previousY = Math.min(lowestY, Math.max(label.y, previousY + spacing));
    return {...label, y: previousY};
  });
};
