import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useSheet} from 'common/Sheet/SheetContext';
import useGame from 'hooks/useGame';
import {correctRound} from 'store/actions';
import NumberEntry from '../EntrySheet/NumberEntry';

const CorrectionSheet = ({seat, round, score}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {closeSheet} = useSheet();
  const player = useGame(game => game.players[seat]);

  const handleSave = ({result}) => {
    dispatch(correctRound({seat, round, value: result}));
    closeSheet();
  };

  return (
    <NumberEntry
      player={player}
      subject={t('play.round', {number: round})}
      value={score ?? 0}
      initialKind="set"
      onSave={handleSave}
    />
  );
};

export default CorrectionSheet;
