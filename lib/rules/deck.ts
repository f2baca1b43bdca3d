export const CARD_VALUES = [-5, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;
export type CardValue = (typeof CARD_VALUES)[number];

/** The number of copies of `value` in the 108-card deck. */
export function getDeckCount(value: CardValue): number {
  return value === -5 ? 4 : 8;
}

export function createDeck(): CardValue[] {
  return CARD_VALUES.flatMap((value) => Array<CardValue>(getDeckCount(value)).fill(value));
}

export function countCopies(cards: readonly (CardValue | null)[], value: CardValue): number {
  return cards.filter((card) => card === value).length;
}
