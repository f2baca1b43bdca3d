import { drawForDealer, getRandomIndex } from '@/lib/rules/dealerDraw';
import { createDeck } from '@/lib/rules/deck';

/** A random source that makes the draw take `values` in order. */
function createCardSequence(values) {
  const deck = createDeck();
  const remainingValues = [...values];
  return () => {
    const deckIndex = deck.indexOf(remainingValues.shift());
    deck.splice(deckIndex, 1);
    return deckIndex;
  };
}

describe('drawForDealer', () => {
  test('gives the deal to the lowest card', () => {
    expect(drawForDealer(3, createCardSequence([0, 12, -5])).dealerSeatIndex).toBe(2);
  });

  test('redraws only for the players tied on the lowest card', () => {
    const draw = drawForDealer(3, createCardSequence([2, 9, 2, 11, 10]));
    expect(draw.cards.slice(3)).toEqual([
      { seatIndex: 0, roundIndex: 1, value: 11 },
      { seatIndex: 2, roundIndex: 1, value: 10 },
    ]);
    expect(draw.dealerSeatIndex).toBe(2);
  });

  test('ignores a tie above the lowest card', () => {
    expect(drawForDealer(3, createCardSequence([9, 1, 9])).cards).toHaveLength(3);
  });

  test('draws without replacement, also across redraws', () => {
    const samples = [...Array(15).fill(0), 50];
    const { cards } = drawForDealer(6, () => samples.shift());
    const getRoundValues = (roundIndex) =>
      cards.filter((card) => card.roundIndex === roundIndex).map((card) => card.value);
    expect([0, 1, 2].map(getRoundValues)).toEqual([
      [-5, -5, -5, -5, 0, 0],
      [0, 0, 0, 0],
      [0, 0, 1, 1],
    ]);
  });

  test('takes a new deck when ties exhaust the first', () => {
    const samples = [...Array(108).fill(0), 107, 0];
    const draw = drawForDealer(2, () => samples.shift());
    expect(draw.cards.slice(108).map((card) => card.value)).toEqual([12, -5]);
  });
});

describe('getRandomIndex', () => {
  // 4,294,967,220 is the largest multiple of 108 that is at most 2^32.
  test('accepts the last sample of the unbiased range', () => {
    expect(getRandomIndex(108, () => 4_294_967_219)).toBe(107);
  });

  test('rejects the samples that would cause modulo bias', () => {
    const samples = [4_294_967_220, 4_294_967_295, 113];
    expect(getRandomIndex(108, () => samples.shift())).toBe(5);
  });
});
