import * as fc from 'fast-check';

import { countRemainingCards, getHandsInPlay } from '@/lib/rules/cardsInPlay';
import { createDeck } from '@/lib/rules/deck';
import { findHandError } from '@/lib/rules/entries';
import { scoreHand } from '@/lib/rules/handScore';
import { createHand, createTestGame, saveHand } from '@/tests/support/games';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 1000 };

/** Hands from the whole deck, and from a few values so that pairs and bonuses are frequent. */
const handArbitrary = fc.oneof(
  ...[
    createDeck(),
    ...[
      [-5, 8],
      [-5, 0, 7],
      [11, 12],
    ].map(createPartialDeck),
  ].map((deck) => fc.shuffledSubarray(deck, { minLength: 8, maxLength: 8 })),
);
const playerIdArbitrary = fc.constantFrom('ann', 'ben', 'cy', 'dee', 'eve', 'flo');

function createPartialDeck(values) {
  return createDeck().filter((value) => values.includes(value));
}

function isWithinDeck(game) {
  const cards = game.seats.flatMap((seat) => seat.entries[0]?.cards ?? []);
  return cards.every(
    (value) => cards.filter((card) => card === value).length <= (value === -5 ? 4 : 8),
  );
}

test('a total ignores the order of the columns', () => {
  const orderArbitrary = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  const property = fc.property(handArbitrary, orderArbitrary, (cards, columnIndexes) => {
    const columns = columnIndexes.map((index) => [cards[index], cards[index + 4]]);
    expect(scoreHand(createHand(...columns)).total).toBe(scoreHand(cards).total);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a total ignores swaps within a column', () => {
  const property = fc.property(handArbitrary, fc.subarray([0, 1, 2, 3]), (cards, columnIndexes) => {
    const swappedCards = cards.map((card, index) =>
      columnIndexes.includes(index % 4) ? cards[(index + 4) % 8] : card,
    );
    expect(scoreHand(swappedCards).total).toBe(scoreHand(cards).total);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a total lies between -40 and 92', () => {
  const property = fc.property(handArbitrary, (cards) => {
    expect(scoreHand(cards).total).toBeGreaterThanOrEqual(-40);
    expect(scoreHand(cards).total).toBeLessThanOrEqual(92);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('no sequence of accepted entries and corrections exceeds the deck', () => {
  const entriesArbitrary = fc.array(fc.tuple(playerIdArbitrary, handArbitrary), { minLength: 6 });
  const property = fc.property(entriesArbitrary, (entries) => {
    let game = createTestGame(6);
    for (const [playerId, cards] of entries) {
      if (findHandError(game, { playerId, holeNumber: 1 }, { mode: 'cards', cards })) continue;
      game = saveHand(game, playerId, 1, cards);
      expect(isWithinDeck(game)).toBe(true);
    }
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 300 });
});

test('a hand built from the values with remaining copies is accepted and within the deck', () => {
  const property = fc.property(fc.array(playerIdArbitrary, { minLength: 6 }), (playerIds) => {
    let game = createTestGame(6);
    for (const playerId of playerIds) {
      const cards = [];
      while (cards.length < 8) {
        const hands = getHandsInPlay(game, { playerId, holeNumber: 1 }, cards);
        cards.push([-5, 0, 1, 2, 3, 4, 5].find((value) => countRemainingCards(hands, value) > 0));
      }
      game = saveHand(game, playerId, 1, cards);
      expect(isWithinDeck(game)).toBe(true);
    }
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 100 });
});
