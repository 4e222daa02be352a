import {BOARD_GAP} from '../playLayout';

// A frame is {left, top, width, height, rotation}, with rotation in clockwise degrees.

const listIndexes = count => Array.from({length: count}, (_, index) => index);

const getCellSize = (size, count) => (size - BOARD_GAP * (count - 1)) / count;

const splitIntoRows = (frame, count) => {
  const height = getCellSize(frame.height, count);
  return listIndexes(count).map(index => ({
    ...frame,
    top: frame.top + index * (height + BOARD_GAP),
    height,
  }));
};

const splitIntoColumns = (frame, count) => {
  const width = getCellSize(frame.width, count);
  return listIndexes(count).map(index => ({
    ...frame,
    left: frame.left + index * (width + BOARD_GAP),
    width,
  }));
};

const rotateFrames = (frames, rotation) =>
  frames.map(frame => ({...frame, rotation}));

/** The row count whose smallest cell holds the largest panel of `aspectRatio`. */
const chooseRowCount = (board, count, aspectRatio, minRowCount) => {
  const getPanelHeight = rowCount =>
    Math.min(
      getCellSize(board.width, Math.ceil(count / rowCount)) / aspectRatio,
      getCellSize(board.height, rowCount),
    );
  return listIndexes(count - minRowCount + 1)
    .map(index => minRowCount + index)
    .reduce((best, rowCount) =>
      getPanelHeight(rowCount) > getPanelHeight(best) ? rowCount : best,
    );
};

/** Rows of frames. At an uneven count the lower rows have fewer, wider panels. */
const buildGrid = (board, count, rowCount) =>
  splitIntoRows({...board, rotation: 0}, rowCount).map((row, index) =>
    splitIntoColumns(
      row,
      Math.floor(count / rowCount) + (index < count % rowCount ? 1 : 0),
    ),
  );

// Seat 0 is near left, seat 1 is opposite, and the rest follow clockwise.
const arrangeFaceToFace = (board, count, aspectRatio) => {
  const rows = buildGrid(
    board,
    count,
    chooseRowCount(board, count, aspectRatio, count > 2 ? 2 : 1),
  );
  const [first, ...nearRow] = rows.at(-1);
  if (rows.length === 1) {
    return [first, ...rotateFrames(nearRow, 180)];
  }
  return [
    first,
    ...rotateFrames(rows[0], 180),
    ...rows.slice(1, -1).flat(),
    ...nearRow.reverse(),
  ];
};

// One seat at one or both short edges and the rest in pairs along the long edges, clockwise.
const arrangeRoundTable = (board, count) => {
  const pairCount = Math.floor((count - 1) / 2);
  const isPortrait = board.height >= board.width;
  const [splitLength, splitWidth] = isPortrait
    ? [splitIntoRows, splitIntoColumns]
    : [splitIntoColumns, splitIntoRows];
  const bands = splitLength(board, count - pairCount);
  const [nearEnd, ...otherBands] = isPortrait ? bands.reverse() : bands;
  const pairs = otherBands.slice(0, pairCount).map(band => splitWidth(band, 2));
  const edges = [
    [nearEnd],
    pairs.map(pair => pair[0]),
    otherBands.slice(pairCount),
    pairs.map(pair => pair[1]).reverse(),
  ];
  const edgesFromBottom = isPortrait ? edges : [edges[3], ...edges.slice(0, 3)];
  return edgesFromBottom.flatMap((frames, index) =>
    rotateFrames(frames, index * 90),
  );
};

/** A quarter turn swaps width and height about the frame's centre. */
const convertToLocalFrame = frame => {
  if (frame.rotation % 180 === 0) {
    return frame;
  }
  const {left, top, width, height, rotation} = frame;
  const offset = (width - height) / 2;
  return {
    left: left + offset,
    top: top - offset,
    width: height,
    height: width,
    rotation,
  };
};

const arrangeFrames = (board, {count, faceToFace, roundTable}, aspectRatio) => {
  if (roundTable && count > 2) {
    return arrangeRoundTable(board, count);
  }
  return faceToFace || roundTable
    ? arrangeFaceToFace(board, count, aspectRatio)
    : buildGrid(
        board,
        count,
        chooseRowCount(board, count, aspectRatio, 1),
      ).flat();
};

/** Returns each seat's frame before rotation, so width and height are as its player sees them. */
export const computeBoardLayout = (board, seating, aspectRatio) => {
  const frames = arrangeFrames(board, seating, aspectRatio).map(
    convertToLocalFrame,
  );
  return seating.reversed ? frames.reverse() : frames;
};
