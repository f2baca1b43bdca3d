// The draw for the first dealer: the lowest card deals, and tied players draw again.
import { filterByMinimum } from './collections';
import { createDeck, type CardValue } from './deck';

const UINT32_RANGE = 2 ** 32;

export interface DrawnCard {
  readonly seatIndex: number;
  readonly roundIndex: number;
  readonly value: CardValue;
}

export interface DealerDraw {
  /** In the order drawn. */
  readonly cards: readonly DrawnCard[];
  readonly dealerSeatIndex: number;
}

/** A uniform integer in [0, bound). Rejection sampling removes the modulo bias. */
export function getRandomIndex(bound: number, getUint32: () => number): number {
  const sampleLimit = UINT32_RANGE - (UINT32_RANGE % bound);
  let sample = getUint32();
  while (sample >= sampleLimit) sample = getUint32();
  return sample % bound;
}

/** Removes a uniformly chosen card from `deck` and returns it. */
export function takeRandomCard(deck: CardValue[], getUint32: () => number): CardValue {
  const [value] = deck.splice(getRandomIndex(deck.length, getUint32), 1);
  if (value === undefined) throw new Error('deck must not be empty');
  return value;
}

export function drawForDealer(seatCount: number, getUint32: () => number): DealerDraw {
  const cards: DrawnCard[] = [];
  let deck = createDeck();
  let seatIndexes = Array.from({ length: seatCount }, (_, seatIndex) => seatIndex);

  for (let roundIndex = 0; seatIndexes.length > 1; roundIndex += 1) {
    if (deck.length < seatIndexes.length) deck = createDeck();
    const roundCards = seatIndexes.map((seatIndex) => ({
      seatIndex,
      roundIndex,
      value: takeRandomCard(deck, getUint32),
    }));
    cards.push(...roundCards);
    seatIndexes = filterByMinimum(roundCards, (card) => card.value).map((card) => card.seatIndex);
  }
  return { cards, dealerSeatIndex: seatIndexes[0] ?? 0 };
}
