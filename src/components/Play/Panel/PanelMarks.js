import {useTranslation} from 'react-i18next';
import useGame from 'hooks/useGame';
import {isOut} from 'rules/standings';
import {selectLeaderSeats} from 'store/selectors';
import {usePanel} from './PanelContext';
import PanelText, {PanelIcon} from './PanelText';

/** `activeText` replaces the icon that marks the active seat. */
const PanelMarks = ({size, activeText}) => {
  const {t} = useTranslation();
  const {seat} = usePanel();
  const isActive = useGame(game => game.activePlayerIndex === seat);
  const isLeader = useGame(game => selectLeaderSeats(game).includes(seat));
  const isPlayerOut = useGame(game => isOut(game, game.players[seat]));
  const iconSize = size + 3;
  return (
    <>
      {isPlayerOut && (
        <PanelIcon
          testID={`out-${seat}`}
          name="skull"
          size={iconSize}
          label={t('play.out')}
        />
      )}
      {isLeader && (
        <PanelIcon
          testID={`leader-${seat}`}
          name="crown"
          size={iconSize}
          label={t('play.leader')}
        />
      )}
      {isActive && activeText && (
        <PanelText testID={`active-${seat}`} size={size - 2} isRegular>
          {activeText}
        </PanelText>
      )}
      {isActive && !activeText && (
        <PanelIcon
          testID={`active-${seat}`}
          name="play"
          size={iconSize}
          label={t('play.active')}
        />
      )}
    </>
  );
};

export default PanelMarks;
