import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Card, {SectionLabel} from 'common/Card/Card';
import FieldError from 'common/Field/FieldError';
import ListRow from 'common/ListRow/ListRow';
import {getMode} from 'rules/modes';
import {addPlayer} from '../formEdits';
import NameSuggestions from './NameSuggestions';
import {findError} from './OptionField';
import PlayerRow from './PlayerRow';

/** The first `seatedCount` players are already in a game: only their names and colours can change. */
const PlayersCard = ({form, errors, seatedCount = 0, onChange}) => {
  const {t} = useTranslation();
  const [focusedSeat, setFocusedSeat] = useState(null);
  const canAdd = form.players.length < getMode(form.mode).maxPlayers;
  return (
    <>
      <SectionLabel>{t('players.title')}</SectionLabel>
      <Card>
        {form.players.map((_, seat) => (
          <PlayerRow
            key={seat}
            form={form}
            seat={seat}
            isSeated={seat < seatedCount}
            errors={errors}
            onChange={onChange}
            onFocus={() => setFocusedSeat(seat)}
          />
        ))}
        <ListRow
          testID="add-player"
          icon="plus"
          variant="strong"
          tone="accentInk"
          title={t('players.add')}
          isDisabled={!canAdd}
          onPress={() => onChange(addPlayer(form))}
        />
        <FieldError error={findError(errors, null, 'players')} />
      </Card>
      <NameSuggestions
        form={form}
        focusedSeat={focusedSeat}
        canAdd={canAdd}
        onChange={onChange}
      />
    </>
  );
};

export default PlayersCard;
