import { Avatar } from '@/components/ui/Avatar';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row, type RowProps } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatOutcome } from '@/lib/format/gameText';
import { formatScore } from '@/lib/format/numbers';
import { getSeatTotal, hasPlayedHole } from '@/lib/rules/seats';
import type { Game } from '@/lib/rules/types';
import { useSeatLabels } from '@/lib/store/hooks';

interface GameRowProps extends Omit<RowProps, 'title'> {
  game: Game;
  dateText: string;
}

/** Up to three names, or two names and a count: "Tobias, Wes +3". */
function abbreviateNames(names: readonly string[]): string {
  return names.length > 3
    ? `${names.slice(0, 2).join(', ')} +${names.length - 2}`
    : names.join(', ');
}

/** An ended game: its outcome, date, players and winning total. */
export function GameRow({ game, dateText, ...rowProps }: GameRowProps) {
  const getLabel = useSeatLabels(game);
  const winnerSeats = game.seats.filter((seat) => game.winnerIds.includes(seat.playerId));
  const [winnerSeat] = winnerSeats;
  const soleWinnerSeat = winnerSeats.length === 1 ? winnerSeat : undefined;
  const otherNames = game.seats
    .filter((seat) => seat !== soleWinnerSeat && hasPlayedHole(seat))
    .map((seat) => getLabel(seat.playerId).name);

  return (
    <Row
      hasChevron
      title={formatOutcome(game, getLabel)}
      leading={
        soleWinnerSeat ? (
          <Avatar player={getLabel(soleWinnerSeat.playerId)} />
        ) : (
          <IconCircle icon={game.status === 'abandoned' ? 'flag-outline' : 'people'} />
        )
      }
      trailing={winnerSeat && <Text variant="number">{formatScore(getSeatTotal(winnerSeat))}</Text>}
      {...rowProps}
    >
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={2}
      >{`${dateText} · ${abbreviateNames(otherNames)}`}</Text>
    </Row>
  );
}
