import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import PressArea from 'common/PressArea/PressArea';
import {formatValue} from 'localization/formatting';
import useStyles from '../styles';

const NO_SCORE = '–';

const ScoreRow = ({
  label,
  round,
  names,
  scores,
  isTotal,
  onCorrect,
  testID,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();

  const renderCell = (score, seat) => {
    const text = score === null ? NO_SCORE : formatValue(score);
    const Cell = onCorrect ? PressArea : View;
    const pressProps = onCorrect && {
      label: t('scoreSheet.cell', {name: names[seat], round, value: text}),
      onPress: () => onCorrect({seat, round, score}),
    };
    return (
      <Cell
        key={seat}
        testID={round && `score-cell-${round}-${seat}`}
        {...pressProps}
        style={styles.scoreCell}>
        <AppText variant={isTotal ? 'strong' : 'body'}>{text}</AppText>
      </Cell>
    );
  };

  return (
    <View testID={testID} style={[styles.scoreRow, isTotal && styles.totalRow]}>
      <AppText
        variant="label"
        tone="mutedInk"
        numberOfLines={1}
        style={styles.labelCell}>
        {label}
      </AppText>
      {scores.map(renderCell)}
    </View>
  );
};

export default ScoreRow;
