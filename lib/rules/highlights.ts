// The notable events of a completed round.
import { filterByMinimum } from './collections';
import { countCompletedHoles } from './holes';
import { getEntry, getSeatTotal, isFullRound } from './seats';
import {
  HOLE_COUNT,
  HOLE_NUMBERS,
  MIN_PLAYER_COUNT,
  type EntryAddress,
  type Game,
  type HoleEntry,
  type Seat,
} from './types';

const MIN_COMEBACK_DEFICIT = 10;
const MIN_LEAD_CHANGE_COUNT = 2;

export interface BestHand extends EntryAddress {
  readonly entry: HoleEntry;
}

export interface DeficitSeries {
  readonly playerId: string;
  /** The strokes behind the leader after each of the nine holes. */
  readonly deficits: readonly number[];
}

export interface Comeback extends EntryAddress {
  readonly deficit: number;
}

export interface LeadChanges {
  readonly count: number;
  readonly lastChange: EntryAddress;
}

/** The lowest score of `seats` on holes 1 to 9, the earliest if equal. */
export function findBestHand(seats: readonly Seat[]): BestHand | null {
  let bestHand: BestHand | null = null;
  for (const holeNumber of HOLE_NUMBERS) {
    for (const seat of seats) {
      const entry = getEntry(seat, holeNumber);
      if (entry && (bestHand === null || entry.total < bestHand.entry.total)) {
        bestHand = { playerId: seat.playerId, holeNumber, entry };
      }
    }
  }
  return bestHand;
}

/** One series for each player who played all nine holes, or none when fewer than two did. */
export function computeDeficitSeries(game: Game): DeficitSeries[] {
  const seats = game.seats.filter(isFullRound);
  if (countCompletedHoles(game) < HOLE_COUNT || seats.length < MIN_PLAYER_COUNT) return [];

  const lowestTotals = HOLE_NUMBERS.map((holeNumber) =>
    Math.min(...seats.map((seat) => getSeatTotal(seat, holeNumber))),
  );
  return seats.map((seat) => ({
    playerId: seat.playerId,
    deficits: lowestTotals.map((lowestTotal, index) => getSeatTotal(seat, index + 1) - lowestTotal),
  }));
}

/** The largest deficit of a winner before hole 9, the latest if equal. */
export function findComeback(game: Game): Comeback | null {
  const candidates = computeDeficitSeries(game)
    .filter(({ playerId }) => game.winnerIds.includes(playerId))
    .flatMap(({ playerId, deficits }) =>
      deficits.map((deficit, index) => ({ playerId, holeNumber: index + 1, deficit })),
    )
    .filter(({ deficit }) => deficit >= MIN_COMEBACK_DEFICIT);
  return filterByMinimum(candidates, ({ deficit }) => -deficit).at(-1) ?? null;
}

/** A lead change is a new sole leader. The first leader is no change, and neither is a tie. */
export function findLeadChanges(game: Game): LeadChanges | null {
  const series = computeDeficitSeries(game);
  const leadStarts: EntryAddress[] = [];
  for (const holeNumber of HOLE_NUMBERS) {
    const [leader, tiedLeader] = series.filter(({ deficits }) => deficits[holeNumber - 1] === 0);
    if (leader && !tiedLeader && leader.playerId !== leadStarts.at(-1)?.playerId) {
      leadStarts.push({ playerId: leader.playerId, holeNumber });
    }
  }
  const count = leadStarts.length - 1;
  const lastChange = leadStarts.at(-1);
  return lastChange && count >= MIN_LEAD_CHANGE_COUNT ? { count, lastChange } : null;
}
