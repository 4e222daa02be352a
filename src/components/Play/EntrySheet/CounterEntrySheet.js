import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useSheet} from 'common/Sheet/SheetContext';
import useCounters from 'hooks/useCounters';
import useGame from 'hooks/useGame';
import {getCounterLabel} from 'localization/gameText';
import {changeCounter} from 'store/actions';
import NumberEntry from './NumberEntry';

const CounterEntrySheet = ({seat, counterKey, initialKind = 'add'}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {closeSheet} = useSheet();
  const player = useGame(game => game.players[seat]);
  const counters = useCounters(seat);
  const counter = counters.find(({key}) => key === counterKey);

  const handleSave = ({kind, amount}) => {
    dispatch(changeCounter({seat, key: counterKey, kind, amount}));
    closeSheet();
  };

  return (
    <NumberEntry
      player={player}
      subject={counters.length > 1 && getCounterLabel(t, counter)}
      value={player.counters[counterKey]}
      range={counter}
      initialKind={initialKind}
      onSave={handleSave}
    />
  );
};

export default CounterEntrySheet;
