import { sumValues } from './collections';
import { countCopies, type CardValue } from './deck';

export const COLUMN_INDEXES: readonly number[] = [0, 1, 2, 3];
export const COLUMN_COUNT = 4;
export const HAND_SIZE = 8;

const BONUS_BY_PAIR_COUNT: Readonly<Record<number, number>> = { 2: -10, 3: -15, 4: -20 };

/** Indexes 0 to 3 are the top row and 4 to 7 the bottom row. An empty slot is null. */
export type HandSlots = readonly (CardValue | null)[];

export interface ColumnScore {
  /** The value of both cards when they match. */
  readonly pairValue: CardValue | null;
  readonly score: number;
}

export interface PairBonus {
  readonly value: CardValue;
  readonly pairCount: number;
  readonly score: number;
}

export interface HandScore {
  readonly columns: readonly ColumnScore[];
  readonly columnSum: number;
  readonly bonuses: readonly PairBonus[];
  readonly total: number;
}

function scoreColumn(top: CardValue | null, bottom: CardValue | null): ColumnScore {
  if (top !== null && top === bottom) return { pairValue: top, score: top === -5 ? -10 : 0 };
  return { pairValue: null, score: (top ?? 0) + (bottom ?? 0) };
}

function findBonuses(columns: readonly ColumnScore[]): PairBonus[] {
  const pairValues = columns.map((column) => column.pairValue).filter((value) => value !== null);
  return [...new Set(pairValues)].flatMap((value) => {
    const pairCount = countCopies(pairValues, value);
    const score = BONUS_BY_PAIR_COUNT[pairCount];
    return score === undefined ? [] : [{ value, pairCount, score }];
  });
}

/** Scores a hand. An empty slot counts 0, which gives the running score of a partial hand. */
export function scoreHand(cards: HandSlots): HandScore {
  const columns = COLUMN_INDEXES.map((columnIndex) =>
    scoreColumn(cards[columnIndex] ?? null, cards[columnIndex + COLUMN_COUNT] ?? null),
  );
  const columnSum = sumValues(columns.map((column) => column.score));
  const bonuses = findBonuses(columns);
  const total = columnSum + sumValues(bonuses.map((bonus) => bonus.score));
  return { columns, columnSum, bonuses, total };
}
