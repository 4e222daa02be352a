import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from 'common/AppText/AppText';
import Chip from 'common/Choice/Chip';
import layout from 'common/layout';
import SwitchRow from 'common/ListRow/SwitchRow';
import Question from 'common/Sheet/Question';
import ResultBanner from 'components/History/components/ResultBanner';
import useGame from 'hooks/useGame';
import {formatValue} from 'localization/formatting';
import {getPlayerName} from 'localization/gameText';
import {isScoredByRounds} from 'rules/modes';
import {confirmRound, hasPendingDrafts} from 'rules/rounds';
import {getStandings, listTopRanked} from 'rules/standings';
import {finishGame} from 'store/actions';

/** With `reason` this is the "Winner?" prompt. Without, it settles a tie or an unconfirmed round at Finish. */
const FinishSheet = ({reason}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const currentGame = useGame();
  const hasDrafts = hasPendingDrafts(currentGame);
  const [countsDrafts, setCountsDrafts] = useState(hasDrafts && !reason);
  const game = countsDrafts
    ? confirmRound(currentGame, {}, {at: currentGame.updatedAt})
    : currentGame;
  const [winnerSeat, setWinnerSeat] = useState(null);
  const topPlayers = listTopRanked(getStandings(game)).map(
    ({seat}) => game.players[seat],
  );
  const isTie = topPlayers.length > 1;
  const choices = [
    {seat: null, title: t('finish.keepTie')},
    ...topPlayers.map(player => ({
      seat: player.seat,
      title: getPlayerName(t, player),
      dotColor: player.color,
    })),
  ];

  return (
    <Question
      testID={reason ? 'winner-prompt' : 'finish-question'}
      title={t(reason ? 'finish.winnerTitle' : 'finish.title')}
      cancelTitle={t(
        isTie && isScoredByRounds(game)
          ? 'finish.anotherRound'
          : 'finish.keepPlaying',
      )}
      confirmTitle={t('finish.confirm')}
      onConfirm={() => dispatch(finishGame({winnerSeat, countsDrafts}))}>
      {reason && (
        <ResultBanner
          game={game}
          note={t(`finish.reasons.${reason}`, {
            target: formatValue(game.targetScore),
          })}
        />
      )}
      {hasDrafts && (
        <SwitchRow
          testID="count-drafts"
          title={t('finish.countDrafts')}
          value={countsDrafts}
          onChange={setCountsDrafts}
        />
      )}
      {isTie && (
        <>
          <AppText>{t('finish.tieMessage')}</AppText>
          <View
            role="radiogroup"
            aria-label={t('home.winner')}
            style={layout.wrappingRow}>
            {choices.map(({seat, ...chipProps}) => (
              <Chip
                key={seat}
                {...chipProps}
                testID={`winner-${seat ?? 'none'}`}
                role="radio"
                isChecked={seat === winnerSeat}
                onPress={() => setWinnerSeat(seat)}
                style={layout.grow}
              />
            ))}
          </View>
        </>
      )}
    </Question>
  );
};

export default FinishSheet;
