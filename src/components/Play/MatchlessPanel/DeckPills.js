import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import useGame from 'hooks/useGame';
import {toggleProfileColor} from 'store/actions';
import PanelButton from '../Panel/PanelButton';
import {usePanel} from '../Panel/PanelContext';
import {usePlay} from '../PlayContext';
import {CounterEntrySheet} from '../Sheets';
import useStyles from './styles';

const DeckPills = ({style}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const {openSheet} = usePlay();
  const {seat, rotation} = usePanel();
  const usesDeckColor = useGame(game => game.players[seat].usesProfileColor);
  const move = useGame(game => game.players[seat].counters.move);
  const sidekickMove = useGame(game => game.players[seat].profile.sidekickMove);
  return (
    <>
      <PanelButton
        testID={`deck-color-${seat}`}
        role="switch"
        isChecked={usesDeckColor}
        icon={usesDeckColor ? 'circle' : 'circle-outline'}
        iconSize={15}
        title={t('matchless.deck')}
        titleSize={14}
        label={t('matchless.deckColor')}
        onPress={() => dispatch(toggleProfileColor({seat}))}
        style={[styles.pill, style]}
      />
      <PanelButton
        testID={`move-${seat}`}
        icon="run"
        title={sidekickMove ? `${move} / ${sidekickMove}` : String(move)}
        label={t(
          sidekickMove ? 'matchless.moveWithSidekicks' : 'matchless.move',
          {move, sidekickMove},
        )}
        onPress={() =>
          openSheet(CounterEntrySheet, {
            seat,
            counterKey: 'move',
            initialKind: 'set',
            rotation,
          })
        }
        style={[styles.pill, style]}
      />
    </>
  );
};

export default DeckPills;
