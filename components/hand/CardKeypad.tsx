import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatScore } from '@/lib/format/numbers';
import { countRemainingCards, type HandInPlay } from '@/lib/rules/cardsInPlay';
import { CARD_VALUES, getDeckCount, type CardValue } from '@/lib/rules/deck';
import { deleteCard, enterCard } from '@/lib/rules/handDraft';
import { DENSE_TEXT_SCALE } from '@/lib/theme/metrics';
import { useLayout } from '@/lib/theme/useLayout';

import { DeleteKey, Key, KeyNumeral, Keypad, KeyRow } from './Keypad';
import type { UpdateDraft } from './useHandDraft';

interface CardKeyProps {
  value: CardValue;
  remainingCount: number;
  updateDraft: UpdateDraft;
}

const CardKey = memo(function CardKey({ value, remainingCount, updateDraft }: CardKeyProps) {
  const { isNarrow } = useLayout();
  const isExhausted = remainingCount <= 0;
  const caption = isExhausted ? `All ${getDeckCount(value)} in play` : `${remainingCount} left`;
  return (
    <Key
      label={`Card ${formatScore(value)}, ${caption}`}
      isDisabled={isExhausted}
      onPress={() => updateDraft((draft) => enterCard(draft, value))}
    >
      <KeyNumeral text={formatScore(value)} isDisabled={isExhausted} />
      <Text
        variant="small"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={isExhausted ? 1 : DENSE_TEXT_SCALE}
        style={isExhausted && (isNarrow ? styles.narrowLongCaption : styles.longCaption)}
      >
        {caption}
      </Text>
    </Key>
  );
});

export function CardKeypad({
  hands,
  updateDraft,
}: {
  hands: readonly HandInPlay[];
  updateDraft: UpdateDraft;
}) {
  const keys = CARD_VALUES.map((value) => (
    <CardKey
      key={value}
      value={value}
      remainingCount={countRemainingCards(hands, value)}
      updateDraft={updateDraft}
    />
  ));
  return (
    <Keypad>
      <KeyRow>{keys.slice(0, 5)}</KeyRow>
      <KeyRow>{keys.slice(5, 10)}</KeyRow>
      <KeyRow>
        {keys.slice(10)}
        <DeleteKey deleteLast={deleteCard} updateDraft={updateDraft} />
      </KeyRow>
    </Keypad>
  );
}

const styles = StyleSheet.create({
  longCaption: { fontSize: 10, letterSpacing: -0.1 },
  narrowLongCaption: { fontSize: 9, letterSpacing: -0.3 },
});
