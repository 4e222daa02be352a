import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useDispatch} from 'react-redux';
import IconButton from 'common/Button/IconButton';
import ScreenHeader from 'common/Screen/ScreenHeader';
import UnsavedMark from 'components/Shell/components/UnsavedMark';
import useGame from 'hooks/useGame';
import {joinDetails} from 'localization/formatting';
import {getPlayerName} from 'localization/gameText';
import {canRedo} from 'rules/eventLog';
import {getMode, isScoredByRounds} from 'rules/modes';
import {redoNextAction} from 'store/actions';
import playStyles from '../styles';
import GameStatus from './GameStatus';

const selectHeading = game => ({
  turn: game.currentTurn,
  round: game.currentRound,
  roundLimit: game.options.roundLimit ?? 0,
  seat: game.activePlayerIndex,
  name: game.players[game.activePlayerIndex].name,
  isByRounds: isScoredByRounds(game),
  showsRound: getMode(game.mode).hasCustomOrder,
});

const formatHeading = (t, heading) => {
  const round = t(
    heading.round <= heading.roundLimit ? 'play.roundOf' : 'play.round',
    {number: heading.round, total: heading.roundLimit},
  );
  return heading.isByRounds
    ? round
    : joinDetails([
        heading.showsRound && round,
        t('play.turn', {number: heading.turn}),
        getPlayerName(t, heading),
      ]);
};

const PlayHeader = ({frame}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const heading = useGame(selectHeading, shallowEqual);
  const hasRedo = useGame(canRedo);
  return (
    <ScreenHeader
      title={formatHeading(t, heading)}
      onBack={() => navigation.popToTop()}
      style={[playStyles.region, frame]}>
      <UnsavedMark />
      <GameStatus />
      {hasRedo && (
        <IconButton
          testID="redo"
          icon="redo"
          label={t('play.redo')}
          onPress={() => dispatch(redoNextAction())}
        />
      )}
    </ScreenHeader>
  );
};

export default memo(PlayHeader);
