import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from 'common/AppText/AppText';
import Button from 'common/Button/Button';
import Chip from 'common/Choice/Chip';
import layout from 'common/layout';
import SheetContent from 'common/Sheet/SheetContent';
import {formatDelta, joinDetails} from 'localization/formatting';
import {getPlayerName} from 'localization/gameText';
import {
  BONUS_CARDS,
  BUST_DRAFT,
  EMPTY_HAND,
  FULL_HAND_BONUS,
  FULL_HAND_SIZE,
  NUMBER_CARDS,
  scoreHand,
} from 'rules/modes/flip';
import useDraft from '../hooks/useDraft';
import styles from './styles';

const toggleCard = (cards, card) =>
  cards.includes(card)
    ? cards.filter(other => other !== card)
    : [...cards, card];

const PlayingCard = ({isModifier, ...props}) => (
  <Chip
    {...props}
    role="checkbox"
    style={[styles.card, isModifier && styles.modifier]}
  />
);

const CardsSheet = ({seat}) => {
  const {t} = useTranslation();
  const {player, draft, saveDraft} = useDraft(seat);
  const [hand, setHand] = useState(draft?.hand ?? EMPTY_HAND);
  const {numbers, bonuses, isDoubled} = hand;
  const isFull = numbers.length === FULL_HAND_SIZE;
  const value = scoreHand(hand);

  const footer = (
    <View style={layout.wrappingRow}>
      <Button
        testID="bust"
        variant="secondary"
        title={t('flip.bust')}
        onPress={() => saveDraft(BUST_DRAFT)}
        style={layout.grow}
      />
      <Button
        testID="cards-save"
        title={t('flip.saveHand', {value: formatDelta(value)})}
        onPress={() => saveDraft({value, hand})}
        style={layout.grow}
      />
    </View>
  );

  return (
    <SheetContent
      title={joinDetails([getPlayerName(t, player), t('flip.cards')])}
      dotColor={player.color}
      footer={footer}>
      <AppText
        variant="label"
        tone={isFull ? 'gain' : 'mutedInk'}
        aria-live="polite">
        {t(isFull ? 'flip.fullHand' : 'flip.numbers', {
          number: numbers.length,
          total: FULL_HAND_SIZE,
          bonus: FULL_HAND_BONUS,
        })}
      </AppText>
      <View style={styles.cards}>
        {NUMBER_CARDS.map(card => (
          <PlayingCard
            key={card}
            testID={`card-${card}`}
            title={String(card)}
            isChecked={numbers.includes(card)}
            isDisabled={isFull && !numbers.includes(card)}
            onPress={() =>
              setHand({...hand, numbers: toggleCard(numbers, card)})
            }
          />
        ))}
      </View>
      <AppText variant="label" tone="mutedInk">
        {t('flip.modifiers')}
      </AppText>
      <View style={styles.cards}>
        <PlayingCard
          testID="card-double"
          isModifier
          title="×2"
          isChecked={isDoubled}
          onPress={() => setHand({...hand, isDoubled: !isDoubled})}
        />
        {BONUS_CARDS.map(card => (
          <PlayingCard
            key={card}
            testID={`card-plus-${card}`}
            isModifier
            title={formatDelta(card)}
            isChecked={bonuses.includes(card)}
            onPress={() =>
              setHand({...hand, bonuses: toggleCard(bonuses, card)})
            }
          />
        ))}
      </View>
    </SheetContent>
  );
};

export default CardsSheet;
