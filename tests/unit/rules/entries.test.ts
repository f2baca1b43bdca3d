import { playHole } from '@/dev/samples/gameBuilder';
import { countRemainingCards, getHandsInPlay } from '@/lib/rules/cardsInPlay';
import { countCopies, createDeck } from '@/lib/rules/deck';
import { canEditEntry, clearEntry, findHandError } from '@/lib/rules/entries';
import { getCurrentHole, isSeatOnHole } from '@/lib/rules/holes';
import { getEntry, getSeat } from '@/lib/rules/seats';
import {
  createTestGame,
  joinGame,
  LATER_TIME,
  leaveGame,
  repeatHole,
  saveHand,
} from '@/tests/support/games';

const FOUR_MINUS_FIVES = [-5, -5, 1, 2, -5, -5, 3, 4];
const ONE_MINUS_FIVE = [-5, 6, 7, 8, 9, 10, 11, 12];
const ANN_HOLE_1 = { playerId: 'ann', holeNumber: 1 };
const BEN_HOLE_1 = { playerId: 'ben', holeNumber: 1 };

describe('the deck limit', () => {
  const game = playHole(createTestGame(2), [FOUR_MINUS_FIVES]);

  test('the deck has four -5s and eight of each value from 0 to 12', () => {
    const deck = createDeck();
    expect(deck).toHaveLength(108);
    expect(countCopies(deck, -5)).toBe(4);
    for (let value = 0; value <= 12; value += 1) expect(countCopies(deck, value)).toBe(8);
  });

  test('covers the other saved hands plus the draft', () => {
    expect(countRemainingCards(getHandsInPlay(game, BEN_HOLE_1, [1, 1, null]), 1)).toBe(5);
  });

  test('omits the old version of the entry being edited', () => {
    expect(countRemainingCards(getHandsInPlay(game, ANN_HOLE_1, [-5]), -5)).toBe(3);
  });

  test('starts again on the next hole', () => {
    const hands = getHandsInPlay(playHole(game, [5]), { playerId: 'ben', holeNumber: 2 }, []);
    expect(countRemainingCards(hands, -5)).toBe(4);
  });

  test('getHandsInPlay names who holds each card', () => {
    expect(getHandsInPlay(game, BEN_HOLE_1, [7])).toEqual([
      { playerId: 'ann', cards: FOUR_MINUS_FIVES },
      { playerId: 'ben', cards: [7] },
    ]);
  });

  test('findHandError names the value of a fifth -5', () => {
    const error = findHandError(game, BEN_HOLE_1, { mode: 'cards', cards: ONE_MINUS_FIVE });
    expect(error).toEqual({ code: 'deck_exceeded', value: -5 });
  });

  test('saveEntry refuses a fifth -5', () => {
    expect(() => saveHand(game, 'ben', 1, ONE_MINUS_FIVE)).toThrow('deck_exceeded');
  });
});

describe('saveEntry', () => {
  const game = createTestGame(2);

  test('stores the cards with their total', () => {
    const cards = [7, 7, 3, 0, 7, 7, 9, 12];
    const entry = getEntry(getSeat(saveHand(game, 'ann', 1, cards), 'ann'), 1);
    expect(entry).toEqual({ mode: 'cards', cards, total: 14, updatedAt: LATER_TIME });
  });

  test('refuses seven cards', () => {
    expect(() => saveHand(game, 'ann', 1, [1, 2, 3, 4, 5, 6, 7])).toThrow('missing_cards');
  });

  test.each([-40, 0, 96])('accepts a total of %d', (total) => {
    expect(getEntry(getSeat(saveHand(game, 'ann', 1, total), 'ann'), 1).total).toBe(total);
  });

  test.each([-41, 97, 150, 1.5, NaN])('refuses a total of %d', (total) => {
    expect(() => saveHand(game, 'ann', 1, total)).toThrow('total_out_of_range');
  });

  test('refuses a hole after the current one', () => {
    expect(() => saveHand(playHole(game, [5]), 'ann', 2, 5)).toThrow('not editable');
  });

  test('keeps a score of 0, a blank and an unplayed hole distinct', () => {
    const joinedGame = joinGame(playHole(game, [0, 5]), 'cy', 'ben');
    const describeCell = (playerId, holeNumber) => {
      const seat = getSeat(joinedGame, playerId);
      return [isSeatOnHole(joinedGame, seat, holeNumber), getEntry(seat, holeNumber)?.total];
    };
    expect(describeCell('ann', 1)).toEqual([true, 0]);
    expect(describeCell('ann', 2)).toEqual([true, undefined]);
    expect(describeCell('cy', 1)).toEqual([false, undefined]);
  });
});

describe('clearEntry', () => {
  test('removes an entry from the current hole', () => {
    const game = clearEntry(playHole(createTestGame(2), [5]), ANN_HOLE_1);
    expect(getEntry(getSeat(game, 'ann'), 1)).toBeNull();
  });

  test('keeps the score on a completed hole', () => {
    const game = playHole(createTestGame(2), [5, 6]);
    expect(clearEntry(game, ANN_HOLE_1)).toEqual(game);
  });

  test('makes the hole unplayed for a player who has left', () => {
    const game = leaveGame(playHole(createTestGame(3), [5]), 'ann');
    expect(getSeat(clearEntry(game, ANN_HOLE_1), 'ann').leftAtHole).toBe(1);
  });
});

describe('the current hole', () => {
  const game = playHole(repeatHole(createTestGame(3), 2, [1, 2, 3]), [1, 2]);

  test('is the first on which an active player has no entry', () => {
    expect(getCurrentHole(game)).toBe(3);
  });

  test('advances with its last entry', () => {
    expect(getCurrentHole(saveHand(game, 'cy', 3, 0))).toBe(4);
  });

  test('is unchanged by a correction', () => {
    expect(getCurrentHole(saveHand(game, 'cy', 1, 0))).toBe(3);
  });

  test('is not editable for a player without a seat', () => {
    expect(canEditEntry(game, { playerId: 'dee', holeNumber: 3 })).toBe(false);
  });
});
