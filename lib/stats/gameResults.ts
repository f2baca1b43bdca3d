// What one finished game contributes to the statistics of each of its players.
import { getGameTimestamp } from '@/lib/rules/game';
import { findBestHand } from '@/lib/rules/highlights';
import { hasPlayedHole, isFullRound } from '@/lib/rules/seats';
import { computeStandings, countHolesWon, type Standing } from '@/lib/rules/standings';
import type { Game } from '@/lib/rules/types';

export interface GameResult extends Standing {
  readonly gameId: string;
  readonly endedAt: number;
  readonly holesWonCount: number;
  readonly bestHoleTotal: number | null;
  /** Null unless the player played all nine holes. */
  readonly fullRoundTotal: number | null;
  /** The other full rounds, or none unless the player played all nine holes. */
  readonly opponents: readonly Standing[];
  /** The margin over the best opponent in an outright win. */
  readonly winMargin: number | null;
}

export function computeGameResults(game: Game): GameResult[] {
  const standings = computeStandings(game).filter(({ seat }) => hasPlayedHole(seat));
  const fullRounds = standings.filter(({ seat }) => isFullRound(seat));
  const holesWonCounts = countHolesWon(game);

  return standings.map((standing) => {
    const { seat, total, isWinner } = standing;
    const opponents = isFullRound(seat) ? fullRounds.filter((other) => other !== standing) : [];
    const [bestOpponent] = opponents;
    const isOutrightWin = isWinner && game.tieResolution === 'none';
    return {
      ...standing,
      gameId: game.id,
      endedAt: getGameTimestamp(game),
      holesWonCount: holesWonCounts.get(seat.playerId) ?? 0,
      bestHoleTotal: findBestHand([seat])?.entry.total ?? null,
      fullRoundTotal: isFullRound(seat) ? total : null,
      opponents,
      winMargin: isOutrightWin && bestOpponent ? bestOpponent.total - total : null,
    };
  });
}
