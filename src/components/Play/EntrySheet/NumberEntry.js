import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from 'common/Button/Button';
import Segmented from 'common/Choice/Segmented';
import FieldError from 'common/Field/FieldError';
import Keypad from 'common/Keypad/Keypad';
import SheetColumns from 'common/Sheet/SheetColumns';
import SheetContent from 'common/Sheet/SheetContent';
import {useSheet} from 'common/Sheet/SheetContext';
import {joinDetails} from 'localization/formatting';
import {getPlayerName} from 'localization/gameText';
import {clampValue} from 'rules/limits';
import {parseInteger} from 'rules/textInput';
import {BUTTON_HEIGHT} from 'theme/metrics';
import EntryField from './EntryField';
import useStyles from './styles';
import useEntryText from './useEntryText';

const TALL_KEY_HEIGHT = 56;
const TALL_SHEET_HEIGHT = 640;

/** Direct entry. `onSave` receives {kind, amount, result}, where `result` is not yet clamped. */
const NumberEntry = ({
  player,
  subject,
  value,
  range = {},
  initialKind,
  onSave,
  children,
}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {height} = useSheet();
  const {text, setText, pressKey} = useEntryText();
  const [kind, setKind] = useState(initialKind);
  const [savedFromValue, setSavedFromValue] = useState(null);
  // After Save the preview keeps its old value, while the sheet slides out.
  const oldValue = savedFromValue ?? value;
  const {value: amount, error} = parseInteger(text);
  const result = kind === 'set' ? amount : oldValue + amount;

  const saveEntry = () => {
    if (!error && savedFromValue === null) {
      setSavedFromValue(value);
      onSave({kind, amount, result});
    }
  };

  return (
    <SheetContent
      title={joinDetails([getPlayerName(t, player), subject])}
      dotColor={player.color}>
      <SheetColumns>
        <>
          {children}
          <Segmented
            label={t('entry.operation')}
            choices={['set', 'add'].map(id => ({
              id,
              title: t(`entry.${id}`),
              testID: `entry-${id}`,
            }))}
            value={kind}
            onChange={setKind}
          />
          <View>
            <EntryField
              text={text}
              oldValue={oldValue}
              newValue={error ? null : clampValue(result, range.min, range.max)}
              onChangeText={setText}
              onSubmit={saveEntry}
            />
            {error?.code !== 'empty' && <FieldError error={error} />}
          </View>
        </>
        <Keypad
          keyHeight={
            height < TALL_SHEET_HEIGHT ? BUTTON_HEIGHT : TALL_KEY_HEIGHT
          }
          onKeyPress={pressKey}>
          <Button
            testID="entry-save"
            title={t('entry.save')}
            isDisabled={Boolean(error)}
            onPress={saveEntry}
            style={styles.save}
          />
        </Keypad>
      </SheetColumns>
    </SheetContent>
  );
};

export default NumberEntry;
