// Finished games with random, plausible hands.
import { getRandomIndex, takeRandomCard } from '@/lib/rules/dealerDraw';
import { createDeck, type CardValue } from '@/lib/rules/deck';
import { COLUMN_INDEXES } from '@/lib/rules/handScore';
import { isAwaitingTieResolution, startPlayoff } from '@/lib/rules/outcome';
import type { Game, Player } from '@/lib/rules/types';
import type { RandomSource } from '@/lib/services/types';

import { createSampleGame, playHole } from './gameBuilder';

const PAIR_PERCENTAGE = 71;
const GAME_INTERVAL_MS = 61 * 60 * 60 * 1000;

function dealHand(deck: CardValue[], random: RandomSource): CardValue[] {
  const takeCard = () => takeRandomCard(deck, random.getUint32);
  const topRow = COLUMN_INDEXES.map(takeCard);
  const bottomRow = topRow.flatMap((value) => {
    const isPair = deck.includes(value) && getRandomIndex(100, random.getUint32) < PAIR_PERCENTAGE;
    return isPair ? deck.splice(deck.indexOf(value), 1) : takeCard();
  });
  return [...topRow, ...bottomRow];
}

export function playRandomHole(game: Game, random: RandomSource): Game {
  const deck = createDeck();
  return playHole(
    game,
    game.seats.map(() => dealHand(deck, random)),
  );
}

export function createRandomGame(
  players: readonly Player[],
  createdAt: number,
  random: RandomSource,
): Game {
  let game = createSampleGame(random.createId(), players, createdAt);
  while (game.status !== 'finished') {
    if (isAwaitingTieResolution(game)) game = startPlayoff(game);
    game = playRandomHole(game, random);
  }
  return game;
}

interface HistoryOptions {
  readonly gameCount: number;
  readonly getPlayers: (gameIndex: number) => readonly Player[];
  readonly newestCreatedAt: number;
  readonly random: RandomSource;
}

/** Newest first. */
export function createRandomHistory({
  gameCount,
  getPlayers,
  newestCreatedAt,
  random,
}: HistoryOptions): Game[] {
  return Array.from({ length: gameCount }, (_, gameIndex) =>
    createRandomGame(getPlayers(gameIndex), newestCreatedAt - gameIndex * GAME_INTERVAL_MS, random),
  );
}
