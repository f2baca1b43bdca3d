import { PLAYOFF_HOLE } from '@/lib/rules/types';

export const MINUS_SIGN = '\u2212';
export const NO_VALUE = '—';

export function formatScore(score: number): string {
  return String(score).replace('-', MINUS_SIGN);
}

export function formatDecimal(value: number): string {
  return (Math.round(value * 10) / 10).toFixed(1).replace('-', MINUS_SIGN);
}

/** "1 hole", "2 holes". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** "1st" to "6th". */
export function formatRank(rank: number): string {
  return `${rank}${['st', 'nd', 'rd'][rank - 1] ?? 'th'}`;
}

/** "1" to "9", or "P". */
export function formatHoleLabel(holeNumber: number): string {
  return holeNumber === PLAYOFF_HOLE ? 'P' : String(holeNumber);
}

/** The hole inside a sentence: "hole 3" or "playoff hole". */
export function formatHoleName(holeNumber: number): string {
  return holeNumber === PLAYOFF_HOLE ? 'playoff hole' : `hole ${holeNumber}`;
}

/** The hole in a title: "Hole 3" or "Playoff". */
export function formatHoleTitle(holeNumber: number): string {
  return holeNumber === PLAYOFF_HOLE ? 'Playoff' : `Hole ${holeNumber}`;
}
