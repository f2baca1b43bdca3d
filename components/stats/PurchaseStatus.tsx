import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { InlineMessage, type InlineMessageProps } from '@/components/ui/InlineMessage';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/lib/store/hooks';
import type { PurchaseOutcome } from '@/lib/store/state';
import { useTheme } from '@/lib/theme/theme';

const OUTCOME_MESSAGES: Record<PurchaseOutcome, InlineMessageProps> = {
  unreachable: { tone: 'error', text: "Can't reach the store" },
  refused: { tone: 'error', text: "The store didn't complete the purchase" },
  cancelled: { tone: 'info', text: 'Cancelled. You were not charged.' },
  pending: { tone: 'info', text: 'Waiting for approval. Stats unlock once it is given.' },
  nothing_to_restore: { tone: 'info', text: 'No purchase to restore on this store account' },
  restored: { tone: 'success', text: 'Restored. Stats are unlocked.' },
};

/** The progress or the outcome of the last request to the store. */
export function PurchaseStatus({ isCentered = false }: { isCentered?: boolean }) {
  const { colors } = useTheme();
  const request = useAppState((state) => state.purchaseRequest);
  const outcome = useAppState((state) => state.purchaseOutcome);
  if (request === null)
    return outcome && <InlineMessage isCentered={isCentered} {...OUTCOME_MESSAGES[outcome]} />;

  const label = request === 'check' ? 'Checking with the store' : 'Waiting for the store';
  return (
    <View style={[styles.progress, isCentered && styles.centered]}>
      <ActivityIndicator aria-label={label} color={colors.accentText} />
      <Text variant="caption" color="textMuted" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  centered: { justifyContent: 'center' },
  label: { flexShrink: 1 },
});
