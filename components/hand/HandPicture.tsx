import { StyleSheet, View } from 'react-native';

import { PlayingCard } from '@/components/ui/PlayingCard';
import { formatScore } from '@/lib/format/numbers';
import type { CardValue } from '@/lib/rules/deck';
import { COLUMN_COUNT } from '@/lib/rules/handScore';

/** Eight small cards, without scores. */
export function HandPicture({
  cards,
  cardWidth,
}: {
  cards: readonly CardValue[];
  cardWidth: number;
}) {
  const rows = Object.entries({
    'Top row': cards.slice(0, COLUMN_COUNT),
    'Bottom row': cards.slice(COLUMN_COUNT),
  });
  const description = rows
    .map(([name, values]) => `${name}: ${values.map(formatScore).join(', ')}`)
    .join('. ');
  return (
    <View accessible role="img" aria-label={description} style={styles.hand}>
      {rows.map(([name, values]) => (
        <View key={name} style={styles.row}>
          {values.map((value, columnIndex) => (
            <PlayingCard key={columnIndex} value={value} width={cardWidth} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hand: { gap: 4 },
  row: { flexDirection: 'row', gap: 4 },
});
