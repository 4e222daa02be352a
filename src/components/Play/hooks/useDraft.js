import {useDispatch} from 'react-redux';
import {useSheet} from 'common/Sheet/SheetContext';
import useGame from 'hooks/useGame';
import {getDraft} from 'rules/rounds';
import {setDraft} from 'store/actions';

/** For sheets that edit a seat's round draft. `saveDraft` also closes the sheet. */
const useDraft = seat => {
  const dispatch = useDispatch();
  const {closeSheet} = useSheet();
  return {
    player: useGame(game => game.players[seat]),
    draft: useGame(game => getDraft(game, seat)),
    saveDraft: draft => {
      dispatch(setDraft({seat, ...draft}));
      closeSheet();
    },
  };
};

export default useDraft;
