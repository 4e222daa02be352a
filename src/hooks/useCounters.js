import {weakMapMemoize} from 'reselect';
import {getMode} from 'rules/modes';
import useGame from './useGame';

const listStableCounters = weakMapMemoize(
  (modeId, options, profile, playerOptions) =>
    getMode(modeId).getCounters(options, {profile, options: playerOptions}),
);

/** The seat's counter descriptions, with identities that survive changes of value. */
const useCounters = seat =>
  useGame(({mode, options, players}) =>
    listStableCounters(
      mode,
      options,
      players[seat].profile,
      players[seat].options,
    ),
  );

export default useCounters;
