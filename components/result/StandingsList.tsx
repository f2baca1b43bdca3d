import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Panel';
import { RankedAvatar } from '@/components/ui/RankedAvatar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatSeatNote } from '@/lib/format/gameText';
import { formatCount, formatScore } from '@/lib/format/numbers';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import { computeStandings, countHolesWon } from '@/lib/rules/standings';
import type { Game, Seat } from '@/lib/rules/types';
import { useLayout } from '@/lib/theme/useLayout';

interface StandingsListProps {
  game: Game;
  getLabel: LabelLookup;
  /** Seats that the screen shows elsewhere. */
  omittedSeats?: readonly Seat[];
}

export function StandingsList({ game, getLabel, omittedSeats = [] }: StandingsListProps) {
  const { isNarrow } = useLayout();
  const standings = computeStandings(game);
  const holesWonCounts = countHolesWon(game);
  const leadingTotal = standings[0]?.total ?? 0;
  const visibleStandings = standings.filter(({ seat }) => !omittedSeats.includes(seat));
  if (visibleStandings.length === 0) return null;

  return (
    <RowGroup>
      {visibleStandings.map(({ seat, rank, total, isWinner }) => {
        const player = getLabel(seat.playerId);
        const deficit = rank === null ? 0 : total - leadingTotal;
        return (
          <Row
            key={player.id}
            title={player.name}
            subtitle={
              formatSeatNote(seat) ??
              `${formatCount(holesWonCounts.get(player.id) ?? 0, 'hole')} won`
            }
            isHighlighted={isWinner}
            leading={
              <RankedAvatar player={player} rank={rank} rows={standings} isHighlighted={isWinner} />
            }
            trailing={
              <View style={isNarrow ? styles.stackedScore : styles.score}>
                <Text variant="number" color={isWinner ? 'accentText' : 'text'}>
                  {formatScore(total)}
                </Text>
                {isWinner && <Icon name="trophy" size={17} />}
                {deficit > 0 && <Text variant="caption" color="textMuted">{`+${deficit}`}</Text>}
              </View>
            }
          />
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row-reverse', alignItems: 'center', gap: 12 },
  stackedScore: { alignItems: 'flex-end' },
});
