import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import Chip from 'common/Choice/Chip';
import FieldRow from 'common/Field/FieldRow';
import StepperRow from 'common/Field/StepperRow';
import layout from 'common/layout';
import SheetColumns from 'common/Sheet/SheetColumns';
import SheetContent from 'common/Sheet/SheetContent';
import useGame from 'hooks/useGame';
import {
  COIN_SIDES,
  DICE_COUNT_MAX,
  PRESET_SIDES,
  SIDES_RANGE,
} from 'rules/dice';
import {parseIntegerInRange} from 'rules/textInput';
import {rollDice} from 'store/actions';
import {usePlay} from '../PlayContext';
import StarterSheet from '../StarterSheet/StarterSheet';
import RollResult from './RollResult';
import useStyles from './styles';

const DEFAULT_SIDES = 6;

const DiceSheet = () => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const {openSheet} = usePlay();
  const lastRoll = useGame(game => game.rolls.at(-1));
  const hasOpponents = useGame(game => game.players.length > 1);
  const [rollAtOpening] = useState(lastRoll);
  const [sidesText, setSidesText] = useState(
    String(lastRoll?.sides ?? DEFAULT_SIDES),
  );
  const [count, setCount] = useState(1);
  const {value: sides, error} = parseIntegerInRange(sidesText, SIDES_RANGE);

  const scrollRef = useRef(null);

  const handleRoll = () => {
    dispatch(rollDice(sides, count));
    scrollRef.current.scrollTo({y: 0, animated: false});
  };

  const footer = (
    <View style={layout.wrappingRow}>
      {hasOpponents && (
        <Button
          testID="who-starts"
          variant="secondary"
          title={t('starter.title')}
          onPress={() => openSheet(StarterSheet)}
          style={layout.shrink}
        />
      )}
      <Button
        testID="dice-roll"
        title={t('dice.roll')}
        isDisabled={Boolean(error)}
        onPress={handleRoll}
        style={layout.grow}
      />
    </View>
  );

  return (
    <SheetContent title={t('dice.title')} footer={footer} scrollRef={scrollRef}>
      <SheetColumns>
        <RollResult roll={lastRoll === rollAtOpening ? null : lastRoll} />
        <>
          <View
            role="radiogroup"
            aria-label={t('dice.presets')}
            style={layout.wrappingRow}>
            {PRESET_SIDES.map(preset => (
              <Chip
                key={preset}
                testID={`die-${preset}`}
                role="radio"
                title={
                  preset === COIN_SIDES
                    ? t('dice.coin')
                    : t('dice.die', {sides: preset})
                }
                isChecked={preset === sides}
                onPress={() => setSidesText(String(preset))}
                style={styles.preset}
              />
            ))}
          </View>
          <View>
            <StepperRow
              testID="dice"
              title={t('dice.quantity')}
              value={count}
              min={1}
              max={DICE_COUNT_MAX}
              onChange={setCount}
            />
            <FieldRow
              testID="dice-sides"
              title={t('dice.sides')}
              min={SIDES_RANGE.min}
              value={sidesText}
              error={error}
              onChangeText={setSidesText}
            />
          </View>
        </>
      </SheetColumns>
    </SheetContent>
  );
};

export default DiceSheet;
