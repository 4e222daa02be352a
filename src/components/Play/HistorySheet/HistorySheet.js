import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import layout from 'common/layout';
import SheetContent from 'common/Sheet/SheetContent';
import {useSheet} from 'common/Sheet/SheetContext';
import EventList from 'components/History/components/EventList';
import HistoryTabs from 'components/History/components/HistoryTabs';
import ScoreChart from 'components/History/components/ScoreChart';
import ScoreSheet from 'components/History/components/ScoreSheet';
import useGame from 'hooks/useGame';
import {hasScores} from 'rules/modes';
import {canCorrectRounds} from 'rules/rounds';
import {SCREEN_PADDING} from 'theme/metrics';
import {usePlay} from '../PlayContext';
import CorrectionSheet from './CorrectionSheet';

const BODY_HEIGHT_RATIO = 0.56;

const HistorySheet = ({initialTab = 'events'}) => {
  const {t} = useTranslation();
  const {openSheet} = usePlay();
  const {width, height, isDocked} = useSheet();
  const hasTabs = useGame(hasScores);
  const isCorrectable = useGame(canCorrectRounds);
  const [tab, setTab] = useState(initialTab);
  const contentWidth = width - 2 * SCREEN_PADDING;

  // The correction replaces this sheet unless it is docked, so closing it reopens this one.
  const openCorrection = cell =>
    openSheet(CorrectionSheet, {
      ...cell,
      onClose: isDocked
        ? null
        : () => openSheet(HistorySheet, {initialTab: tab}),
    });

  return (
    <SheetContent title={t('history.title')} hasOwnScroll>
      {hasTabs && (
        <HistoryTabs
          tabs={['events', 'scoreSheet', 'chart']}
          value={tab}
          onChange={setTab}
        />
      )}
      <View
        style={[
          layout.grow,
          layout.shrink,
          {height: height * BODY_HEIGHT_RATIO},
        ]}>
        {tab === 'events' && <EventList />}
        {tab === 'scoreSheet' && (
          <ScoreSheet
            width={contentWidth}
            onCorrect={isCorrectable ? openCorrection : null}
          />
        )}
        {tab === 'chart' && (
          <ScrollView tabIndex={0}>
            <ScoreChart width={contentWidth} />
          </ScrollView>
        )}
      </View>
    </SheetContent>
  );
};

export default HistorySheet;
