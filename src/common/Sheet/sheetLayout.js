import {SHORT_WINDOW_HEIGHT} from 'theme/metrics';

const EDGES = ['top', 'right', 'bottom', 'left'];
const BOTTOM_SHEET_MAX_WIDTH = 560;
const SIDE_SHEET_WIDTH = 400;
const SHORT_SIDE_SHEET_WIDTH = 540;
const MIN_BACKDROP_SIZE = 16;

/**
 * The stage is the window as seen by a player for whom it is turned clockwise
 * by `rotation` degrees. The sheet takes the stage's bottom edge, or its right
 * edge in landscape; `edge` is that edge in window terms.
 */
export const computeSheetLayout = (frame, windowInsets, rotation) => {
  const quarterTurns = rotation / 90;
  const getWindowEdge = stageEdge =>
    EDGES[(EDGES.indexOf(stageEdge) + quarterTurns) % EDGES.length];
  const [top, right, bottom] = EDGES.map(
    stageEdge => windowInsets[getWindowEdge(stageEdge)],
  );
  const stage =
    quarterTurns % 2 === 0
      ? {width: frame.width, height: frame.height}
      : {width: frame.height, height: frame.width};

  if (stage.width > stage.height) {
    const preferredWidth =
      stage.height < SHORT_WINDOW_HEIGHT
        ? SHORT_SIDE_SHEET_WIDTH
        : SIDE_SHEET_WIDTH;
    return {
      stage,
      isSide: true,
      edge: getWindowEdge('right'),
      width: Math.min(preferredWidth, stage.width - right - MIN_BACKDROP_SIZE),
      height: stage.height - top - bottom,
      insets: {top, right, bottom, left: 0},
    };
  }
  return {
    stage,
    isSide: false,
    edge: getWindowEdge('bottom'),
    width: Math.min(BOTTOM_SHEET_MAX_WIDTH, stage.width),
    height: stage.height - top - bottom - MIN_BACKDROP_SIZE,
    insets: {top: 0, right: 0, bottom, left: 0},
  };
};
