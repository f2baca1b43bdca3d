// Starting a game and ending it early.
import { hasHoleEntry } from './holes';
import { stopClock } from './playTime';
import { createSeat } from './seats';
import { MAX_PLAYER_COUNT, MIN_PLAYER_COUNT, type Game, type Player } from './types';

interface GameSetup {
  readonly id: string;
  /** In seating order. */
  readonly players: readonly Pick<Player, 'id' | 'name'>[];
  readonly firstDealerSeat: number;
}

export function isValidPlayerCount(playerCount: number): boolean {
  return playerCount >= MIN_PLAYER_COUNT && playerCount <= MAX_PLAYER_COUNT;
}

export function createGame({ id, players, firstDealerSeat }: GameSetup, now: number): Game {
  if (!isValidPlayerCount(players.length)) {
    throw new Error(
      `players.length must be between ${MIN_PLAYER_COUNT} and ${MAX_PLAYER_COUNT}, received ${players.length}`,
    );
  }
  const dealer = players[firstDealerSeat];
  if (!dealer) throw new Error(`firstDealerSeat must index players, received ${firstDealerSeat}`);

  return {
    id,
    createdAt: now,
    endedAt: null,
    status: 'in_progress',
    seats: players.map((player) => createSeat(player, 1)),
    dealerIdByHole: { 1: dealer.id },
    tieResolution: 'none',
    playoffPlayerIds: [],
    playoffHoleCount: 0,
    winnerIds: [],
    elapsedSeconds: 0,
    lastResumedAt: now,
    importedFrom: null,
  };
}

export function hasAnyEntry(game: Game): boolean {
  return hasHoleEntry(game, 1);
}

export function abandonGame(game: Game, now: number): Game {
  if (game.status !== 'in_progress') {
    throw new Error(`status must be "in_progress" to end early, received "${game.status}"`);
  }
  return { ...stopClock(game, now), status: 'abandoned' };
}

/** The time under which a game is listed: its end, or its start while it runs. */
export function getGameTimestamp(game: Game): number {
  return game.endedAt ?? game.createdAt;
}

export function sortNewestFirst(games: readonly Game[]): Game[] {
  return [...games].sort((first, second) => getGameTimestamp(second) - getGameTimestamp(first));
}
