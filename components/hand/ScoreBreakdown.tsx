import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { formatBonus, formatMissingCards } from '@/lib/format/handText';
import { formatScore } from '@/lib/format/numbers';
import { HAND_SIZE, scoreHand, type HandSlots } from '@/lib/rules/handScore';
import { CONTROL_HEIGHT, DENSE_TEXT_SCALE } from '@/lib/theme/metrics';
import { useLayout } from '@/lib/theme/useLayout';

function describeProgress(missingCount: number, columnSum: number): string {
  if (missingCount === HAND_SIZE) return 'Tap in the cards, top row first';
  return missingCount > 0 ? formatMissingCards(missingCount) : `Columns ${formatScore(columnSum)}`;
}

export function ScoreBreakdown({ cards }: { cards: HandSlots }) {
  const { isNarrow, hasLargeText } = useLayout();
  const { columnSum, bonuses, total } = scoreHand(cards);
  const missingCount = cards.filter((card) => card === null).length;
  const totalLabel = missingCount > 0 ? 'So far' : 'Total';
  return (
    <Panel isHighlighted={missingCount === 0} style={styles.panel}>
      <View accessible style={styles.lines}>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={DENSE_TEXT_SCALE}>
          {describeProgress(missingCount, columnSum)}
        </Text>
        {bonuses.map((bonus) => (
          <Text
            key={bonus.value}
            variant="captionStrong"
            color="success"
            maxFontSizeMultiplier={DENSE_TEXT_SCALE}
          >
            {formatBonus(bonus)}
          </Text>
        ))}
      </View>
      <View
        accessible
        role="status"
        aria-label={`${totalLabel} ${formatScore(total)}`}
        style={styles.total}
      >
        {!isNarrow && !hasLargeText && (
          <Text variant="overline" color="textMuted" allowFontScaling={false}>
            {totalLabel}
          </Text>
        )}
        <Text variant="title" color={missingCount > 0 ? 'text' : 'accentText'}>
          {formatScore(total)}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 4,
  },
  lines: { flex: 1 },
  total: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
