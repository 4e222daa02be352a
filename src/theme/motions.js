export const MOTION_DURATION_MS = 260;
export const BURST_DURATION_MS = 480;

// Each motion lists the poses that an element passes through before it returns to rest.
export const MOTIONS = {
  shake: [{x: -9}, {x: 8}, {x: -6}, {x: 4}],
  tumble: [
    {rotate: -50, scale: 0.7},
    {rotate: 18, scale: 1.08},
  ],
  pop: [{scale: 1.1}],
  dip: [{scale: 0.9}],
  rise: [{y: -8}],
  sink: [{y: 8}],
  stretch: [{scaleY: 1.16}],
  squash: [{scaleY: 0.84}],
  tiltLeft: [{rotate: -6, scale: 1.06}],
  erase: [
    {x: -4, y: 2},
    {x: 4, y: -2},
    {x: -3, y: 2},
  ],
  tiltRight: [{rotate: 5, y: -3}],
  smear: [{x: 7, scaleX: 1.1, opacity: 0.75}],
  flip: [{scaleX: 0.7}, {scaleX: 1.05}],
  discard: [{x: -8, y: 5, rotate: -7}],
  stamp: [{scale: 1.18}, {scale: 0.95}],
  fade: [{opacity: 0.65, scale: 0.97}],
  roll: [
    {y: -7, scaleY: 0.8},
    {y: 5, scaleY: 0.9},
  ],
  blink: [{opacity: 0.6}, {opacity: 0.6}],
  jump: [{y: -14}, {y: 0, scaleY: 0.9}],
  glitch: [
    {x: 6, y: -3},
    {x: -6, y: 3},
    {x: 3, scaleX: 1.08},
  ],
  surge: [{scale: 1.08}, {scale: 1.02}, {scale: 1.1}],
  flicker: [{opacity: 0.65}, {opacity: 0.95}, {opacity: 0.7}],
  flare: [{y: -5, scaleY: 1.18, scaleX: 0.96}],
  crumble: [
    {y: 5, rotate: 3},
    {y: 7, rotate: -2, scale: 0.95},
  ],
  bounce: [
    {scaleX: 1.15, scaleY: 0.88},
    {y: -10, scaleX: 0.94, scaleY: 1.12},
  ],
  wobble: [{rotate: -8}, {rotate: 7}, {rotate: -4}],
};

export const PARTICLE_SHAPES = {
  dust: {width: 5, height: 5, borderRadius: 3},
  pixel: {width: 8, height: 8},
  spark: {width: 3, height: 11, borderRadius: 2},
  ribbon: {width: 7, height: 13, borderRadius: 2},
  ring: {width: 13, height: 13, borderRadius: 7, borderWidth: 2},
};
