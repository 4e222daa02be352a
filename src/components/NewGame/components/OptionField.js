import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Segmented from 'common/Choice/Segmented';
import FieldRow from 'common/Field/FieldRow';
import SwitchRow from 'common/ListRow/SwitchRow';
import {joinDetails} from 'localization/formatting';
import {getLocalizedName} from 'localization/gameText';
import {getFieldValue} from 'rules/setup';
import useStyles from '../styles';

export const getOptionTitle = (t, option) =>
  t(`options.${option.labelKey ?? option.key}`);

export const findError = (errors, seat, key) =>
  errors.find(entry => entry.seat === seat && entry.key === key)?.error;

const convertToKebabCase = key =>
  key.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

/** One option of the game or, with `seat`, of a player. `onChange` receives all the values. */
const OptionField = ({
  option,
  values,
  playerCount,
  seat = null,
  ownerName,
  errors,
  onChange,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {key, type, excludes} = option;
  const title = getOptionTitle(t, option);
  const testID = `option-${convertToKebabCase(key)}${seat === null ? '' : `-${seat}`}`;
  const value = getFieldValue(option, values, playerCount);
  const setValue = nextValue =>
    onChange({
      ...values,
      [key]: nextValue,
      ...(excludes && nextValue && {[excludes]: false}),
    });

  if (type === 'boolean') {
    return (
      <SwitchRow
        testID={testID}
        title={title}
        value={value}
        onChange={setValue}
      />
    );
  }
  if (type === 'choice') {
    const choices = option.choices.map(choice => ({
      id: choice.id,
      testID: `${testID}-${choice.id}`,
      title: choice.name
        ? getLocalizedName(t, choice)
        : t(`choices.${choice.id}.name`),
    }));
    return (
      <View style={styles.choiceField}>
        <AppText>{title}</AppText>
        <Segmented
          label={joinDetails([ownerName, title])}
          choices={choices}
          value={value}
          onChange={setValue}
        />
        {seat === null && (
          <AppText variant="caption" tone="mutedInk">
            {t(`choices.${value}.description`)}
          </AppText>
        )}
      </View>
    );
  }
  return (
    <FieldRow
      testID={testID}
      title={title}
      label={joinDetails([ownerName, title])}
      min={option.min}
      placeholder={String(
        option.blankValue ?? t(`placeholders.${key}`, {defaultValue: ''}),
      )}
      value={value}
      error={findError(errors, seat, key)}
      onChangeText={setValue}
    />
  );
};

export default OptionField;
