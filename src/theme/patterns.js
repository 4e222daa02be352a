// Tiles for backdrops and panels. A tile with strokeWidth is stroked; the others are filled.
export const PATTERNS = {
  stars: {
    size: 130,
    path: 'M12 18h.1M71 9h.1M108 47h.1M44 62h.1M88 96h.1M19 112h.1M122 121h.1',
    strokeWidth: 1.6,
  },
  crosses: {size: 32, path: 'M13 16h6M16 13v6', strokeWidth: 1.5},
  grid: {size: 20, path: 'M0 .5h20M.5 0v20', strokeWidth: 1},
  ruledLines: {size: 26, path: 'M0 12.5h26', strokeWidth: 1.5},
  hatching: {size: 14, path: 'M0 14L14 0M-1 1l2-2M13 15l2-2', strokeWidth: 2},
  tallies: {
    size: 150,
    path: 'M20 20l-1 22M27 19l1 23M34 20l-1 21M41 19v23M14 37l33-12M98 96l1 22M105 95l-1 23M112 96l1 21M100 28l12 13M112 27l-12 15M40 104a8 8 0 1 0 1 0',
    strokeWidth: 2,
  },
  diamonds: {size: 36, path: 'M9 2l5 7-5 7-5-7zM27 20l5 7-5 7-5-7z'},
  scales: {
    size: 36,
    path: 'M0 0a18 18 0 0 0 36 0M-18 18a18 18 0 0 0 36 0a18 18 0 0 0 36 0',
    strokeWidth: 1,
  },
  dots: {size: 7, path: 'M3.5 3.5h.1', strokeWidth: 3},
  scanlines: {size: 6, path: 'M0 0h6v1.5H0z'},
  checks: {size: 32, path: 'M0 0h16v16H0zM16 16h16v16H16z'},
  bricks: {
    size: 48,
    path: 'M0 .5h48M0 24.5h48M12 0v24M36 24v24',
    strokeWidth: 1,
  },
  sparks: {
    size: 110,
    path: 'M14 30l2-6M58 16l-1-4M92 52l2-5M38 74l-2-7M76 98l1-4M8 100l1-2',
    strokeWidth: 1.8,
  },
  sprinkles: {
    size: 84,
    path: 'M10 12l7 4M46 8l-3 7M70 30l6-4M28 42h.1M54 54l2 8M12 68l6-5M72 74h.1',
    strokeWidth: 4.5,
  },
};
