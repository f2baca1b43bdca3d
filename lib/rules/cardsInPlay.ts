// The deck limit: the hands of one hole come from a single deck.
import { CARD_VALUES, countCopies, getDeckCount, type CardValue } from './deck';
import type { HandSlots } from './handScore';
import { getEntry } from './seats';
import type { EntryAddress, Game } from './types';

export interface HandInPlay {
  readonly playerId: string;
  readonly cards: HandSlots;
}

/** The saved card entries of the hole, with `draftCards` replacing the entry at `address`. */
export function getHandsInPlay(
  game: Game,
  address: EntryAddress,
  draftCards: HandSlots,
): HandInPlay[] {
  return game.seats.map((seat) => {
    const { playerId } = seat;
    if (playerId === address.playerId) return { playerId, cards: draftCards };
    const entry = getEntry(seat, address.holeNumber);
    return { playerId, cards: entry?.mode === 'cards' ? entry.cards : [] };
  });
}

/** Negative when `hands` hold more copies of `value` than the deck contains. */
export function countRemainingCards(hands: readonly HandInPlay[], value: CardValue): number {
  return hands.reduce((count, hand) => count - countCopies(hand.cards, value), getDeckCount(value));
}

export function findValueOverDeckCount(hands: readonly HandInPlay[]): CardValue | undefined {
  return CARD_VALUES.find((value) => countRemainingCards(hands, value) < 0);
}
