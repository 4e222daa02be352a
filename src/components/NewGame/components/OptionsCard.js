import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from 'common/Card/Card';
import Chip from 'common/Choice/Chip';
import Icon from 'common/Icon/Icon';
import layout from 'common/layout';
import ListRow from 'common/ListRow/ListRow';
import {getMode} from 'rules/modes';
import {getFieldValue, listPlayerOptions} from 'rules/setup';
import useStyles from '../styles';
import OptionField from './OptionField';
import PlayerOptions from './PlayerOptions';

const hasAdvancedValue = (options, values) =>
  options.some(
    option =>
      option.isAdvanced &&
      getFieldValue(option, values) !== option.defaultValue,
  );

// A remembered option must not apply unseen.
const usesAdvancedOptions = (mode, form) =>
  hasAdvancedValue(mode.options, form.values) ||
  form.players.some(({profile, values}) =>
    hasAdvancedValue(listPlayerOptions(mode, profile), values),
  );

const matchesPreset = (mode, values, preset) =>
  mode.options.every(
    option =>
      !(option.key in preset.values) ||
      getFieldValue(option, values) === preset.values[option.key],
  );

const OptionsCard = ({form, errors, onChange}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const mode = getMode(form.mode);
  const [isExpanded, setIsExpanded] = useState(() =>
    usesAdvancedOptions(mode, form),
  );
  const setValues = values => onChange({...form, values});

  const renderOption = option => (
    <OptionField
      key={option.key}
      option={option}
      values={form.values}
      playerCount={form.players.length}
      errors={errors}
      onChange={setValues}
    />
  );

  return (
    <Card style={styles.optionsCard}>
      {mode.presets.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('setup.presets')}
          style={[layout.wrappingRow, styles.presets]}>
          {mode.presets.map(preset => (
            <Chip
              key={preset.label}
              testID={`preset-${preset.label}`}
              role="radio"
              title={preset.label}
              isChecked={matchesPreset(mode, form.values, preset)}
              onPress={() => setValues({...form.values, ...preset.values})}
              style={styles.preset}
            />
          ))}
        </View>
      )}
      {mode.options.filter(option => !option.isAdvanced).map(renderOption)}
      <ListRow
        testID="more-options"
        title={t('setup.moreOptions')}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </ListRow>
      {isExpanded && (
        <>
          {mode.options.filter(option => option.isAdvanced).map(renderOption)}
          {form.players.map((_, seat) => (
            <PlayerOptions
              key={seat}
              form={form}
              seat={seat}
              isAdvanced
              errors={errors}
              onChange={onChange}
            />
          ))}
        </>
      )}
    </Card>
  );
};

export default OptionsCard;
