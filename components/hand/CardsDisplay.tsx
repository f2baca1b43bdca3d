import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { CARD_ASPECT_RATIO } from '@/components/ui/PlayingCard';
import { formatCardPlural, formatHandError } from '@/lib/format/handText';
import { countRemainingCards, type HandInPlay } from '@/lib/rules/cardsInPlay';
import { CARD_VALUES, countCopies, type CardValue } from '@/lib/rules/deck';
import type { HandError } from '@/lib/rules/entries';
import { selectSlot, type HandDraft } from '@/lib/rules/handDraft';
import type { LabelLookup } from '@/lib/rules/playerLabels';

import { COLUMN_EXTRA_HEIGHT, HandColumns } from './HandColumns';
import { ScoreBreakdown } from './ScoreBreakdown';
import type { UpdateDraft } from './useHandDraft';

const MIN_HAND_HEIGHT = 128;

interface CardsDisplayProps {
  draft: HandDraft;
  hands: readonly HandInPlay[];
  error: HandError | null;
  getLabel: LabelLookup;
  updateDraft: UpdateDraft;
}

/** "−5s: Marta has 3, Tobias has 1". */
function describeHolders(
  value: CardValue,
  hands: readonly HandInPlay[],
  getLabel: LabelLookup,
): string {
  const holders = hands
    .filter(({ cards }) => cards.includes(value))
    .map(({ playerId, cards }) => `${getLabel(playerId).name} has ${countCopies(cards, value)}`);
  return `${formatCardPlural(value)}: ${holders.join(', ')}`;
}

/** The draft's cards, sized to the height that the keypad leaves, and their score. */
export function CardsDisplay({ draft, hands, error, getLabel, updateDraft }: CardsDisplayProps) {
  const [handHeight, setHandHeight] = useState(Infinity);
  const handleSelectSlot = useCallback(
    (slotIndex: number) => updateDraft((current) => selectSlot(current, slotIndex)),
    [updateDraft],
  );
  const exhaustedValues = CARD_VALUES.filter((value) => countRemainingCards(hands, value) <= 0);

  return (
    <>
      <View
        style={styles.handArea}
        onLayout={({ nativeEvent }) =>
          setHandHeight(Math.max(MIN_HAND_HEIGHT, nativeEvent.layout.height))
        }
      >
        <View style={styles.hand}>
          <HandColumns
            cards={draft.cards}
            maxCardWidth={((handHeight - COLUMN_EXTRA_HEIGHT) / 2) * CARD_ASPECT_RATIO}
            selectedIndex={draft.selectedIndex}
            onSelectSlot={handleSelectSlot}
          />
        </View>
      </View>
      {error?.code === 'deck_exceeded' && (
        <InlineMessage isCentered text={formatHandError(error)} />
      )}
      {exhaustedValues.map((value) => (
        <InlineMessage
          key={value}
          isCentered
          tone="info"
          text={describeHolders(value, hands, getLabel)}
        />
      ))}
      <ScoreBreakdown cards={draft.cards} />
    </>
  );
}

const styles = StyleSheet.create({
  handArea: { flexGrow: 1, minHeight: MIN_HAND_HEIGHT },
  hand: { position: 'absolute', inset: 0, justifyContent: 'center' },
});
