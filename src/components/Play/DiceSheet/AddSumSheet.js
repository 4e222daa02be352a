import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import Chip from 'common/Choice/Chip';
import layout from 'common/layout';
import SheetContent from 'common/Sheet/SheetContent';
import {useSheet} from 'common/Sheet/SheetContext';
import useGame from 'hooks/useGame';
import {joinDetails} from 'localization/formatting';
import {getCounterLabel, getPlayerName} from 'localization/gameText';
import {listCounters} from 'rules/modes';
import {changeCounter} from 'store/actions';

const AddSumSheet = ({sum}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {closeSheet} = useSheet();
  const game = useGame();

  const addSum = (seat, key) => {
    dispatch(changeCounter({seat, key, kind: 'dice', amount: sum}));
    closeSheet();
  };

  const renderPlayer = player => {
    // A counter capped at 1 is an on/off pill.
    const counters = listCounters(game, player.seat).filter(
      counter => counter.max > 1,
    );
    return counters.map(counter => (
      <Chip
        key={`${player.seat}-${counter.key}`}
        testID={`dice-add-${player.seat}-${counter.key}`}
        dotColor={player.color}
        title={joinDetails([
          getPlayerName(t, player),
          counters.length > 1 && getCounterLabel(t, counter),
        ])}
        onPress={() => addSum(player.seat, counter.key)}
        style={layout.grow}
      />
    ));
  };

  return (
    <SheetContent title={t('dice.addSum', {sum})}>
      <View style={layout.wrappingRow}>
        {game.players.flatMap(renderPlayer)}
      </View>
    </SheetContent>
  );
};

export default AddSumSheet;
