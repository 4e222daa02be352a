import {clampValue} from 'rules/limits';
import {BUTTON_HEIGHT} from 'theme/metrics';
import {PANEL_GAP} from '../Panel/panelMetrics';

const STACKED_MIN_HEIGHT = 190;
const ROW_MIN_WIDTH = 250;
const CONTROL_MAX_HEIGHT = 64;

const splitControls = (controls, hasSideButton) => {
  if (!hasSideButton) {
    return {draft: controls};
  }
  const sideWidth = clampValue(controls.width * 0.32, 24, 56);
  return {
    draft: {...controls, width: controls.width - sideWidth - PANEL_GAP},
    side: {
      ...controls,
      left: controls.left + controls.width - sideWidth,
      width: sideWidth,
    },
  };
};

/** The controls go below the total in a tall panel and beside it otherwise. */
export const computeRoundLayout = (
  {width, height},
  {padding, headerHeight, innerWidth},
  hasSideButton,
) => {
  const barHeight = height < 100 ? 3 : 5;
  const bar = {
    left: padding + 4,
    top: height - barHeight - padding / 2,
    width: innerWidth - 8,
    height: barHeight,
  };
  const bottom = bar.top - padding / 2;
  const header = {left: 0, top: 0, width, height: headerHeight};

  if (height >= STACKED_MIN_HEIGHT || height > width) {
    const controlHeight = Math.min(CONTROL_MAX_HEIGHT, height * 0.25);
    const controls = {
      left: padding,
      top: bottom - controlHeight,
      width: innerWidth,
      height: controlHeight,
    };
    const total = {
      left: 0,
      top: headerHeight / 2,
      width,
      height: controls.top - headerHeight / 2,
    };
    return {header, total, bar, ...splitControls(controls, hasSideButton)};
  }

  // In a narrow panel the header spans the controls too, so that the name has room.
  const isNarrow = width < ROW_MIN_WIDTH;
  const totalWidth = width * (isNarrow ? 0.58 : 0.48);
  const controlsTop = isNarrow ? headerHeight : padding;
  const controlHeight = Math.min(
    isNarrow ? BUTTON_HEIGHT : CONTROL_MAX_HEIGHT,
    bottom - controlsTop,
  );
  const controls = {
    left: totalWidth,
    top: (controlsTop + bottom - controlHeight) / 2,
    width: width - totalWidth - padding,
    height: controlHeight,
  };
  const totalTop = headerHeight * 0.4;
  return {
    header: isNarrow ? header : {...header, width: totalWidth},
    total: {
      left: 0,
      top: totalTop,
      width: totalWidth,
      height: height - totalTop,
    },
    bar,
    ...splitControls(controls, hasSideButton),
  };
};
