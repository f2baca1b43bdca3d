import { Avatar } from '@/components/ui/Avatar';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row, type RowProps } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatOutcome } from '@/lib/format/gameText';
import { formatScore } from '@/lib/format/numbers';
import { getSeatTotal, hasPlayedHole } from '@/lib/rules/seats';
import type { Game } from '@/lib/rules/types';
import { useSeatLabels } from '@/lib/store/hooks';

const MAX_NAMES_LENGTH = 18;

interface GameRowProps extends Omit<RowProps, 'title'> {
  game: Game;
  dateText: string;
}

/** As many names as fit one line beside the date, and a count of the others: "Tobias, Wes +3". */
function abbreviateNames(names: readonly string[], shownCount = names.length): string {
  const text = names.slice(0, shownCount).join(', ');
  if (text.length > MAX_NAMES_LENGTH && shownCount > 1)
    return abbreviateNames(names, shownCount - 1);
  return shownCount < names.length ? `${text} +${names.length - shownCount}` : text;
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
