import {weakMapMemoize} from 'reselect';
import {
  BLACK,
  WHITE,
  brightenColor,
  ensureContrast,
  getLuminance,
  mixColors,
  pickInk,
} from './colorMath';

const DARK_INK = '#0A1A2B';
const DARK_PANEL_NUMBER_CONTRAST = 5.2;
const DARK_PANEL_BRIGHTENING = 1.7;

// A well shifts away from the ink, except on surfaces too close to black or white for that to show.
const getWellColor = (background, ink) => {
  const luminance = getLuminance(background);
  if (luminance < 0.02 || luminance > 0.7) {
    return mixColors(background, ink, 0.08);
  }
  return ink === WHITE
    ? mixColors(background, BLACK, 0.17)
    : mixColors(background, WHITE, 0.3);
};

/** The colours of a panel for `playerColor`, each pair at or above the theme's contrast. */
export const getPanelColors = weakMapMemoize((theme, playerColor) => {
  const {panel, minContrast} = theme;
  const surface = panel.base
    ? mixColors(panel.base, playerColor, panel.tint)
    : playerColor;
  const ink = pickInk(
    surface,
    WHITE,
    theme.isDark ? DARK_INK : theme.colors.ink,
  );
  const background = ensureContrast(surface, ink, minContrast);
  const well = getWellColor(background, ink);
  const numberContrast =
    ink === WHITE ? DARK_PANEL_NUMBER_CONTRAST : minContrast;
  const numberColor =
    ink === WHITE
      ? brightenColor(playerColor, DARK_PANEL_BRIGHTENING)
      : playerColor;
  const numberInk = panel.base
    ? [background, well].reduce(
        (color, other) => ensureContrast(color, other, numberContrast),
        numberColor,
      )
    : ink;
  return {
    background,
    well,
    ink,
    numberInk,
    // For borders and ornaments, which carry the player's colour but no text.
    trim: panel.base && ink === WHITE ? numberInk : playerColor,
  };
});
