import {View} from 'react-native';
import useGame from 'hooks/useGame';
import {getScore} from 'rules/standings';
import {usePanel} from '../Panel/PanelContext';
import ScoreBar from '../Panel/ScoreBar';
import styles from './styles';

const SEGMENT_MIN_WIDTH = 8;

/** One segment per point, or a continuous bar when the target is too high for that. */
const RaceTrack = ({width}) => {
  const {seat, colors} = usePanel();
  const score = useGame(game => getScore(game, game.players[seat]));
  const targetScore = useGame(game => game.targetScore ?? 0);
  if (targetScore * SEGMENT_MIN_WIDTH > width) {
    return <ScoreBar fullScore={targetScore} style={[styles.track, {width}]} />;
  }
  return (
    <View style={[styles.track, {width}]}>
      {Array.from({length: targetScore}, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {backgroundColor: index < score ? colors.numberInk : colors.well},
          ]}
        />
      ))}
    </View>
  );
};

export default RaceTrack;
