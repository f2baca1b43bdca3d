// Who wins: the lowest total after nine holes, then a playoff or a shared win.
import { filterByMinimum, hasSameMembers } from './collections';
import { getDealerId, recordDealer } from './dealer';
import {
  countCompletedHoles,
  getCurrentHole,
  getHoleSeats,
  getLowestSeatsOnHole,
  getOpenHole,
  hasPlayoffHole,
  isHoleComplete,
} from './holes';
import { stopClock } from './playTime';
import { findNextSeat, getActiveSeats, getPlayerIds, getSeatTotal, setEntry } from './seats';
import { HOLE_COUNT, PLAYOFF_HOLE, type Game, type Seat } from './types';

export function getLowestTotalSeats(game: Game): Seat[] {
  return filterByMinimum(getActiveSeats(game), (seat) => getSeatTotal(seat));
}

/** The seats that can still win after nine holes. A playoff narrows them down. */
export function getContenderSeats(game: Game): Seat[] {
  if (game.playoffPlayerIds.length === 0) return getLowestTotalSeats(game);
  return isHoleComplete(game, PLAYOFF_HOLE)
    ? getLowestSeatsOnHole(game, PLAYOFF_HOLE)
    : getHoleSeats(game, PLAYOFF_HOLE);
}

/** Whether the game waits for the choice between a playoff hole and a shared win. */
export function isAwaitingTieResolution(game: Game): boolean {
  return game.status === 'tiebreak' && getOpenHole(game) === null;
}

function clearPlayoffEntries(game: Game): Game {
  return { ...game, seats: game.seats.map((seat) => setEntry(seat, PLAYOFF_HOLE, null)) };
}

function discardTieResolution(game: Game): Game {
  const { [PLAYOFF_HOLE]: _playoffDealerId, ...dealerIdByHole } = game.dealerIdByHole;
  return {
    ...clearPlayoffEntries(game),
    dealerIdByHole,
    tieResolution: 'none',
    playoffPlayerIds: [],
    playoffHoleCount: 0,
  };
}

/** Derives `status` and `winnerIds` from the entries and the chosen tie resolution. */
export function computeOutcome(game: Game, now: number): Game {
  if (game.status === 'abandoned' || countCompletedHoles(game) < HOLE_COUNT) return game;

  const winnerIds = getPlayerIds(getContenderSeats(game));
  const finishedGame: Game = { ...stopClock(game, now), status: 'finished', winnerIds };
  if (winnerIds.length === 1) {
    return { ...finishedGame, tieResolution: hasPlayoffHole(game) ? 'playoff' : 'none' };
  }
  if (game.tieResolution === 'shared') return finishedGame;
  return { ...game, status: 'tiebreak', winnerIds: [] };
}

/** Recomputes the outcome after a change. A tie resolution lasts while the same players are tied. */
export function updateOutcome(previousGame: Game, changedGame: Game, now: number): Game {
  const isSameTie = hasSameMembers(
    getPlayerIds(getLowestTotalSeats(previousGame)),
    getPlayerIds(getLowestTotalSeats(changedGame)),
  );
  return computeOutcome(isSameTie ? changedGame : discardTieResolution(changedGame), now);
}

/** The contender who deals if another playoff hole is started. */
export function getNextPlayoffDealerId(game: Game): string {
  const dealerId = getDealerId(game, getCurrentHole(game));
  return findNextSeat(game, dealerId, getContenderSeats(game))?.playerId ?? dealerId;
}

/** Starts a playoff hole among the contenders. It replaces the previous playoff hole. */
export function startPlayoff(game: Game): Game {
  if (!isAwaitingTieResolution(game)) {
    throw new Error(`game ${game.id} is not awaiting a tie resolution`);
  }
  return {
    ...recordDealer(clearPlayoffEntries(game), PLAYOFF_HOLE, getNextPlayoffDealerId(game)),
    tieResolution: 'playoff',
    playoffPlayerIds: getPlayerIds(getContenderSeats(game)),
    playoffHoleCount: game.playoffHoleCount + 1,
  };
}

/** Makes every contender a winner. The scores of an incomplete playoff hole are dropped. */
export function shareWin(game: Game, now: number): Game {
  if (game.status !== 'tiebreak') {
    throw new Error(`status must be "tiebreak" to share the win, received "${game.status}"`);
  }
  const tiedGame = isHoleComplete(game, PLAYOFF_HOLE) ? game : clearPlayoffEntries(game);
  return computeOutcome({ ...tiedGame, tieResolution: 'shared' }, now);
}

export interface OutcomeChange {
  readonly changesWinner: boolean;
  readonly opensTie: boolean;
  readonly discardsPlayoff: boolean;
}

/** The effects of a correction that need confirmation, or null when it has none. */
export function findOutcomeChange(game: Game, correctedGame: Game): OutcomeChange | null {
  const wasFinished = game.status === 'finished';
  const opensTie = wasFinished && correctedGame.status === 'tiebreak';
  const changesWinner =
    wasFinished && !opensTie && !hasSameMembers(game.winnerIds, correctedGame.winnerIds);
  const discardsPlayoff = hasPlayoffHole(game) && !hasPlayoffHole(correctedGame);
  if (!opensTie && !changesWinner && !discardsPlayoff) return null;
  return { changesWinner, opensTie, discardsPlayoff };
}
