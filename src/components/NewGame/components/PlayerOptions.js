import {useTranslation} from 'react-i18next';
import {SectionLabel} from 'common/Card/Card';
import {getPlayerName} from 'localization/gameText';
import {getMode} from 'rules/modes';
import {listPlayerOptions} from 'rules/setup';
import {editPlayer} from '../formEdits';
import OptionField from './OptionField';

export const getFormPlayerName = (t, form, seat) =>
  getPlayerName(t, {seat, name: form.players[seat].name.trim() || null});

/** Advanced options are listed away from the player's row, so they get a heading. */
const PlayerOptions = ({form, seat, isAdvanced = false, errors, onChange}) => {
  const {t} = useTranslation();
  const {profile, values} = form.players[seat];
  const name = getFormPlayerName(t, form, seat);
  const options = listPlayerOptions(getMode(form.mode), profile).filter(
    option => Boolean(option.isAdvanced) === isAdvanced,
  );
  return (
    <>
      {isAdvanced && options.length > 0 && (
        <SectionLabel>{t('setup.onlyFor', {name})}</SectionLabel>
      )}
      {options.map(option => (
        <OptionField
          key={option.key}
          option={option}
          values={values}
          seat={seat}
          ownerName={name}
          errors={errors}
          onChange={nextValues =>
            onChange(editPlayer(form, seat, {values: nextValues}))
          }
        />
      ))}
    </>
  );
};

export default PlayerOptions;
