// Players joining and leaving a running game.
import { getCurrentHole, hasEnoughPlayers, isHoleComplete } from './holes';
import { updateOutcome } from './outcome';
import {
  createSeat,
  findSeat,
  getActiveSeats,
  getEntry,
  getSeat,
  isActiveSeat,
  replaceSeat,
} from './seats';
import {
  HOLE_COUNT,
  MAX_PLAYER_COUNT,
  MAX_SEAT_COUNT,
  type Game,
  type Player,
  type Seat,
} from './types';

export type RosterError =
  | 'roster_locked'
  | 'player_limit'
  | 'seat_limit'
  | 'already_seated'
  | 'already_left'
  | 'round_finished';

function isRosterLocked(game: Game): boolean {
  return game.status !== 'in_progress' || !hasEnoughPlayers(game);
}

function isAtPlayerLimit(game: Game): boolean {
  return getActiveSeats(game).length >= MAX_PLAYER_COUNT;
}

/** Why the game accepts no new seat, whoever would take it. */
export function findNewSeatError(game: Game): RosterError | null {
  if (isRosterLocked(game)) return 'roster_locked';
  if (isAtPlayerLimit(game)) return 'player_limit';
  return game.seats.length >= MAX_SEAT_COUNT ? 'seat_limit' : null;
}

export function findJoinError(game: Game, playerId: string): RosterError | null {
  const seat = findSeat(game, playerId);
  if (!seat) return findNewSeatError(game);
  return isActiveSeat(seat) ? 'already_seated' : 'already_left';
}

/** Seats `player` from the current hole, directly to the left of `neighborId`. */
export function addPlayer(
  game: Game,
  player: Pick<Player, 'id' | 'name'>,
  neighborId: string,
): Game {
  const error = findJoinError(game, player.id);
  if (error) throw new Error(`playerId ${player.id} cannot join game ${game.id}: ${error}`);

  const seatIndex = game.seats.indexOf(getSeat(game, neighborId)) + 1;
  const seat = createSeat(player, getCurrentHole(game));
  const seats = [...game.seats.slice(0, seatIndex), seat, ...game.seats.slice(seatIndex)];
  return { ...game, seats };
}

export function findRemovalError(game: Game, seat: Seat): RosterError | null {
  if (isRosterLocked(game)) return 'roster_locked';
  if (!isActiveSeat(seat)) return 'already_left';
  return getEntry(seat, HOLE_COUNT) ? 'round_finished' : null;
}

export function removePlayer(game: Game, playerId: string, now: number): Game {
  const seat = getSeat(game, playerId);
  const error = findRemovalError(game, seat);
  if (error) throw new Error(`playerId ${playerId} cannot leave game ${game.id}: ${error}`);

  const currentHole = getCurrentHole(game);
  const leftAtHole = getEntry(seat, currentHole) ? currentHole + 1 : currentHole;
  return updateOutcome(game, replaceSeat(game, { ...seat, leftAtHole }), now);
}

export function findUndoRemovalError(game: Game, seat: Seat): RosterError | null {
  if (game.status !== 'in_progress') return 'roster_locked';
  if (seat.leftAtHole === null) return 'already_seated';
  if (isHoleComplete(game, seat.leftAtHole)) return 'already_left';
  return isAtPlayerLimit(game) ? 'player_limit' : null;
}

export function undoRemoval(game: Game, playerId: string): Game {
  const seat = getSeat(game, playerId);
  const error = findUndoRemovalError(game, seat);
  if (error) throw new Error(`playerId ${playerId} cannot return to game ${game.id}: ${error}`);
  return replaceSeat(game, { ...seat, leftAtHole: null });
}
