import { memo } from 'react';
import { PixelRatio, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatHoleName, formatScore, NO_VALUE } from '@/lib/format/numbers';
import type { EntryAddress } from '@/lib/rules/types';
import { MIN_TARGET_SIZE, RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

const MAX_MARKER_SIZE = 34;

/** A score, or why there is none: it can be entered now, it comes later, or the hole is not played. */
export type CellValue = number | 'open' | 'upcoming' | 'unplayed';

interface ScoreCellProps extends EntryAddress {
  playerName: string;
  value: CellValue;
  isHoleWinner: boolean;
  fontSize: number;
  onPress?: (address: EntryAddress) => void;
}

function describeValue(value: CellValue): string {
  if (typeof value === 'number') return formatScore(value);
  return value === 'unplayed' ? 'did not play' : 'not entered';
}

export const ScoreCell = memo(function ScoreCell({
  playerId,
  playerName,
  holeNumber,
  value,
  isHoleWinner,
  fontSize,
  onPress,
}: ScoreCellProps) {
  const styles = useStyles();
  const maxSize = MAX_MARKER_SIZE * PixelRatio.getFontScale();
  const markerStyle = [styles.marker, { maxWidth: maxSize, maxHeight: maxSize }];
  const hasScore = typeof value === 'number';
  return (
    <Touchable
      aria-label={`${playerName}, ${formatHoleName(holeNumber)}, ${describeValue(value)}`}
      accessibilityHint={isHoleWinner ? 'Lowest score on the hole' : undefined}
      disabled={!onPress || !(hasScore || value === 'open')}
      onPress={() => onPress?.({ playerId, holeNumber })}
      style={styles.cell}
    >
      {hasScore && (
        <View style={[markerStyle, isHoleWinner && styles.winnerRing]}>
          <Text
            variant="label"
            color={value < 0 ? 'success' : 'text'}
            isTabular
            style={value <= -10 ? { fontSize: fontSize - 2, letterSpacing: -0.6 } : { fontSize }}
          >
            {formatScore(value)}
          </Text>
        </View>
      )}
      {value === 'open' && (
        <View style={[markerStyle, styles.openBox]}>
          <Icon name="add" size={17} />
        </View>
      )}
      {value === 'upcoming' && <View style={styles.dot} />}
      {value === 'unplayed' && (
        <Text variant="caption" color="textMuted">
          {NO_VALUE}
        </Text>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 4,
  },
  marker: {
    width: '90%',
    minWidth: 28,
    minHeight: 28,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  winnerRing: { borderRadius: RADIUS.pill, borderWidth: 1, borderColor: colors.accent },
  openBox: {
    borderRadius: 9,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentText,
  },
  dot: { width: 4, height: 4, borderRadius: 2, backgroundColor: colors.border },
}));
