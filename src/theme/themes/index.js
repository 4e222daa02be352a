import {contrast, daylight, midnight} from './plainThemes';
import {arcade, confetti, ember, neon, scoreboard} from './showyThemes';
import {chalk, felt, paper, parchment} from './tabletopThemes';

export const THEMES = [
  daylight,
  midnight,
  contrast,
  paper,
  chalk,
  felt,
  parchment,
  scoreboard,
  arcade,
  neon,
  ember,
  confetti,
];

export const getTheme = themeId =>
  THEMES.find(theme => theme.id === themeId) ?? daylight;
