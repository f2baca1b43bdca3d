// Queries and updates on the seats of a game.
import {
  HOLE_COUNT,
  PLAYOFF_HOLE,
  type Game,
  type HoleEntry,
  type Player,
  type Seat,
} from './types';

export function createSeat(player: Pick<Player, 'id' | 'name'>, joinedAtHole: number): Seat {
  return {
    playerId: player.id,
    playerName: player.name,
    joinedAtHole,
    leftAtHole: null,
    entries: Array<null>(PLAYOFF_HOLE).fill(null),
  };
}

export function findSeat(game: Game, playerId: string): Seat | undefined {
  return game.seats.find((seat) => seat.playerId === playerId);
}

export function getSeat(game: Game, playerId: string): Seat {
  const seat = findSeat(game, playerId);
  if (!seat) throw new Error(`playerId ${playerId} has no seat in game ${game.id}`);
  return seat;
}

export function getPlayerIds(seats: readonly Seat[]): string[] {
  return seats.map((seat) => seat.playerId);
}

export function isActiveSeat(seat: Seat): boolean {
  return seat.leftAtHole === null;
}

export function getActiveSeats(game: Game): Seat[] {
  return game.seats.filter(isActiveSeat);
}

/** False for a player who was removed before their first score. */
export function hasPlayedHole(seat: Seat): boolean {
  return seat.leftAtHole !== seat.joinedAtHole;
}

/** Whether the seat has been in the game since hole 1 and has not left. */
export function isFullRound(seat: Seat): boolean {
  return seat.joinedAtHole === 1 && isActiveSeat(seat);
}

/** The first of `candidates` to the left of `playerId`, who is considered last. */
export function findNextSeat(
  game: Game,
  playerId: string,
  candidates: readonly Seat[],
): Seat | undefined {
  const startIndex = game.seats.indexOf(getSeat(game, playerId)) + 1;
  const rotatedSeats = [...game.seats.slice(startIndex), ...game.seats.slice(0, startIndex)];
  return rotatedSeats.find((seat) => candidates.includes(seat));
}

export function getEntry(seat: Seat, holeNumber: number): HoleEntry | null {
  return seat.entries[holeNumber - 1] ?? null;
}

/** The sum of the entries on holes 1 to `lastHoleNumber`. A hole without an entry counts 0. */
export function getSeatTotal(seat: Seat, lastHoleNumber = HOLE_COUNT): number {
  return seat.entries.slice(0, lastHoleNumber).reduce((sum, entry) => sum + (entry?.total ?? 0), 0);
}

export function setEntry(seat: Seat, holeNumber: number, entry: HoleEntry | null): Seat {
  const entries = seat.entries.map((other, index) => (index === holeNumber - 1 ? entry : other));
  return { ...seat, entries };
}

export function replaceSeat(game: Game, seat: Seat): Game {
  const seats = game.seats.map((other) => (other.playerId === seat.playerId ? seat : other));
  return { ...game, seats };
}
