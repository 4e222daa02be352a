import {useTranslation} from 'react-i18next';
import useGame from 'hooks/useGame';
import {formatDelta} from 'localization/formatting';
import {getDraft} from 'rules/rounds';
import PanelButton from '../Panel/PanelButton';
import {usePanel} from '../Panel/PanelContext';
import {usePlay} from '../PlayContext';
import {DraftEntrySheet} from '../Sheets';
import styles from './styles';

const PLACEHOLDER_MIN_WIDTH = 88;
const CHARACTER_WIDTH_EM = 0.68;

const formatDraft = (t, draft) =>
  draft.isBust ? t('flip.bust') : formatDelta(draft.value);

/** A blank draft is a dashed outline, so it never looks like a typed 0. */
const DraftButton = ({frame, DraftActions}) => {
  const {t} = useTranslation();
  const {openSheet} = usePlay();
  const {seat, name, colors, rotation} = usePanel();
  const draft = useGame(game => getDraft(game, seat));
  const text = draft ? formatDraft(t, draft) : t('rounds.thisRound');
  const hasText = draft !== null || frame.width >= PLACEHOLDER_MIN_WIDTH;
  return (
    <PanelButton
      testID={`round-${seat}`}
      label={t('rounds.draftLabel', {
        name,
        value: draft ? text : t('rounds.blank'),
      })}
      icon={!hasText && 'plus'}
      title={hasText && text}
      titleSize={Math.min(
        draft ? frame.height * 0.48 : 15,
        (frame.width - 10) / (text.length * CHARACTER_WIDTH_EM),
      )}
      isInverted={draft !== null}
      onPress={() => openSheet(DraftEntrySheet, {seat, rotation, DraftActions})}
      style={[
        styles.part,
        frame,
        !draft && [
          styles.blankDraft,
          {borderColor: colors.ink, backgroundColor: colors.background},
        ],
      ]}
    />
  );
};

export default DraftButton;
