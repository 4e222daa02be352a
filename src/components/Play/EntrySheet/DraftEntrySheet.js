import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chip from 'common/Choice/Chip';
import layout from 'common/layout';
import useGame from 'hooks/useGame';
import useDraft from '../hooks/useDraft';
import NumberEntry from './NumberEntry';

/** `DraftActions` adds a mode's own ways to fill the draft. */
const DraftEntrySheet = ({seat, rotation, DraftActions}) => {
  const {t} = useTranslation();
  const {player, draft, saveDraft} = useDraft(seat);
  const round = useGame(game => game.currentRound);
  return (
    <NumberEntry
      player={player}
      subject={t('play.round', {number: round})}
      value={draft?.value ?? 0}
      initialKind="set"
      onSave={({result}) => saveDraft({value: result})}>
      <View style={layout.wrappingRow}>
        {DraftActions && <DraftActions seat={seat} rotation={rotation} />}
        <Chip
          testID="clear-draft"
          title={t('rounds.clear')}
          isDisabled={draft === null}
          onPress={() => saveDraft({value: null})}
          style={layout.grow}
        />
      </View>
    </NumberEntry>
  );
};

export default DraftEntrySheet;
