// Saving, correcting and clearing the score of one player on one hole.
import { findValueOverDeckCount, getHandsInPlay } from './cardsInPlay';
import { getDealerId, recordDealer } from './dealer';
import type { CardValue } from './deck';
import { HAND_SIZE, scoreHand } from './handScore';
import { getOpenHole, isSeatOnHole } from './holes';
import { updateOutcome } from './outcome';
import { findSeat, getEntry, getSeat, isActiveSeat, replaceSeat, setEntry } from './seats';
import {
  MAX_HOLE_TOTAL,
  MIN_HOLE_TOTAL,
  type EntryAddress,
  type Game,
  type HandInput,
  type HoleEntry,
  type Seat,
} from './types';

export type HandError =
  | { readonly code: 'missing_cards'; readonly missingCount: number }
  | { readonly code: 'deck_exceeded'; readonly value: CardValue }
  | { readonly code: 'total_out_of_range' };

/** A saved entry can always be corrected. A new one belongs on the open hole. */
export function canEditEntry(game: Game, { playerId, holeNumber }: EntryAddress): boolean {
  const seat = findSeat(game, playerId);
  if (!seat || !isSeatOnHole(game, seat, holeNumber)) return false;
  return getEntry(seat, holeNumber) !== null || holeNumber === getOpenHole(game);
}

export function getEditableSeats(game: Game, holeNumber: number): Seat[] {
  return game.seats.filter(({ playerId }) => canEditEntry(game, { playerId, holeNumber }));
}

export function findHandError(
  game: Game,
  address: EntryAddress,
  hand: HandInput,
): HandError | null {
  if (hand.mode === 'total') {
    const { total } = hand;
    const isInRange = Number.isInteger(total) && total >= MIN_HOLE_TOTAL && total <= MAX_HOLE_TOTAL;
    return isInRange ? null : { code: 'total_out_of_range' };
  }
  if (hand.cards.length !== HAND_SIZE) {
    return { code: 'missing_cards', missingCount: HAND_SIZE - hand.cards.length };
  }
  const value = findValueOverDeckCount(getHandsInPlay(game, address, hand.cards));
  return value === undefined ? null : { code: 'deck_exceeded', value };
}

function createEntry(hand: HandInput, updatedAt: number): HoleEntry {
  const total = hand.mode === 'cards' ? scoreHand(hand.cards).total : hand.total;
  return { ...hand, total, updatedAt };
}

export function saveEntry(game: Game, address: EntryAddress, hand: HandInput, now: number): Game {
  const { playerId, holeNumber } = address;
  if (!canEditEntry(game, address)) {
    throw new Error(`holeNumber ${holeNumber} is not editable for playerId ${playerId}`);
  }
  const error = findHandError(game, address, hand);
  if (error) throw new Error(`hand ${JSON.stringify(hand)} is invalid: ${error.code}`);

  const dealtGame = recordDealer(game, holeNumber, getDealerId(game, holeNumber));
  const seat = setEntry(getSeat(game, playerId), holeNumber, createEntry(hand, now));
  return updateOutcome(game, replaceSeat(dealtGame, seat), now);
}

/** Only an entry on the open hole can be removed. On any other hole the saved score stands. */
export function canClearEntry(game: Game, { playerId, holeNumber }: EntryAddress): boolean {
  return getEntry(getSeat(game, playerId), holeNumber) !== null && holeNumber === getOpenHole(game);
}

export function clearEntry(game: Game, address: EntryAddress): Game {
  if (!canClearEntry(game, address)) return game;
  const { playerId, holeNumber } = address;
  const seat = getSeat(game, playerId);
  // For a player who has left, this hole becomes the first one not played.
  const leftAtHole = isActiveSeat(seat) ? null : holeNumber;
  return replaceSeat(game, { ...setEntry(seat, holeNumber, null), leftAtHole });
}
