import {useTranslation} from 'react-i18next';
import Chip from 'common/Choice/Chip';
import layout from 'common/layout';
import {BUST_DRAFT} from 'rules/modes/flip';
import useDraft from '../hooks/useDraft';
import PanelButton from '../Panel/PanelButton';
import {usePanel} from '../Panel/PanelContext';
import {usePlay} from '../PlayContext';
import RoundPanel from '../RoundPanel/RoundPanel';
import CardsSheet from './CardsSheet';

const CARDS_BUTTON_MIN_PANEL_WIDTH = 230;

const CardsButton = ({style}) => {
  const {t} = useTranslation();
  const {openSheet} = usePlay();
  const {seat, name, rotation} = usePanel();
  return (
    <PanelButton
      testID={`cards-${seat}`}
      icon="cards"
      iconSize={26}
      label={t('play.playerControl', {name, control: t('flip.cards')})}
      onPress={() => openSheet(CardsSheet, {seat, rotation})}
      style={style}
    />
  );
};

const DraftActions = ({seat, rotation}) => {
  const {t} = useTranslation();
  const {openSheet} = usePlay();
  const {saveDraft} = useDraft(seat);
  return (
    <>
      <Chip
        testID="bust"
        title={t('flip.bust')}
        onPress={() => saveDraft(BUST_DRAFT)}
        style={layout.grow}
      />
      <Chip
        testID="open-cards"
        title={t('flip.cards')}
        onPress={() => openSheet(CardsSheet, {seat, rotation})}
        style={layout.grow}
      />
    </>
  );
};

const FlipPanel = ({seat, frame}) => (
  <RoundPanel
    seat={seat}
    frame={frame}
    SideButton={
      frame.width >= CARDS_BUTTON_MIN_PANEL_WIDTH ? CardsButton : null
    }
    DraftActions={DraftActions}
  />
);

export default FlipPanel;
