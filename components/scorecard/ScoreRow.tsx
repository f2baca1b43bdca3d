import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { formatSeatNote } from '@/lib/format/gameText';
import { formatScore } from '@/lib/format/numbers';
import { getDealerId, getFirstPlayerId } from '@/lib/rules/dealer';
import { isSeatOnHole } from '@/lib/rules/holes';
import type { PlayerLabel } from '@/lib/rules/playerLabels';
import { getEntry, getSeatTotal, isActiveSeat } from '@/lib/rules/seats';
import type { EntryAddress, Game, Seat } from '@/lib/rules/types';
import { createThemedStyles } from '@/lib/theme/theme';
import { useLayout } from '@/lib/theme/useLayout';

import { HoleColumns } from './HoleColumns';
import { ScoreCell, type CellValue } from './ScoreCell';

interface ScoreRowProps {
  game: Game;
  seat: Seat;
  player: PlayerLabel;
  columns: readonly { holeNumber: number; winnerId: string | null }[];
  openHole: number | null;
  isHighlighted: boolean;
  onPressCell?: (address: EntryAddress) => void;
}

/** A player's name and total above their row of holes. */
export function ScoreRow({
  game,
  seat,
  player,
  columns,
  openHole,
  isHighlighted,
  onPressCell,
}: ScoreRowProps) {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const seatNote = formatSeatNote(seat);
  const textColor = isActiveSeat(seat) ? 'text' : 'textMuted';

  function getCellValue(holeNumber: number): CellValue {
    if (!isSeatOnHole(game, seat, holeNumber)) return 'unplayed';
    return getEntry(seat, holeNumber)?.total ?? (holeNumber === openHole ? 'open' : 'upcoming');
  }

  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      <View accessible style={styles.summary}>
        <Avatar player={player} size={26} />
        <View style={styles.identity}>
          <Text variant="label" color={textColor} style={styles.name}>
            {player.name}
          </Text>
          {openHole !== null && getDealerId(game, openHole) === player.id && (
            <Badge label="Dealer" isFilled />
          )}
          {openHole !== null && getFirstPlayerId(game, openHole) === player.id && (
            <Badge label="Plays first" />
          )}
          {seatNote !== null && <Badge label={seatNote} />}
        </View>
        <Text variant="number" color={isHighlighted ? 'accentText' : textColor}>
          {formatScore(getSeatTotal(seat))}
        </Text>
      </View>
      <HoleColumns>
        {columns.map(({ holeNumber, winnerId }) => (
          <ScoreCell
            key={holeNumber}
            playerId={player.id}
            playerName={player.name}
            holeNumber={holeNumber}
            value={getCellValue(holeNumber)}
            isHoleWinner={winnerId === player.id}
            fontSize={isNarrow ? 13.5 : 15}
            onPress={onPressCell}
          />
        ))}
      </HoleColumns>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingTop: 6, borderTopWidth: 1, borderTopColor: colors.border },
  highlighted: { backgroundColor: colors.accentTint },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    marginBottom: -2,
  },
  identity: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  name: { maxWidth: '100%' },
}));
