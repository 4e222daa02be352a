import {useTranslation} from 'react-i18next';
import {shallowEqual, useDispatch} from 'react-redux';
import useGame from 'hooks/useGame';
import {canRunClocks, isAwaitingFirstPress} from 'rules/clocks';
import {canUndo} from 'rules/eventLog';
import {canReverse} from 'rules/game';
import {hasClocks, isScoredByRounds} from 'rules/modes';
import {isTimeRunning} from 'rules/time';
import {
  advanceTurn,
  confirmRound,
  suspendGame,
  toggleReversed,
  toggleTime,
  undoLastAction,
} from 'store/actions';
import {usePlay} from '../PlayContext';
import {ClockSheet, DiceSheet, HistorySheet, MenuSheet} from '../Sheets';

const selectToolbarState = game => ({
  hasUndo: canUndo(game),
  isReversible: canReverse(game),
  isByRounds: isScoredByRounds(game),
  isRunning: isTimeRunning(game),
  isClockGame: hasClocks(game),
  isAwaitingStart: hasClocks(game) && isAwaitingFirstPress(game),
  isStopped: hasClocks(game) && !canRunClocks(game),
});

/** Returns {tools, primary}, each action as {testID, icon, title, label, isDisabled, onPress}. */
const useToolbarActions = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {openSheet, openTool} = usePlay();
  const state = useGame(selectToolbarState, shallowEqual);
  const {isRunning, isClockGame} = state;

  const openClocks = () => {
    dispatch(suspendGame());
    openSheet(ClockSheet);
  };
  const timer = isClockGame
    ? {icon: 'timer-outline', label: t('clocks.adjust'), onPress: openClocks}
    : {
        icon: isRunning ? 'timer-pause-outline' : 'timer-outline',
        label: t(isRunning ? 'play.pauseTimer' : 'play.startTimer'),
        onPress: () => dispatch(toggleTime()),
      };
  const tools = [
    {
      testID: 'undo',
      icon: 'undo',
      title: t('play.undo'),
      isDisabled: !state.hasUndo,
      onPress: () => dispatch(undoLastAction()),
    },
    {
      testID: 'history',
      icon: 'history',
      title: t('history.title'),
      onPress: () => openTool(HistorySheet),
    },
    {
      testID: 'dice',
      icon: 'dice-multiple-outline',
      title: t('dice.title'),
      onPress: () => openTool(DiceSheet),
    },
    {testID: 'timer', title: t('play.timer'), ...timer},
    state.isReversible && {
      testID: 'reverse',
      icon: 'swap-vertical',
      title: t('play.reverse'),
      onPress: () => dispatch(toggleReversed()),
    },
    {
      testID: 'menu',
      icon: 'dots-vertical',
      title: t('menu.title'),
      onPress: () => openSheet(MenuSheet),
    },
  ].filter(Boolean);

  const resumeKey = state.isAwaitingStart ? 'clocks.start' : 'clocks.resume';
  const primary = isClockGame
    ? {
        testID: 'pause',
        icon: isRunning ? 'pause' : 'play',
        title: t(isRunning ? 'clocks.pause' : resumeKey),
        isDisabled: state.isStopped,
        onPress: () => dispatch(toggleTime()),
      }
    : {
        testID: 'next-turn',
        icon: 'skip-next',
        title: t(state.isByRounds ? 'play.nextRound' : 'play.nextTurn'),
        onPress: () =>
          dispatch(state.isByRounds ? confirmRound() : advanceTurn()),
      };
  return {tools, primary};
};

export default useToolbarActions;
