import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import useGame from 'hooks/useGame';
import {getCounterLabel} from 'localization/gameText';
import {changeCounter} from 'store/actions';
import PanelButton from '../Panel/PanelButton';
import {usePanel} from '../Panel/PanelContext';
import useStyles from './styles';

const NARROW_WIDTH = 105;

/** A sidekick with 1 health: on the board or off it. */
const TogglePill = ({counter, width}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const {seat} = usePanel();
  const isOn = useGame(game => game.players[seat].counters[counter.key] === 1);
  const isNarrow = width < NARROW_WIDTH;
  return (
    <PanelButton
      testID={`sidekick-${seat}-${counter.sidekickIndex}`}
      role="switch"
      isChecked={isOn}
      isInverted={isOn}
      icon={isOn ? 'heart' : 'heart-off-outline'}
      iconSize={isNarrow ? 13 : 16}
      title={getCounterLabel(t, counter)}
      titleSize={isNarrow ? 12 : 14}
      titleStyle={!isOn && styles.struckText}
      onPress={() =>
        dispatch(
          changeCounter({
            seat,
            key: counter.key,
            kind: 'set',
            amount: isOn ? 0 : 1,
          }),
        )
      }
      style={[styles.pill, styles.tightPill, {width}]}
    />
  );
};

export default TogglePill;
