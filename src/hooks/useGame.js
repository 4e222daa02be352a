import {useSelector} from 'react-redux';
import {selectGame} from 'store/selectors';

/** Selects from the current game. Without `selectValue` it re-renders on every change. */
const useGame = (selectValue = game => game, isEqual = undefined) =>
  useSelector(state => selectValue(selectGame(state)), isEqual);

export default useGame;
