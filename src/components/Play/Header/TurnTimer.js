import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Icon from 'common/Icon/Icon';
import useElapsedMs from 'hooks/useElapsedMs';
import useGame from 'hooks/useGame';
import {formatSeconds} from 'localization/formatting';
import styles from './styles';

const TimerDigits = ({runningSince}) => {
  const timerMs = useGame(game => game.timerMs);
  const totalMs =
    timerMs +
    useElapsedMs(
      runningSince,
      elapsedMs => 1000 - ((timerMs + elapsedMs) % 1000),
    );
  return (
    <AppText
      testID="turn-timer"
      role="timer"
      variant="strong"
      tone="mutedInk"
      allowFontScaling={false}
      style={styles.timerDigits}>
      {formatSeconds(Math.floor(totalMs / 1000))}
    </AppText>
  );
};

const TurnTimer = () => {
  const {t} = useTranslation();
  const runningSince = useGame(game => game.transient.runningSince);
  return (
    <View style={styles.timer}>
      {runningSince === null && (
        <Icon
          testID="timer-paused"
          name="pause"
          size={16}
          tone="mutedInk"
          label={t('clocks.paused')}
        />
      )}
      <TimerDigits runningSince={runningSince} />
    </View>
  );
};

export default TurnTimer;
