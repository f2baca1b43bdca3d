// The game clock. It runs from `lastResumedAt`, and a clock set backwards adds nothing.
import type { Game } from './types';

export function getElapsedSeconds(game: Game, now: number): number {
  if (game.lastResumedAt === null) return game.elapsedSeconds;
  return game.elapsedSeconds + Math.max(0, Math.floor((now - game.lastResumedAt) / 1000));
}

/** Moves the whole seconds since `lastResumedAt` into `elapsedSeconds` and keeps the remainder. */
export function checkpointClock(game: Game, now: number): Game {
  if (game.lastResumedAt === null) return game;
  const elapsedSeconds = getElapsedSeconds(game, now);
  const countedUntil = game.lastResumedAt + (elapsedSeconds - game.elapsedSeconds) * 1000;
  return { ...game, elapsedSeconds, lastResumedAt: Math.min(countedUntil, now) };
}

/**
 * Restarts the clock when the app returns to the foreground. The time in the background counts up
 * to `activityExpiresAt`, and not at all when that is null because no live activity was running.
 */
export function resumeClock(game: Game, now: number, activityExpiresAt: number | null): Game {
  if (game.lastResumedAt === null) return game;
  const countedUntil = Math.min(now, activityExpiresAt ?? game.lastResumedAt);
  return { ...game, elapsedSeconds: getElapsedSeconds(game, countedUntil), lastResumedAt: now };
}

/** Stops the clock and sets `endedAt`, unless the game has ended before. */
export function stopClock(game: Game, now: number): Game {
  return {
    ...game,
    elapsedSeconds: getElapsedSeconds(game, now),
    lastResumedAt: null,
    endedAt: game.endedAt ?? now,
  };
}
