import {
  createDraftFromEntry,
  createEmptyDraft,
  deleteCard,
  deleteDigit,
  enterCard,
  enterDigit,
  getHandInput,
  selectSlot,
  toggleSign,
} from '@/lib/rules/handDraft';

const FULL_HAND = [1, 2, 3, 4, 5, 6, 7, 8];

const enterCards = (values, draft = createEmptyDraft('cards')) => values.reduce(enterCard, draft);
const enterDigits = (digits, draft = createEmptyDraft('total')) => digits.reduce(enterDigit, draft);

describe('a draft of cards', () => {
  test('fills in reading order with eight values', () => {
    expect(getHandInput(enterCards(FULL_HAND))).toEqual({ mode: 'cards', cards: FULL_HAND });
  });

  test('ignores a ninth value', () => {
    expect(enterCards([...FULL_HAND, 12]).cards).toEqual(FULL_HAND);
  });

  test('replaces the card in a selected slot', () => {
    const draft = enterCard(selectSlot(enterCards(FULL_HAND), 2), 0);
    expect(getHandInput(draft).cards).toEqual([1, 2, 0, 4, 5, 6, 7, 8]);
  });

  test('advances the selection past filled slots', () => {
    expect(enterCard(selectSlot(enterCards([1, 2, 3]), 0), 9).selectedIndex).toBe(3);
  });

  test('wraps the selection from the last slot to the first empty one', () => {
    expect(enterCard(selectSlot(enterCards([1]), 7), 9).selectedIndex).toBe(1);
  });

  test('deletes the previous card when the selected slot is empty', () => {
    expect(deleteCard(enterCards([1, 0]))).toEqual(enterCards([1]));
  });

  test('deletes the selected card', () => {
    const draft = deleteCard(selectSlot(enterCards(FULL_HAND), 1));
    expect(draft.cards).toEqual([1, null, 3, 4, 5, 6, 7, 8]);
  });

  test('is unchanged by a delete while empty', () => {
    expect(deleteCard(createEmptyDraft('cards'))).toEqual(createEmptyDraft('cards'));
  });

  test('opens a saved hand with no slot selected', () => {
    const draft = createDraftFromEntry({ mode: 'cards', cards: FULL_HAND, total: 36 });
    expect(draft).toMatchObject({ mode: 'cards', cards: FULL_HAND, selectedIndex: null });
  });
});

describe('a draft of a total', () => {
  const savedDraft = createDraftFromEntry({ mode: 'total', total: -12 });

  test('has no input while blank', () => {
    expect(getHandInput(createEmptyDraft('total'))).toBeNull();
  });

  test('has no input with only a sign', () => {
    expect(getHandInput(toggleSign(createEmptyDraft('total')))).toBeNull();
  });

  test('accepts a typed 0', () => {
    expect(getHandInput(enterDigits([0]))).toEqual({ mode: 'total', total: 0 });
  });

  test('never yields negative zero', () => {
    expect(getHandInput(toggleSign(enterDigits([0]))).total).toBe(0);
  });

  test('keeps a sign entered before the digits', () => {
    expect(getHandInput(enterDigits([1, 5], toggleSign(createEmptyDraft('total')))).total).toBe(
      -15,
    );
  });

  test('drops leading zeros', () => {
    expect(enterDigits([0, 0, 7]).digits).toBe('7');
  });

  test('holds three digits at most', () => {
    expect(enterDigits([1, 5, 0, 9]).digits).toBe('150');
  });

  test('deletes the last digit', () => {
    expect(getHandInput(deleteDigit(savedDraft)).total).toBe(-1);
  });

  test('deletes the sign when no digit remains', () => {
    expect(deleteDigit(toggleSign(createEmptyDraft('total'))).isNegative).toBe(false);
  });

  test('opens with the saved total', () => {
    expect(getHandInput(savedDraft)).toEqual({ mode: 'total', total: -12 });
  });

  test('replaces a saved total with the first digit', () => {
    expect(getHandInput(enterDigits([3, 4], savedDraft)).total).toBe(34);
  });
});
