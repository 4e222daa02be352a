import {useMemo} from 'react';
import {View} from 'react-native';
import PanelSurface from 'common/Panel/PanelSurface';
import useGame from 'hooks/useGame';
import usePlayerIdentity from 'hooks/usePlayerIdentity';
import {isOut} from 'rules/standings';
import {getPanelColors} from 'theme/panelColors';
import {useTheme} from 'theme/ThemeContext';
import {PanelContext} from './PanelContext';
import useStyles from './styles';

const ActiveRing = ({seat}) => {
  const styles = useStyles();
  const isActive = useGame(
    game => game.activePlayerIndex === seat && game.players.length > 1,
  );
  return isActive && <View style={styles.activeRing} />;
};

/** Positions, turns and paints one seat. `color` replaces the player's. */
const PanelFrame = ({
  seat,
  frame,
  color,
  isIdle,
  hasRing = true,
  Surface = PanelSurface,
  children,
}) => {
  const theme = useTheme();
  const styles = useStyles();

  const {name, color: playerColor} = usePlayerIdentity(seat);
  const isPlayerOut = useGame(game => isOut(game, game.players[seat]));
  const colors = getPanelColors(
    theme,
    (isIdle ?? isPlayerOut) ? theme.colors.idlePanel : (color ?? playerColor),
  );
  const {rotation, ...bounds} = frame;
  const context = useMemo(
    () => ({seat, name, colors, rotation}),
    [colors, name, rotation, seat],
  );
  return (
    <PanelContext value={context}>
      <View
        testID={`player-${seat}`}
        role="group"
        aria-label={name}
        style={[
          styles.frame,
          bounds,
          rotation !== 0 && {transform: [{rotate: `${rotation}deg`}]},
        ]}>
        {hasRing && <ActiveRing seat={seat} />}
        <Surface colors={colors} frame={frame} />
        {children}
      </View>
    </PanelContext>
  );
};

export default PanelFrame;
