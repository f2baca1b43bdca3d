// Who plays each hole, and how far the game has come.
import { filterByMinimum } from './collections';
import { getActiveSeats, getEntry } from './seats';
import {
  HOLE_COUNT,
  HOLE_NUMBERS,
  MIN_PLAYER_COUNT,
  PLAYOFF_HOLE,
  type Game,
  type Seat,
} from './types';

export function isSeatOnHole(game: Game, seat: Seat, holeNumber: number): boolean {
  if (holeNumber === PLAYOFF_HOLE) return game.playoffPlayerIds.includes(seat.playerId);
  return seat.joinedAtHole <= holeNumber && holeNumber < (seat.leftAtHole ?? Infinity);
}

export function getHoleSeats(game: Game, holeNumber: number): Seat[] {
  return game.seats.filter((seat) => isSeatOnHole(game, seat, holeNumber));
}

export function getUnscoredSeats(game: Game, holeNumber: number): Seat[] {
  return getHoleSeats(game, holeNumber).filter((seat) => !getEntry(seat, holeNumber));
}

export function hasHoleEntry(game: Game, holeNumber: number): boolean {
  return game.seats.some((seat) => getEntry(seat, holeNumber));
}

/** A hole needs two scores, so a player who is left alone completes neither a hole nor the game. */
export function isHoleComplete(game: Game, holeNumber: number): boolean {
  const seats = getHoleSeats(game, holeNumber);
  return seats.length >= MIN_PLAYER_COUNT && seats.every((seat) => getEntry(seat, holeNumber));
}

/** The number of completed holes, from 0 to 9. */
export function countCompletedHoles(game: Game): number {
  const incompleteIndex = HOLE_NUMBERS.findIndex((holeNumber) => !isHoleComplete(game, holeNumber));
  return incompleteIndex === -1 ? HOLE_COUNT : incompleteIndex;
}

export function hasPlayoffHole(game: Game): boolean {
  return game.tieResolution === 'playoff' || hasHoleEntry(game, PLAYOFF_HOLE);
}

/** The first incomplete hole, or the last hole played when all are complete. */
export function getCurrentHole(game: Game): number {
  return hasPlayoffHole(game) ? PLAYOFF_HOLE : Math.min(countCompletedHoles(game) + 1, HOLE_COUNT);
}

export function hasEnoughPlayers(game: Game): boolean {
  return getActiveSeats(game).length >= MIN_PLAYER_COUNT;
}

export function isGameRunning(game: Game): boolean {
  return game.status === 'in_progress' || game.status === 'tiebreak';
}

/** The hole that accepts new entries, or null when only corrections are possible. */
export function getOpenHole(game: Game): number | null {
  if (!isGameRunning(game) || !hasEnoughPlayers(game)) return null;
  const currentHole = getCurrentHole(game);
  return isHoleComplete(game, currentHole) ? null : currentHole;
}

export function getLowestSeatsOnHole(game: Game, holeNumber: number): Seat[] {
  return filterByMinimum(game.seats, (seat) => getEntry(seat, holeNumber)?.total ?? Infinity);
}

/** The player with the sole lowest score on a completed hole. */
export function getHoleWinnerId(game: Game, holeNumber: number): string | null {
  if (!isHoleComplete(game, holeNumber)) return null;
  const [lowestSeat, tiedSeat] = getLowestSeatsOnHole(game, holeNumber);
  return lowestSeat && !tiedSeat ? lowestSeat.playerId : null;
}
