// A hand while it is being entered. It keeps its cards and its typed total across mode switches.
import type { CardValue } from './deck';
import { HAND_SIZE, type HandSlots } from './handScore';
import type { EntryMode, HandInput, HoleEntry } from './types';

const MAX_DIGIT_COUNT = 3;

export interface HandDraft {
  readonly mode: EntryMode;
  readonly cards: HandSlots;
  /** The slot that the next card fills. Null on a full hand, so a stray tap replaces nothing. */
  readonly selectedIndex: number | null;
  readonly digits: string;
  readonly isNegative: boolean;
  /** The part of a saved total that the next digit replaces. A sign that was toggled is kept. */
  readonly totalSelection: 'sign_and_digits' | 'digits' | null;
}

export function createEmptyDraft(mode: EntryMode): HandDraft {
  const cards = Array<null>(HAND_SIZE).fill(null);
  return { mode, cards, selectedIndex: 0, digits: '', isNegative: false, totalSelection: null };
}

export function createDraftFromEntry(entry: HoleEntry): HandDraft {
  const draft = createEmptyDraft(entry.mode);
  if (entry.mode === 'cards') return { ...draft, cards: entry.cards, selectedIndex: null };
  const digits = String(Math.abs(entry.total));
  return { ...draft, digits, isNegative: entry.total < 0, totalSelection: 'sign_and_digits' };
}

export function selectSlot(draft: HandDraft, slotIndex: number): HandDraft {
  return { ...draft, selectedIndex: slotIndex };
}

function setSlot(cards: HandSlots, slotIndex: number, value: CardValue | null): HandSlots {
  return cards.map((card, index) => (index === slotIndex ? value : card));
}

function findNextEmptyIndex(cards: HandSlots, startIndex: number): number | null {
  if (cards.includes(null, startIndex)) return cards.indexOf(null, startIndex);
  return cards.includes(null) ? cards.indexOf(null) : null;
}

/** Fills the selected slot and selects the next empty one in reading order. */
export function enterCard(draft: HandDraft, value: CardValue): HandDraft {
  if (draft.selectedIndex === null) return draft;
  const cards = setSlot(draft.cards, draft.selectedIndex, value);
  return { ...draft, cards, selectedIndex: findNextEmptyIndex(cards, draft.selectedIndex) };
}

/** Empties the selected slot, or else the nearest filled slot before it. */
export function deleteCard(draft: HandDraft): HandDraft {
  const lastIndex = draft.selectedIndex ?? HAND_SIZE - 1;
  const slotIndex = draft.cards.findLastIndex((card, index) => card !== null && index <= lastIndex);
  if (slotIndex === -1) return draft;
  return { ...draft, cards: setSlot(draft.cards, slotIndex, null), selectedIndex: slotIndex };
}

export function enterDigit(draft: HandDraft, digit: number): HandDraft {
  if (draft.totalSelection !== null) {
    const isNegative = draft.totalSelection === 'digits' && draft.isNegative;
    return { ...draft, digits: String(digit), isNegative, totalSelection: null };
  }
  const digits = String(Number(`${draft.digits}${digit}`));
  return digits.length > MAX_DIGIT_COUNT ? draft : { ...draft, digits };
}

export function deleteDigit(draft: HandDraft): HandDraft {
  if (draft.digits === '') return { ...draft, isNegative: false };
  return { ...draft, digits: draft.digits.slice(0, -1), totalSelection: null };
}

export function toggleSign(draft: HandDraft): HandDraft {
  const totalSelection = draft.totalSelection === null ? null : 'digits';
  return { ...draft, isNegative: !draft.isNegative, totalSelection };
}

/** The hand to validate and save, or null for a blank total, which is never saved as 0. */
export function getHandInput(draft: HandDraft): HandInput | null {
  if (draft.mode === 'cards') {
    return { mode: 'cards', cards: draft.cards.filter((card) => card !== null) };
  }
  if (draft.digits === '') return null;
  const magnitude = Number(draft.digits);
  return { mode: 'total', total: draft.isNegative && magnitude > 0 ? -magnitude : magnitude };
}

/** Whether `draft` differs from `entry`. Switching the mode without entering anything does not. */
export function isEntryChanged(entry: HoleEntry, draft: HandDraft): boolean {
  const savedDraft = { ...createDraftFromEntry(entry), mode: draft.mode };
  return JSON.stringify(getHandInput(draft)) !== JSON.stringify(getHandInput(savedDraft));
}
