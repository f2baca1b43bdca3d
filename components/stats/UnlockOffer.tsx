import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Footnote } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useActions, useAppState } from '@/lib/store/hooks';
import { useLayout } from '@/lib/theme/useLayout';

import { PurchaseStatus } from './PurchaseStatus';

const BENEFITS = [
  { icon: 'podium', title: 'All-time leaderboard', text: 'Wins, average, consistency, holes won' },
  { icon: 'ribbon', title: 'Clubhouse titles', text: 'For the most wins each month' },
  { icon: 'people', title: 'Player profiles', text: 'Form, head-to-heads and records' },
] as const;

function describeTerms(gameCount: number): string {
  // Google Play does not share in-app purchases with a family group.
  const terms = Platform.OS === 'ios' ? 'One purchase, shared with your family.' : 'One purchase.';
  return gameCount > 1
    ? `${terms} Your ${gameCount} games already count.`
    : `${terms} No subscription.`;
}

export function UnlockOffer() {
  const request = useAppState((state) => state.purchaseRequest);
  const endedGames = useAppState((state) => state.endedGames);
  const { purchaseUnlock, restorePurchase } = useActions();
  const { isShort } = useLayout();
  const isStoreSheetOpen = request === 'purchase' || request === 'restore';

  return (
    <Panel isHighlighted style={styles.offer}>
      <View style={styles.heading}>
        <Text variant="overline" color="accentText" isCentered>
          The Clubhouse
        </Text>
        <Text role="heading" variant={isShort ? 'subheading' : 'heading'} isCentered>
          {"Settle who's really best"}
        </Text>
      </View>
      {BENEFITS.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.benefit}>
          <Icon name={icon} size={24} />
          <View style={styles.benefitText}>
            <Text variant="label">{title}</Text>
            {!isShort && (
              <Text variant="caption" color="textMuted">
                {text}
              </Text>
            )}
          </View>
        </View>
      ))}
      <PurchaseStatus isCentered />
      <Button
        label="Unlock"
        icon="lock-open"
        isDisabled={isStoreSheetOpen}
        onPress={() => void purchaseUnlock()}
      />
      <View>
        <Footnote>
          {describeTerms(endedGames.filter((game) => game.status === 'finished').length)}
        </Footnote>
        <Button
          variant="plain"
          label="Restore"
          isDisabled={isStoreSheetOpen}
          onPress={() => void restorePurchase()}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 12, paddingHorizontal: 20, paddingTop: 20, paddingBottom: 6 },
  heading: { gap: 4 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  benefitText: { flex: 1 },
});
