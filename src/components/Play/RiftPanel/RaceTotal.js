import {View} from 'react-native';
import {fitNumber} from 'common/Panel/numberSize';
import NumberText from 'common/Panel/NumberText';
import useGame from 'hooks/useGame';
import {getScore} from 'rules/standings';
import {useTheme} from 'theme/ThemeContext';
import {usePanel} from '../Panel/PanelContext';
import PanelText from '../Panel/PanelText';
import styles from './styles';

const TARGET_SIZE_RATIO = 0.36;

const RaceTotal = ({width, height}) => {
  const {numberFont} = useTheme();
  const {seat, colors} = usePanel();
  const total = String(useGame(game => getScore(game, game.players[seat])));
  const targetScore = useGame(game => game.targetScore);
  const target = targetScore === null ? '' : `/ ${targetScore}`;
  const size = fitNumber(
    numberFont,
    total.length + target.length * TARGET_SIZE_RATIO,
    width,
    height,
  );
  return (
    <View style={styles.total}>
      <NumberText
        testID={`total-${seat}`}
        fontSize={size.fontSize}
        color={colors.numberInk}>
        {total}
      </NumberText>
      <PanelText size={Math.max(10, size.height * 0.45)}>{target}</PanelText>
    </View>
  );
};

export default RaceTotal;
