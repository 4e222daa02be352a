import {fitNumber} from 'common/Panel/numberSize';
import {formatValue} from 'localization/formatting';

const NUMBER_WIDTH_RATIO = 0.88;
// One and two digits share a size, so the number does not jump at 10.
const MIN_SIZED_LENGTH = 2.4;
// Wells are narrow, so a single digit takes more of their width.
const WELL_MIN_SIZED_LENGTH = 1.7;
// Below 0.5, so that the middle of each half is never on the digits.
const DIGITS_MAX_HEIGHT_RATIO = 0.44;
const SCALE_BUTTON_MAX_SIZE = 84;
const SCALE_BUTTON_GAP = 6;

export const measureValue = (fontFamily, value, {width, height, isWell}) => {
  const {length} = formatValue(value);
  const sizedLength = Math.max(
    length,
    isWell && length === 1 ? WELL_MIN_SIZED_LENGTH : MIN_SIZED_LENGTH,
  );
  const maxHeight = Math.min(
    height * DIGITS_MAX_HEIGHT_RATIO,
    14 + height * 0.23,
  );
  const size = fitNumber(
    fontFamily,
    sizedLength,
    width * NUMBER_WIDTH_RATIO,
    maxHeight,
  );
  return {...size, width: (size.width * length) / sizedLength};
};

export const isOnDigits = ({x, y}, digits, counter) =>
  Math.abs(x - counter.width / 2) <= digits.width / 2 &&
  Math.abs(y - counter.height / 2) <= digits.height / 2;

/** The frames of ÷2 and ×2, in the half that the finger at `touchY` does not cover. */
export const listScaleButtons = ({width, height}, touchY) => {
  const buttonWidth = Math.min(
    SCALE_BUTTON_MAX_SIZE,
    (width - SCALE_BUTTON_GAP) / 2,
  );
  const buttonHeight = Math.min(56, height / 2);
  const centerY = touchY < height * 0.4 ? height * 0.78 : height * 0.22;
  const top = Math.max(
    0,
    Math.min(height - buttonHeight, centerY - buttonHeight / 2),
  );
  const frame = {top, width: buttonWidth, height: buttonHeight};
  return [
    {
      kind: 'halve',
      frame: {...frame, left: (width - SCALE_BUTTON_GAP) / 2 - buttonWidth},
    },
    {kind: 'double', frame: {...frame, left: (width + SCALE_BUTTON_GAP) / 2}},
  ];
};

export const containsPoint = ({left, top, width, height}, {x, y}) =>
  x >= left && x <= left + width && y >= top && y <= top + height;
