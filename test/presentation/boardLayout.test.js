import {computeBoardLayout} from 'components/Play/Board/boardLayout';
import {BOARD_GAP, computePlayLayout} from 'components/Play/playLayout';

const PORTRAIT = {left: 0, top: 0, width: 374, height: 714};
const LANDSCAPE = {left: 0, top: 0, width: 768, height: 328};
const PLAYER_COUNTS = Array.from({length: 12}, (_, index) => index + 1);

const getAreaWithGap = ({width, height}) =>
  (width + BOARD_GAP) * (height + BOARD_GAP);

describe.each([PORTRAIT, LANDSCAPE])(
  'on a board of $width × $height',
  board => {
    test.each([{}, {faceToFace: true}, {roundTable: true}])(
      'seating %j leaves no hole at any count',
      seating => {
        for (const count of PLAYER_COUNTS) {
          const frames = computeBoardLayout(board, {...seating, count}, 1);
          expect(frames).toHaveLength(count);
          expect(
            frames.reduce((sum, frame) => sum + getAreaWithGap(frame), 0),
          ).toBeCloseTo(getAreaWithGap(board));
        }
      },
    );

    test('face-to-face, counters 1 and 2 face each other at every count', () => {
      for (const count of PLAYER_COUNTS.slice(1)) {
        const [first, second] = computeBoardLayout(
          board,
          {faceToFace: true, count},
          1,
        );
        expect([first.rotation, second.rotation]).toEqual([0, 180]);
      }
    });

    test('round the table, four players each have an edge, clockwise', () => {
      expect(
        computeBoardLayout(board, {roundTable: true, count: 4}, 1).map(
          frame => frame.rotation,
        ),
      ).toEqual([0, 90, 180, 270]);
    });
  },
);

test('the board stays clear of a notch and the home bar', () => {
  const {board} = computePlayLayout(
    {width: 844, height: 390},
    {top: 0, right: 47, bottom: 21, left: 47},
    false,
  );
  expect(board.left + board.width).toBeLessThanOrEqual(844 - 47);
  expect(board.top + board.height).toBeLessThanOrEqual(390 - 21);
});
