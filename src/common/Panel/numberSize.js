import FONT_METRICS from 'assets/fontMetrics.json';

/** The largest number of `length` characters that fits, as {fontSize, width, height}. */
export const fitNumber = (fontFamily, length, maxWidth, maxHeight) => {
  const {digitWidth, digitHeight} = FONT_METRICS[fontFamily];
  const fontSize = Math.max(
    1,
    Math.floor(
      Math.min(maxWidth / (length * digitWidth), maxHeight / digitHeight),
    ),
  );
  return {
    fontSize,
    width: fontSize * digitWidth * length,
    height: fontSize * digitHeight,
  };
};

/** Negative margins that shrink a line of text to its digits. A small lineHeight would clip them on iOS. */
export const getTrimMargins = (fontFamily, fontSize) => {
  const {spaceAbove, spaceBelow} = FONT_METRICS[fontFamily];
  return {
    marginTop: -fontSize * spaceAbove,
    marginBottom: -fontSize * spaceBelow,
  };
};

export const getLineHeight = (fontFamily, fontSize) => {
  const {spaceAbove, digitHeight, spaceBelow} = FONT_METRICS[fontFamily];
  return fontSize * (spaceAbove + digitHeight + spaceBelow);
};
