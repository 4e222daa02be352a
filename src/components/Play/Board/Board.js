import {memo} from 'react';
import {shallowEqual} from 'react-redux';
import useGame from 'hooks/useGame';
import {canReverse} from 'rules/game';
import {isScoredByRounds} from 'rules/modes';
import {MODE_VIEWS} from '../modeViews';
import {BOARD_GAP} from '../playLayout';
import {computeBoardLayout} from './boardLayout';

const ROUND_PANEL_ASPECT_RATIO = 2.2;
const STRIP_MAX_HEIGHT = 84;
const STRIP_MIN_HEIGHT = 48;
const STRIP_NAME_HEIGHT = 24;

const selectSeating = game => ({
  count: game.players.length,
  faceToFace: game.faceToFace,
  roundTable: game.roundTable,
  reversed: game.reversed && canReverse(game),
});

const Board = ({frame}) => {
  const {Panel, Strip, aspectRatio} = useGame(game => MODE_VIEWS[game.mode]);
  const isByRounds = useGame(isScoredByRounds);
  const seating = useGame(selectSeating, shallowEqual);
  const stripHeight = Math.max(
    STRIP_MIN_HEIGHT,
    Math.min(
      STRIP_MAX_HEIGHT,
      frame.height * 0.12,
      frame.width / seating.count + STRIP_NAME_HEIGHT,
    ),
  );
  const stripSpace = Strip ? stripHeight + BOARD_GAP : 0;
  const panelArea = {
    ...frame,
    top: frame.top + stripSpace,
    height: frame.height - stripSpace,
  };
  const frames = computeBoardLayout(
    panelArea,
    seating,
    isByRounds ? ROUND_PANEL_ASPECT_RATIO : aspectRatio,
  );
  return (
    <>
      {Strip && <Strip frame={{...frame, height: stripHeight}} />}
      {frames.map((panelFrame, seat) => (
        <Panel key={seat} seat={seat} frame={panelFrame} />
      ))}
    </>
  );
};

export default memo(Board);
