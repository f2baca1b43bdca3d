// The rotation of the deal.
import { getHoleSeats, getOpenHole, hasHoleEntry, isSeatOnHole } from './holes';
import { findNextSeat, getSeat } from './seats';
import { PLAYOFF_HOLE, type Game } from './types';

function getNextPlayerId(game: Game, playerId: string, holeNumber: number): string {
  return findNextSeat(game, playerId, getHoleSeats(game, holeNumber))?.playerId ?? playerId;
}

export function getDealerId(game: Game, holeNumber: number): string {
  if (holeNumber < 1 || holeNumber > PLAYOFF_HOLE) {
    throw new Error(`holeNumber must be between 1 and ${PLAYOFF_HOLE}, received ${holeNumber}`);
  }
  const recordedId = game.dealerIdByHole[holeNumber];
  if (recordedId === undefined) {
    return getNextPlayerId(game, getDealerId(game, holeNumber - 1), holeNumber);
  }
  const hasLeftBeforeDealing =
    !hasHoleEntry(game, holeNumber) && !isSeatOnHole(game, getSeat(game, recordedId), holeNumber);
  return hasLeftBeforeDealing ? getNextPlayerId(game, recordedId, holeNumber) : recordedId;
}

export function getFirstPlayerId(game: Game, holeNumber: number): string {
  return getNextPlayerId(game, getDealerId(game, holeNumber), holeNumber);
}

export function recordDealer(game: Game, holeNumber: number, playerId: string): Game {
  return { ...game, dealerIdByHole: { ...game.dealerIdByHole, [holeNumber]: playerId } };
}

/** Names the dealer of the open hole. Later holes rotate from there. */
export function changeDealer(game: Game, playerId: string): Game {
  const openHole = getOpenHole(game);
  if (openHole === null || !isSeatOnHole(game, getSeat(game, playerId), openHole)) {
    throw new Error(`playerId ${playerId} is not on an open hole of game ${game.id}`);
  }
  return recordDealer(game, openHole, playerId);
}
