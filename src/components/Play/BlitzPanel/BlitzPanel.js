import useGame from 'hooks/useGame';
import {isAwaitingFirstPress} from 'rules/clocks';
import {isTimeRunning} from 'rules/time';
import {useTheme} from 'theme/ThemeContext';
import PanelFrame from '../Panel/PanelFrame';
import ClockFace from './ClockFace';

const selectPhase = (game, seat) => {
  if (game.players[seat].clock.remainingMs === 0) {
    return 'flagged';
  }
  if (isAwaitingFirstPress(game)) {
    return 'ready';
  }
  if (!isTimeRunning(game)) {
    return 'paused';
  }
  return game.activePlayerIndex === seat ? 'running' : 'waiting';
};

// Only the side to move has its colour, and a fallen flag takes the theme's ink.
const BlitzPanel = ({seat, frame}) => {
  const {colors} = useTheme();
  const phase = useGame(game => selectPhase(game, seat));
  const isActive = useGame(game => game.activePlayerIndex === seat);
  const isFlagged = phase === 'flagged';
  return (
    <PanelFrame
      seat={seat}
      frame={frame}
      color={isFlagged ? colors.ink : undefined}
      isIdle={!isActive && !isFlagged && phase !== 'ready'}
      hasRing={false}>
      <ClockFace frame={frame} phase={phase} />
    </PanelFrame>
  );
};

export default BlitzPanel;
