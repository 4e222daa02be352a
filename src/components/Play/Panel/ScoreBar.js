import ProgressBar from 'common/ProgressBar/ProgressBar';
import useGame from 'hooks/useGame';
import {getScore} from 'rules/standings';
import {usePanel} from './PanelContext';

/** The seat's score as a bar that is empty at `emptyScore` and full at `fullScore`. */
const ScoreBar = ({emptyScore = 0, fullScore, style}) => {
  const {seat, colors} = usePanel();
  const score = useGame(game => getScore(game, game.players[seat]));
  return (
    <ProgressBar
      progress={(score - emptyScore) / (fullScore - emptyScore)}
      color={colors.numberInk}
      trackColor={colors.well}
      style={style}
    />
  );
};

export default ScoreBar;
