import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from 'common/AppText/AppText';
import Chip from 'common/Choice/Chip';
import ColorDot from 'common/ColorDot/ColorDot';
import layout from 'common/layout';
import SheetContent from 'common/Sheet/SheetContent';
import useGame from 'hooks/useGame';
import {formatClock, formatDelta} from 'localization/formatting';
import {getPlayerName} from 'localization/gameText';
import {adjustClock} from 'store/actions';
import styles from './styles';

const ADJUSTMENT_SECONDS = [-60, -10, -1, 1, 10, 60];

const ClockSheet = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const players = useGame(game => game.players);
  return (
    <SheetContent title={t('clocks.adjust')}>
      <AppText variant="caption" tone="mutedInk">
        {t('clocks.adjustHint')}
      </AppText>
      {players.map(player => (
        <View
          key={player.seat}
          role="group"
          aria-label={getPlayerName(t, player)}
          style={styles.player}>
          <View style={layout.row}>
            <ColorDot color={player.color} />
            <AppText variant="strong" numberOfLines={1} style={layout.fill}>
              {getPlayerName(t, player)}
            </AppText>
            <AppText variant="figure" aria-live="polite">
              {formatClock(player.clock.remainingMs)}
            </AppText>
          </View>
          <View style={styles.adjustments}>
            {ADJUSTMENT_SECONDS.map(seconds => (
              <Chip
                key={seconds}
                testID={`adjust-${player.seat}-${seconds}`}
                title={formatDelta(seconds)}
                label={t('clocks.seconds', {value: formatDelta(seconds)})}
                onPress={() =>
                  dispatch(
                    adjustClock({seat: player.seat, deltaMs: seconds * 1000}),
                  )
                }
                style={styles.adjustment}
              />
            ))}
          </View>
        </View>
      ))}
    </SheetContent>
  );
};

export default ClockSheet;
