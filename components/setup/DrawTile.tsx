import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Entrance } from '@/components/ui/Entrance';
import { Panel } from '@/components/ui/Panel';
import { CardBack, PlayingCard } from '@/components/ui/PlayingCard';
import { Text } from '@/components/ui/Text';
import { formatScore } from '@/lib/format/numbers';
import type { CardValue } from '@/lib/rules/deck';
import { DENSE_TEXT_SCALE } from '@/lib/theme/metrics';
import { useLayout } from '@/lib/theme/useLayout';

export const TILE_GAP = 8;
const COMPACT_CARD_WIDTH = 68;

interface DrawTileProps {
  name: string;
  /** The player's revealed cards, in the order drawn. */
  values: readonly CardValue[];
  playerCount: number;
  isCandidate: boolean;
  isDealer: boolean;
}

function describeCards(value: CardValue | undefined, previousValue: CardValue | undefined): string {
  if (value === undefined) return 'Drawing';
  if (previousValue === undefined) return `Drew ${formatScore(value)}`;
  return `Tied on ${formatScore(previousValue)}, then ${formatScore(value)}`;
}

export function DrawTile({ name, values, playerCount, isCandidate, isDealer }: DrawTileProps) {
  const { contentWidth, isShort, isTall, hasLargeText } = useLayout();
  const columnCount = playerCount > 4 && !hasLargeText ? 3 : 2;
  const width = Math.floor((contentWidth - TILE_GAP * (columnCount - 1)) / columnCount);
  const hasSpareHeight = isTall || playerCount <= columnCount;
  const cardWidth = Math.min(
    width * 0.56,
    hasSpareHeight ? Infinity : COMPACT_CARD_WIDTH * (isShort ? 0.75 : 1),
  );
  const value = values.at(-1);
  const previousValue = values.at(-2);
  const caption = describeCards(value, previousValue);
  return (
    <View accessible role="group" aria-label={`${name}, ${caption}`} style={{ width }}>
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
        <Text
          variant={columnCount > 2 ? 'captionStrong' : 'label'}
          isCentered
          maxFontSizeMultiplier={DENSE_TEXT_SCALE}
        >
          {name}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={DENSE_TEXT_SCALE}
        >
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
  panel: { flexGrow: 1, paddingHorizontal: 2, paddingTop: 16, paddingBottom: 10 },
  cards: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', marginBottom: 8 },
  dimmed: { opacity: 0.6 },
  previousCard: { marginRight: -10, transform: [{ rotate: '-10deg' }] },
  badge: { position: 'absolute', top: -8, alignSelf: 'center' },
});
