import {useTranslation} from 'react-i18next';
import {getPlayerName} from 'localization/gameText';
import useGame from './useGame';

/** The seat's display name and colour. A change of score does not re-render the caller. */
const usePlayerIdentity = seat => {
  const {t} = useTranslation();
  const name = useGame(game => game.players[seat].name);
  const color = useGame(game => game.players[seat].color);
  return {name: getPlayerName(t, {seat, name}), color};
};

export default usePlayerIdentity;
