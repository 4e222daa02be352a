import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Chip from 'common/Choice/Chip';
import layout from 'common/layout';
import {getNameKey, getSearchKey} from 'rules/textInput';
import {selectKnownPlayers} from 'store/selectors';
import {addPlayer, editPlayer} from '../formEdits';

const SUGGESTION_COUNT_MAX = 6;

/** Names used before. One completes the name being typed, or else fills a blank seat or a new one. */
const NameSuggestions = ({form, focusedSeat, canAdd, onChange}) => {
  const {t} = useTranslation();
  const usedKeys = form.players.map(({name}) => getNameKey(name));
  const unusedPlayers = useSelector(selectKnownPlayers).filter(
    ({name}) => !usedKeys.includes(getNameKey(name)),
  );
  const typedName = form.players[focusedSeat]?.name;
  const completions =
    typedName === undefined
      ? []
      : unusedPlayers.filter(({name}) =>
          getSearchKey(name).startsWith(getSearchKey(typedName)),
        );
  const suggestions = completions.length > 0 ? completions : unusedPlayers;
  const targetSeat =
    completions.length > 0 ? focusedSeat : usedKeys.indexOf('');
  if (suggestions.length === 0 || (targetSeat === -1 && !canAdd)) {
    return null;
  }

  const applySuggestion = player =>
    onChange(
      targetSeat === -1
        ? editPlayer(addPlayer(form), form.players.length, player)
        : editPlayer(form, targetSeat, player),
    );

  return (
    <View
      role="group"
      aria-label={t('players.suggestions')}
      style={layout.wrappingRow}>
      {suggestions.slice(0, SUGGESTION_COUNT_MAX).map(({name, color}) => (
        <Chip
          key={name}
          testID="name-suggestion"
          title={name}
          dotColor={color}
          onPress={() => applySuggestion({name, color})}
        />
      ))}
    </View>
  );
};

export default NameSuggestions;
