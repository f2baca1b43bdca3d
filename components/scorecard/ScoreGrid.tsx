import { View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Footnote } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatHoleLabel } from '@/lib/format/numbers';
import { getHoleWinnerId, hasPlayoffHole } from '@/lib/rules/holes';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import {
  HOLE_NUMBERS,
  PLAYOFF_HOLE,
  type EntryAddress,
  type Game,
  type Seat,
} from '@/lib/rules/types';
import { RADIUS } from '@/lib/theme/metrics';
import { createThemedStyles } from '@/lib/theme/theme';

import { HoleColumns } from './HoleColumns';
import { ScoreRow } from './ScoreRow';

interface ScoreGridProps {
  game: Game;
  /** The seats of `game` in the order of the rows. */
  seats: readonly Seat[];
  highlightedIds: readonly string[];
  /** The hole whose empty cells accept an entry. */
  openHole: number | null;
  getLabel: LabelLookup;
  onPressCell?: (address: EntryAddress) => void;
}

export function ScoreGrid({
  game,
  seats,
  highlightedIds,
  openHole,
  getLabel,
  onPressCell,
}: ScoreGridProps) {
  const styles = useStyles();
  const holeNumbers = hasPlayoffHole(game) ? [...HOLE_NUMBERS, PLAYOFF_HOLE] : HOLE_NUMBERS;
  const columns = holeNumbers.map((holeNumber) => ({
    holeNumber,
    winnerId: getHoleWinnerId(game, holeNumber),
  }));

  return (
    <View style={styles.grid}>
      <Panel>
        <View aria-hidden style={styles.header}>
          <HoleColumns>
            {holeNumbers.map((holeNumber) => (
              <View
                key={holeNumber}
                style={[styles.holeLabel, holeNumber === openHole && styles.openHoleLabel]}
              >
                <Text
                  variant="captionStrong"
                  color={holeNumber === openHole ? 'onAccent' : 'textMuted'}
                >
                  {formatHoleLabel(holeNumber)}
                </Text>
              </View>
            ))}
          </HoleColumns>
        </View>
        {seats.map((seat) => (
          <ScoreRow
            key={seat.playerId}
            game={game}
            seat={seat}
            player={getLabel(seat.playerId)}
            columns={columns}
            openHole={openHole}
            isHighlighted={highlightedIds.includes(seat.playerId)}
            onPressCell={onPressCell}
          />
        ))}
      </Panel>
      {columns.some((column) => column.winnerId !== null) && (
        <View style={styles.legend}>
          <View style={styles.legendRing} />
          <Text variant="caption" color="textMuted" style={styles.legendText}>
            Lowest score on the hole
          </Text>
        </View>
      )}
      {hasPlayoffHole(game) && <Footnote>P is the playoff hole. It counts in no total.</Footnote>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { gap: 8 },
  header: { paddingVertical: 4, backgroundColor: colors.surfaceRaised },
  holeLabel: { flex: 1, alignItems: 'center', paddingVertical: 3, borderRadius: RADIUS.pill },
  openHoleLabel: { backgroundColor: colors.accent },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginTop: 2,
  },
  legendRing: {
    width: 14,
    height: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  legendText: { flexShrink: 1 },
}));
