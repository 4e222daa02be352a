import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import useGame from 'hooks/useGame';
import {canRevive, listRevivalRequests} from 'rules/modes/matchless';
import {changeCounters} from 'store/actions';
import PanelButton from '../Panel/PanelButton';
import {usePanel} from '../Panel/PanelContext';
import useStyles from './styles';

/** For a hero who returns once after reaching 0. */
const RevivalPill = ({width}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const {seat} = usePanel();
  const player = useGame(game => game.players[seat]);
  return (
    <PanelButton
      testID={`revive-${seat}`}
      icon="restore"
      title={t('matchless.revive', {health: player.profile.revivalHealth})}
      titleSize={14}
      titleStyle={player.counters.revival === 0 && styles.struckText}
      isInverted={canRevive(player)}
      isDisabled={!canRevive(player)}
      onPress={() =>
        dispatch(changeCounters({requests: listRevivalRequests(player)}))
      }
      style={[styles.pill, {width}]}
    />
  );
};

export default RevivalPill;
