// Ranks and margins. They cover completed holes only, so the order of entry never decides a lead.
import { countOccurrences, rankItems } from './collections';
import { countCompletedHoles, getHoleWinnerId } from './holes';
import { getContenderSeats } from './outcome';
import { getPlayerIds, getSeatTotal, isActiveSeat } from './seats';
import { HOLE_NUMBERS, type Game, type Seat } from './types';

export interface Standing {
  readonly seat: Seat;
  readonly total: number;
  /** Null for a player who left, or who has not completed a hole. */
  readonly rank: number | null;
  readonly isWinner: boolean;
}

export interface Lead {
  readonly playerIds: readonly string[];
  readonly total: number;
  /** The strokes between the leaders and the next ranked player, or null without one. */
  readonly margin: number | null;
}

/** Ranked players first. Among equal totals, those who won or are still in a tiebreak rank ahead. */
export function computeStandings(game: Game): Standing[] {
  const completedHoleCount = countCompletedHoles(game);
  const isRanked = (seat: Seat) => isActiveSeat(seat) && seat.joinedAtHole <= completedHoleCount;
  const aheadIds =
    game.status === 'tiebreak' ? getPlayerIds(getContenderSeats(game)) : game.winnerIds;
  const getTieOrder = (seat: Seat) => (aheadIds.includes(seat.playerId) ? 0 : 1);
  const rows = game.seats.map((seat) => ({
    seat,
    total: getSeatTotal(seat, completedHoleCount),
    isWinner: game.winnerIds.includes(seat.playerId),
  }));

  const rankedRows = rankItems(
    rows.filter((row) => isRanked(row.seat)),
    (first, second) =>
      first.total - second.total || getTieOrder(first.seat) - getTieOrder(second.seat),
  );
  const unrankedRows = rows
    .filter((row) => !isRanked(row.seat))
    .sort((first, second) => Number(isActiveSeat(second.seat)) - Number(isActiveSeat(first.seat)))
    .map((row) => ({ ...row, rank: null }));
  return [...rankedRows, ...unrankedRows];
}

/** The players ranked first, or null while nobody has a rank. */
export function getLead(game: Game): Lead | null {
  const standings = computeStandings(game).filter((standing) => standing.rank !== null);
  const leaders = standings.filter((standing) => standing.rank === 1);
  const total = leaders[0]?.total;
  if (total === undefined) return null;

  const runnerUp = standings[leaders.length];
  return {
    playerIds: leaders.map((leader) => leader.seat.playerId),
    total,
    margin: runnerUp ? runnerUp.total - total : null,
  };
}

/** The number of holes won by player id. A player who won none is absent. */
export function countHolesWon(game: Game): ReadonlyMap<string, number> {
  const winnerIds = HOLE_NUMBERS.map((holeNumber) => getHoleWinnerId(game, holeNumber));
  return countOccurrences(winnerIds.filter((winnerId) => winnerId !== null));
}
