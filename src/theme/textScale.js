import {PixelRatio, Platform} from 'react-native';

export const FONT_SCALE_MAX = 2;

/** Phones scale fontSize by the system's text size. A browser does so only for rem units. */
export const scaleFontSize = (size, maxScale = FONT_SCALE_MAX) =>
  Platform.OS === 'web' ? `min(${size / 16}rem, ${size * maxScale}px)` : size;

/** A width that grows with the text inside it. */
export const scaleWidth = width =>
  Platform.OS === 'web'
    ? scaleFontSize(width)
    : width * Math.min(FONT_SCALE_MAX, PixelRatio.getFontScale());
