import {memo} from 'react';
import {View} from 'react-native';
import {fitNumber} from 'common/Panel/numberSize';
import NumberText from 'common/Panel/NumberText';
import useElapsedMs from 'hooks/useElapsedMs';
import useGame from 'hooks/useGame';
import {TENTHS_THRESHOLD_MS, formatClock} from 'localization/formatting';
import {advanceClock} from 'rules/clocks';
import {useTheme} from 'theme/ThemeContext';
import {usePanel} from '../Panel/PanelContext';
import useStyles from './styles';

const SEPARATOR_WIDTH_RATIO = 0.45;
const MIN_TICK_MS = 16;

const getWidthRatio = character =>
  /\d/.test(character) ? 1 : SEPARATOR_WIDTH_RATIO;

/** The time until the rounded-up display next changes. */
const getTickDelayMs = remainingMs => {
  const resolutionMs = remainingMs > TENTHS_THRESHOLD_MS ? 1000 : 100;
  return Math.max(MIN_TICK_MS, remainingMs % resolutionMs || resolutionMs);
};

// Fixed cells keep the time still, because the fonts have no tabular digits.
// A separator's cell is narrowed by margins, because phones clip text to its cell.
const DigitCell = memo(({character, width, fontSize, color}) => (
  <View
    style={[
      useStyles().cell,
      {width, marginHorizontal: (width * (getWidthRatio(character) - 1)) / 2},
    ]}>
    <NumberText fontSize={fontSize} color={color}>
      {character}
    </NumberText>
  </View>
));

const ClockDigits = ({width, height}) => {
  const {numberFont} = useTheme();
  const styles = useStyles();
  const {seat, colors} = usePanel();
  const clock = useGame(game => game.players[seat].clock);
  const options = useGame(game => game.options);
  const runningSince = useGame(game =>
    game.activePlayerIndex === seat ? game.transient.runningSince : null,
  );
  const getRemainingMs = elapsedMs =>
    advanceClock(clock, options, elapsedMs).remainingMs;
  const remainingMs = getRemainingMs(
    useElapsedMs(runningSince, elapsedMs =>
      getTickDelayMs(getRemainingMs(elapsedMs)),
    ),
  );

  const characters = [...formatClock(remainingMs)];
  const length = characters.reduce(
    (sum, character) => sum + getWidthRatio(character),
    0,
  );
  const size = fitNumber(numberFont, length, width, height);
  const isLow = remainingMs > 0 && remainingMs < TENTHS_THRESHOLD_MS;
  return (
    <View
      testID={`clock-${seat}`}
      style={[
        styles.digits,
        {padding: size.height * 0.14},
        isLow && {backgroundColor: colors.ink},
      ]}>
      {characters.map((character, index) => (
        <DigitCell
          key={index}
          character={character}
          width={size.width / length}
          fontSize={size.fontSize}
          color={isLow ? colors.background : colors.numberInk}
        />
      ))}
    </View>
  );
};

export default ClockDigits;
