import {HEADER_HEIGHT} from 'theme/metrics';

export const BOARD_GAP = 8;
const BAR_HEIGHT = 68;
const RAIL_WIDTH = 60;
const LABELLED_RAIL_WIDTH = 96;
const LABELLED_RAIL_MIN_HEIGHT = 620;
const TABLET_MIN_WIDTH = 700;
const DOCK_WIDTH = 370;
const DOCK_MIN_WINDOW_WIDTH = 960;

const computeToolbar = ({width, height}, insets) => {
  if (width <= height && width < TABLET_MIN_WIDTH) {
    const barHeight = BAR_HEIGHT + insets.bottom;
    return {
      variant: 'bar',
      frame: {left: 0, top: height - barHeight, width, height: barHeight},
      insets: {...insets, top: 0},
    };
  }
  const isLabelled = height >= LABELLED_RAIL_MIN_HEIGHT;
  return {
    variant: isLabelled ? 'labelledRail' : 'rail',
    frame: {
      left: 0,
      top: 0,
      width: (isLabelled ? LABELLED_RAIL_WIDTH : RAIL_WIDTH) + insets.left,
      height,
    },
    insets: {...insets, right: 0},
  };
};

/** Computes every region from the window, so that the first frame needs no measuring. */
export const computePlayLayout = (windowFrame, insets, isDockOpen) => {
  const {width, height} = windowFrame;
  const toolbar = computeToolbar(windowFrame, insets);
  const canDock = width >= DOCK_MIN_WINDOW_WIDTH;
  const dockWidth = DOCK_WIDTH + insets.right;
  const dock =
    canDock && isDockOpen
      ? {
          frame: {left: width - dockWidth, top: 0, width: dockWidth, height},
          insets: {...insets, left: 0},
        }
      : null;

  const isBar = toolbar.variant === 'bar';
  const left = isBar ? insets.left : toolbar.frame.width;
  const right = dock ? dock.frame.left : width - insets.right;
  const top = insets.top + HEADER_HEIGHT + BOARD_GAP / 2;
  const bottom = isBar ? toolbar.frame.top : height - insets.bottom;
  return {
    toolbar,
    canDock,
    dock,
    header: {left, top: insets.top, width: right - left},
    board: {
      left: left + BOARD_GAP,
      top,
      width: right - left - 2 * BOARD_GAP,
      height: bottom - top - BOARD_GAP,
    },
  };
};
