import {
  BLACK,
  ensureContrast,
  getLuminance,
  mixColors,
  pickInk,
} from './colorMath';
import {FONTS} from './metrics';

const SOLID_PANEL = {
  // With a base, the panel is that colour mixed with `tint` of the player's. Without, it is the player's.
  base: null,
  tint: 0,
  borderWidth: 0,
  borderStyle: 'solid',
  // Null means the player's colour.
  borderColor: null,
  shadow: null,
  hasGlow: false,
  pattern: null,
  ornament: null,
};

/** Derives the remaining colour roles. docs/architecture.md describes each field. */
export const defineTheme = ({
  colors,
  panel,
  font,
  minContrast = 4.5,
  ...rest
}) => {
  const isDark = getLuminance(colors.ground) < 0.2;
  const makeReadable = color =>
    [colors.ground, colors.card, colors.well].reduce(
      (result, surface) => ensureContrast(result, surface, minContrast),
      color,
    );
  return {
    radius: {control: 12, card: 16},
    backdrop: null,
    ...rest,
    isDark,
    minContrast,
    numberFont: font?.family ?? FONTS.bold,
    headingFont: font?.headingScale ? font : null,
    panel: {...SOLID_PANEL, ...panel},
    colors: {
      ...colors,
      mutedInk: makeReadable(colors.mutedInk),
      accentInk: makeReadable(colors.accent),
      gain: makeReadable(colors.gain),
      loss: makeReadable(colors.loss),
      onAccent: pickInk(colors.accent),
      onBar: pickInk(colors.bar),
      line: mixColors(colors.card, colors.ink, minContrast > 4.5 ? 0.6 : 0.1),
      idlePanel: mixColors(colors.well, colors.ink, 0.05),
      scrim: isDark ? BLACK : colors.ink,
      track: mixColors(colors.card, colors.mutedInk, 0.72),
    },
  };
};
