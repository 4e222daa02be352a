import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import layout from 'common/layout';
import useCounters from 'hooks/useCounters';
import useGame from 'hooks/useGame';
import {getLocalizedName} from 'localization/gameText';
import {resolveDeck} from 'rules/modes/matchless';
import {TOUCH_TARGET} from 'theme/metrics';
import CounterRow from '../Panel/CounterRow';
import {usePanel} from '../Panel/PanelContext';
import PanelFrame from '../Panel/PanelFrame';
import PanelHeader from '../Panel/PanelHeader';
import {PANEL_GAP, getPanelMetrics} from '../Panel/panelMetrics';
import PanelRow, {PanelStack} from '../Panel/PanelRow';
import PanelWithTray from '../Panel/PanelWithTray';
import PrimaryCounter from '../Panel/PrimaryCounter';
import DeckPills from './DeckPills';
import FighterPills, {listPillRows} from './FighterPills';

const HEADER_PILLS_MIN_WIDTH = 340;
const PILLS_MIN_WIDTH = 150;
const COUNTER_MIN_HEIGHT = 96;
const PILL_ROW_HEIGHT = TOUCH_TARGET + PANEL_GAP;

const HeroCounters = size => {
  const heroes = useCounters(usePanel().seat).filter(
    counter => counter.role === 'hero',
  );
  return heroes.length === 1 ? (
    <PrimaryCounter {...size} />
  ) : (
    <CounterRow counters={heroes} {...size} />
  );
};

const AllPills = ({width}) => (
  <PanelStack>
    <FighterPills width={width} />
    <PanelRow width={width}>
      <DeckPills style={layout.grow} />
    </PanelRow>
  </PanelStack>
);

const MatchlessPanel = ({seat, frame}) => {
  const {t} = useTranslation();
  const deck = useGame(game => resolveDeck(game.players[seat]), shallowEqual);
  const usesDeckColor = useGame(game => game.players[seat].usesProfileColor);
  const counters = useCounters(seat);
  const metrics = getPanelMetrics(frame);
  const {innerWidth: width, padding} = metrics;

  const hasHeaderPills = width >= HEADER_PILLS_MIN_WIDTH;
  const headerHeight = hasHeaderPills
    ? TOUCH_TARGET + 2 * padding - 4
    : metrics.headerHeight;
  const pillRowCount =
    listPillRows(counters, width).length + (hasHeaderPills ? 0 : 1);
  const counterHeight =
    frame.height - headerHeight - padding - pillRowCount * PILL_ROW_HEIGHT;
  const hasRoom =
    width >= PILLS_MIN_WIDTH && counterHeight >= COUNTER_MIN_HEIGHT;
  return (
    <PanelFrame
      seat={seat}
      frame={frame}
      color={usesDeckColor ? deck.color : undefined}>
      <PanelHeader
        metrics={metrics}
        height={hasRoom ? headerHeight : undefined}
        subtitle={getLocalizedName(t, deck)}>
        {hasRoom && hasHeaderPills && <DeckPills />}
      </PanelHeader>
      {hasRoom ? (
        <PanelStack>
          <HeroCounters width={width} height={counterHeight} />
          {hasHeaderPills ? (
            <FighterPills width={width} />
          ) : (
            <AllPills width={width} />
          )}
        </PanelStack>
      ) : (
        <PanelWithTray
          metrics={metrics}
          Counters={HeroCounters}
          Extras={AllPills}
          icon="dots-horizontal"
          trayTitle={t('matchless.deck')}
        />
      )}
    </PanelFrame>
  );
};

export default MatchlessPanel;
