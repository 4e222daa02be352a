import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import AppText from 'common/AppText/AppText';
import useGame from 'hooks/useGame';
import {formatValue} from 'localization/formatting';
import {isCountdown} from 'rules/ending';
import {getMode, hasClocks, isScoredByRounds} from 'rules/modes';
import {sumDrafts} from 'rules/rounds';
import styles from './styles';
import TurnTimer from './TurnTimer';

const selectStatus = game => ({
  options: game.options,
  targetScore: game.targetScore,
  round: Math.min(game.currentRound, game.options.roundLimit ?? 0),
  // Reaching the target wins when scores move towards it in the winning direction.
  isRace:
    isCountdown(game) === getMode(game.mode).isLowestWinning(game.options),
  roundSum: isScoredByRounds(game) ? sumDrafts(game) : null,
  hasTimer: game.timerMs !== null,
  isClockGame: hasClocks(game),
});

const listStatusLines = (
  t,
  {options, targetScore, round, isRace, roundSum, isClockGame},
) =>
  [
    roundSum !== null && t('rounds.sum', {value: formatValue(roundSum)}),
    options.roundLimit &&
      roundSum === null &&
      t('play.roundOf', {number: round, total: options.roundLimit}),
    targetScore !== null &&
      t(isRace ? 'play.firstTo' : 'play.endsAt', {
        value: formatValue(targetScore),
      }),
    isClockGame &&
      options.bonusSeconds > 0 &&
      t(`clocks.bonus.${options.bonusType}`, {seconds: options.bonusSeconds}),
  ].filter(Boolean);

const GameStatus = () => {
  const {t} = useTranslation();
  const status = useGame(selectStatus, shallowEqual);
  const lines = listStatusLines(t, status);
  return (
    <>
      {lines.length > 0 && (
        <View testID="game-status" style={styles.status}>
          {lines.map(line => (
            <AppText
              key={line}
              variant="label"
              tone="mutedInk"
              allowFontScaling={false}
              style={lines.length > 1 ? styles.smallLine : styles.line}>
              {line}
            </AppText>
          ))}
        </View>
      )}
      {status.hasTimer && <TurnTimer />}
    </>
  );
};

export default GameStatus;
