import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Entrance } from '@/components/ui/Entrance';
import { Panel } from '@/components/ui/Panel';
import { CardBack, PlayingCard } from '@/components/ui/PlayingCard';
import { Text } from '@/components/ui/Text';
import { formatScore } from '@/lib/format/numbers';
import type { CardValue } from '@/lib/rules/deck';

interface DrawTileProps {
  name: string;
  /** The player's revealed cards, in the order drawn. */
  values: readonly CardValue[];
  cardWidth: number;
  isCandidate: boolean;
  isDealer: boolean;
}

function describeCards(value: CardValue | undefined, previousValue: CardValue | undefined): string {
  if (value === undefined) return 'Drawing';
  if (previousValue === undefined) return `Drew ${formatScore(value)}`;
  return `Tied on ${formatScore(previousValue)}, then ${formatScore(value)}`;
}

export function DrawTile({ name, values, cardWidth, isCandidate, isDealer }: DrawTileProps) {
  const value = values.at(-1);
  const previousValue = values.at(-2);
  const caption = describeCards(value, previousValue);
  return (
    <View accessible role="group" aria-label={`${name}, ${caption}`} style={styles.tile}>
      <Panel isHighlighted={isDealer} style={styles.panel}>
        <View style={[styles.cards, !isCandidate && styles.dimmed]}>
          {previousValue !== undefined && (
            <View style={[styles.previousCard, styles.dimmed]}>
              <PlayingCard value={previousValue} width={cardWidth * 0.6} />
            </View>
          )}
          {value === undefined ? (
            <CardBack width={cardWidth} />
          ) : (
            <Entrance key={values.length} effect="flip">
              <PlayingCard value={value} width={cardWidth} />
            </Entrance>
          )}
        </View>
        <Text variant="label" isCentered>
          {name}
        </Text>
        <Text variant="caption" color="textMuted" isCentered>
          {caption}
        </Text>
      </Panel>
      {isDealer && (
        <View style={styles.badge}>
          <Badge label="Dealer" isFilled />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: '48.5%' },
  panel: { flexGrow: 1, paddingHorizontal: 8, paddingTop: 16, paddingBottom: 10 },
  cards: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', marginBottom: 8 },
  dimmed: { opacity: 0.6 },
  previousCard: { marginRight: -10, transform: [{ rotate: '-10deg' }] },
  badge: { position: 'absolute', top: -8, alignSelf: 'center' },
});
