import { getDeckCount, type CardValue } from '@/lib/rules/deck';
import type { HandError } from '@/lib/rules/entries';
import type { PairBonus } from '@/lib/rules/handScore';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import { MAX_HOLE_TOTAL, MIN_HOLE_TOTAL, type EntryAddress } from '@/lib/rules/types';

import { formatCount, formatHoleTitle, formatScore } from './numbers';

const PAIR_COUNT_WORDS: Readonly<Record<number, string>> = { 2: 'Two', 3: 'Three', 4: 'Four' };

/** "Tobias · Hole 6". */
export function formatHandTitle(
  { playerId, holeNumber }: EntryAddress,
  getLabel: LabelLookup,
): string {
  return `${getLabel(playerId).name} · ${formatHoleTitle(holeNumber)}`;
}

/** "7s". */
export function formatCardPlural(value: CardValue): string {
  return `${formatScore(value)}s`;
}

/** "Two pairs of 7s: bonus −10". */
export function formatBonus({ value, pairCount, score }: PairBonus): string {
  return `${PAIR_COUNT_WORDS[pairCount] ?? pairCount} pairs of ${formatCardPlural(value)}: bonus ${formatScore(score)}`;
}

export function formatMissingCards(missingCount: number): string {
  return `Enter ${formatCount(missingCount, 'more card')}`;
}

export function formatHandError(error: HandError): string {
  switch (error.code) {
    case 'missing_cards':
      return formatMissingCards(error.missingCount);
    case 'deck_exceeded':
      return `The deck has only ${getDeckCount(error.value)} copies of the ${formatScore(error.value)}`;
    case 'total_out_of_range':
      return `Between ${formatScore(MIN_HOLE_TOTAL)} and ${MAX_HOLE_TOTAL}`;
  }
}
