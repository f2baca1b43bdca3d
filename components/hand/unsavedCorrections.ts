import { createDraftFromEntry, getHandInput, type HandDraft } from '@/lib/rules/handDraft';
import { getEntry } from '@/lib/rules/seats';
import type { Game, Seat } from '@/lib/rules/types';
import { getDraftKey } from '@/lib/store/selectors';
import type { AppState } from '@/lib/store/state';

function serializeHand(draft: HandDraft): string {
  return JSON.stringify(getHandInput(draft));
}

/** The seats whose draft on `holeNumber` differs from their saved entry. */
export function findUnsavedCorrections(
  { handDrafts }: AppState,
  game: Game,
  holeNumber: number,
): Seat[] {
  return game.seats.filter((seat) => {
    const entry = getEntry(seat, holeNumber);
    const draft = handDrafts[getDraftKey(game.id, { playerId: seat.playerId, holeNumber })];
    return entry && draft && serializeHand(draft) !== serializeHand(createDraftFromEntry(entry));
  });
}
