import { View } from 'react-native';

import { openResult } from '@/components/shell/navigation';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { formatRank, formatScore } from '@/lib/format/numbers';
import { formatDay } from '@/lib/format/time';
import { FORM_LENGTH, type PlayerStatistics } from '@/lib/stats/playerStatistics';
import { DENSE_TEXT_SCALE, RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

export function FormTiles({ form }: Pick<PlayerStatistics, 'form'>) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {form.map(({ gameId, rank, total, endedAt, isWinner }) => (
        <Chip
          key={gameId}
          aria-label={`${formatRank(rank)}, ${formatScore(total)}, ${formatDay(endedAt)}`}
          isSelected={isWinner}
          onPress={() => openResult(gameId)}
          style={styles.tile}
        >
          <Text
            variant="subheading"
            color={isWinner ? 'accentText' : 'text'}
            maxFontSizeMultiplier={DENSE_TEXT_SCALE}
          >
            {formatRank(rank)}
          </Text>
          <Text variant="captionStrong" maxFontSizeMultiplier={DENSE_TEXT_SCALE}>
            {formatScore(total)}
          </Text>
          <Text variant="small" color="textMuted" allowFontScaling={false}>
            {formatDay(endedAt)}
          </Text>
        </Chip>
      ))}
      {Array.from({ length: FORM_LENGTH - form.length }, (_, index) => (
        <View key={index} style={[styles.tile, styles.emptyTile]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    minHeight: 76,
    flexDirection: 'column',
    gap: 0,
    paddingHorizontal: 0,
    borderRadius: RADIUS.control,
  },
  emptyTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border },
}));
