// The invariants of a game, checked on everything that is read from storage, a link or a backup.
import { hasSameMembers } from './collections';
import { scoreHand } from './handScore';
import { countCompletedHoles, isSeatOnHole } from './holes';
import { computeOutcome, getLowestTotalSeats } from './outcome';
import { getActiveSeats, getPlayerIds } from './seats';
import { HOLE_COUNT, MAX_PLAYER_COUNT, MIN_PLAYER_COUNT, type Game, type Seat } from './types';

function hasValidReferences(game: Game): boolean {
  const playerIds = new Set(getPlayerIds(game.seats));
  return (
    playerIds.size === game.seats.length &&
    game.dealerIdByHole[1] !== undefined &&
    Object.values(game.dealerIdByHole).every((dealerId) => playerIds.has(dealerId))
  );
}

function isValidSeat(game: Game, seat: Seat, lastOpenedHole: number): boolean {
  if (seat.joinedAtHole > Math.min(lastOpenedHole, seat.leftAtHole ?? Infinity)) return false;
  return seat.entries.every((entry, index) => {
    if (entry === null) return true;
    const holeNumber = index + 1;
    if (holeNumber > lastOpenedHole || !isSeatOnHole(game, seat, holeNumber)) return false;
    return entry.mode === 'total' || scoreHand(entry.cards).total === entry.total;
  });
}

function hasValidPlayoff(game: Game): boolean {
  const { playoffPlayerIds } = game;
  if (playoffPlayerIds.length === 0) return game.tieResolution !== 'playoff';
  const tiedIds = getPlayerIds(getLowestTotalSeats(game));
  const tiedCount = tiedIds.filter((playerId) => playoffPlayerIds.includes(playerId)).length;
  return tiedCount === playoffPlayerIds.length && tiedCount >= MIN_PLAYER_COUNT;
}

function isValidIncompleteRound(game: Game): boolean {
  return (
    game.status === (game.endedAt === null ? 'in_progress' : 'abandoned') &&
    game.tieResolution === 'none' &&
    game.playoffPlayerIds.length === 0 &&
    game.winnerIds.length === 0
  );
}

function isValidCompleteRound(game: Game): boolean {
  if (game.status === 'abandoned' || !hasValidPlayoff(game)) return false;
  const expectedGame = computeOutcome(game, game.createdAt);
  return (
    game.status === expectedGame.status &&
    game.endedAt === expectedGame.endedAt &&
    game.tieResolution === expectedGame.tieResolution &&
    hasSameMembers(expectedGame.winnerIds, game.winnerIds)
  );
}

export function isConsistentGame(game: Game): boolean {
  const completedHoleCount = countCompletedHoles(game);
  return (
    hasValidReferences(game) &&
    getActiveSeats(game).length <= MAX_PLAYER_COUNT &&
    (game.endedAt === null) !== (game.lastResumedAt === null) &&
    game.seats.every((seat) => isValidSeat(game, seat, completedHoleCount + 1)) &&
    (completedHoleCount < HOLE_COUNT ? isValidIncompleteRound(game) : isValidCompleteRound(game))
  );
}
