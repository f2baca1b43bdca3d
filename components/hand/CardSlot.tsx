import { memo } from 'react';
import { View } from 'react-native';

import { getCardShape, PlayingCard } from '@/components/ui/PlayingCard';
import { Touchable } from '@/components/ui/Touchable';
import { formatScore } from '@/lib/format/numbers';
import type { CardValue } from '@/lib/rules/deck';
import { COLUMN_COUNT } from '@/lib/rules/handScore';
import { MIN_TARGET_SIZE } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

const SELECTION_WIDTH = 3;

interface CardSlotProps {
  slotIndex: number;
  value: CardValue | null;
  width: number;
  isSelected: boolean;
  onSelect?: (slotIndex: number) => void;
}

export const CardSlot = memo(function CardSlot({
  slotIndex,
  value,
  width,
  isSelected,
  onSelect,
}: CardSlotProps) {
  const styles = useStyles();
  const shape = getCardShape(width);
  const position = `${slotIndex < COLUMN_COUNT ? 'Top' : 'Bottom'} row, column ${(slotIndex % COLUMN_COUNT) + 1}`;
  return (
    <Touchable
      aria-label={`${position}, ${value === null ? 'empty' : formatScore(value)}`}
      accessibilityState={{ selected: isSelected }}
      disabled={!onSelect}
      onPress={() => onSelect?.(slotIndex)}
      style={styles.target}
    >
      <View>
        {value === null ? (
          <View style={[shape, styles.empty, isSelected && styles.selectedEmpty]} />
        ) : (
          <PlayingCard value={value} width={width} />
        )}
        {isSelected && (
          <View style={[styles.selection, { borderRadius: shape.borderRadius + 2 }]} />
        )}
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  target: { minWidth: MIN_TARGET_SIZE, alignItems: 'center' },
  empty: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${colors.textMuted}66`,
    backgroundColor: colors.surface,
  },
  selectedEmpty: { backgroundColor: colors.accentTint },
  selection: {
    position: 'absolute',
    inset: -2,
    borderWidth: SELECTION_WIDTH,
    borderColor: colors.accentText,
    boxShadow: `0 0 12px ${colors.accent}88`,
  },
}));
