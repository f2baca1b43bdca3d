import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatScore } from '@/lib/format/numbers';
import { COLUMN_COUNT, scoreHand, type HandSlots } from '@/lib/rules/handScore';
import { DENSE_TEXT_SCALE, RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';
import { useLayout } from '@/lib/theme/useLayout';

import { CardSlot } from './CardSlot';

/** The width of a column beyond its cards: padding, border and the gap to the next column. */
const COLUMN_EXTRA_WIDTH = 16;
/** Fits the widest column score, "Pair −10". */
const MIN_COLUMN_WIDTH = 62;
/** The height of a column beyond its two cards: padding, border, gaps and its score. */
export const COLUMN_EXTRA_HEIGHT = 37;

interface HandColumnsProps {
  cards: HandSlots;
  maxCardWidth: number;
  selectedIndex?: number | null;
  onSelectSlot?: (slotIndex: number) => void;
}

/** A hand as it lies on the table, with its pairs lit and each column's score under it. */
export function HandColumns({
  cards,
  maxCardWidth,
  selectedIndex = null,
  onSelectSlot,
}: HandColumnsProps) {
  const styles = useStyles();
  const { contentWidth, fontScale, isNarrow } = useLayout();
  const cardWidth = Math.floor(
    Math.min(maxCardWidth, contentWidth / COLUMN_COUNT - COLUMN_EXTRA_WIDTH),
  );

  return (
    <View style={styles.hand}>
      {scoreHand(cards).columns.map(({ pairValue, score }, columnIndex) => {
        const slotIndexes = [columnIndex, columnIndex + COLUMN_COUNT];
        const isPair = pairValue !== null;
        const scoreText = isPair ? `Pair ${formatScore(score)}` : formatScore(score);
        const isEmpty = slotIndexes.every((slotIndex) => cards[slotIndex] === null);
        return (
          <View
            key={columnIndex}
            style={[
              styles.column,
              { maxWidth: Math.max(MIN_COLUMN_WIDTH * fontScale, cardWidth + 12) },
              isPair && styles.pairColumn,
            ]}
          >
            {slotIndexes.map((slotIndex) => (
              <CardSlot
                key={slotIndex}
                slotIndex={slotIndex}
                value={cards[slotIndex] ?? null}
                width={cardWidth}
                isSelected={slotIndex === selectedIndex}
                onSelect={onSelectSlot}
              />
            ))}
            <Text
              variant="captionStrong"
              color={isPair ? 'success' : 'textMuted'}
              isCentered
              numberOfLines={1}
              maxFontSizeMultiplier={isNarrow ? 1 : DENSE_TEXT_SCALE}
            >
              {isEmpty ? '\u00A0' : scoreText}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hand: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  column: {
    flex: 1,
    gap: 5,
    paddingTop: 5,
    paddingBottom: 2,
    borderRadius: RADIUS.control + 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  pairColumn: { borderColor: colors.success, backgroundColor: colors.successTint },
}));
