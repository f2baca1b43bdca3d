// Builds sample games by applying the real rules. A sample player's id is derived from the name.
import type { CardValue } from '@/lib/rules/deck';
import { saveEntry } from '@/lib/rules/entries';
import { createGame } from '@/lib/rules/game';
import { getCurrentHole, getUnscoredSeats } from '@/lib/rules/holes';
import { COLOR_INDEXES } from '@/lib/rules/players';
import { checkpointClock } from '@/lib/rules/playTime';
import type { Game, HandInput, Player } from '@/lib/rules/types';

const HOLE_DURATION_MS = 347_000;

/** A typed total, or eight cards in reading order. */
export type SampleHand = number | readonly CardValue[];

export function createSamplePlayers(names: readonly string[]): Player[] {
  return names.map((name, index) => ({
    id: /^[\w ]+$/.test(name) ? name.toLowerCase().replaceAll(' ', '-') : `player-${index}`,
    name,
    createdAt: Date.UTC(2026, 0, 1),
    archived: false,
    colorIndex: index % COLOR_INDEXES.length,
  }));
}

/** A new game in which the first seat deals. */
export function createSampleGame(id: string, players: readonly Player[], createdAt: number): Game {
  return createGame({ id, players, firstDealerSeat: 0 }, createdAt);
}

/** Saves `hands` on the current hole, for the seats without a score, in seating order. */
export function playHole(game: Game, hands: readonly SampleHand[]): Game {
  const holeNumber = getCurrentHole(game);
  const now = game.createdAt + holeNumber * HOLE_DURATION_MS;
  return getUnscoredSeats(game, holeNumber).reduce((currentGame, { playerId }, index) => {
    const hand = hands[index];
    if (hand === undefined) return currentGame;
    const input: HandInput =
      typeof hand === 'number' ? { mode: 'total', total: hand } : { mode: 'cards', cards: hand };
    return saveEntry(checkpointClock(currentGame, now), { playerId, holeNumber }, input, now);
  }, game);
}

export function playHoles(game: Game, holes: readonly (readonly SampleHand[])[]): Game {
  return holes.reduce(playHole, game);
}
