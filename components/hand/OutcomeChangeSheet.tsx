import { BottomSheet } from '@/components/ui/BottomSheet';
import { Confirmation } from '@/components/ui/SheetContent';
import { formatNames } from '@/lib/format/gameText';
import { getContenderSeats, type OutcomeChange } from '@/lib/rules/outcome';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import { getPlayerIds } from '@/lib/rules/seats';
import type { Game } from '@/lib/rules/types';

export interface PendingCorrection extends OutcomeChange {
  correctedGame: Game;
}

interface OutcomeChangeSheetProps {
  game: Game;
  correction: PendingCorrection;
  getLabel: LabelLookup;
  onConfirm: () => void;
  onDismiss: () => void;
}

function describeCorrection(game: Game, correction: PendingCorrection, getLabel: LabelLookup) {
  const contenderIds = getPlayerIds(getContenderSeats(correction.correctedGame));
  const names = formatNames(contenderIds, getLabel);
  const playoffText = correction.discardsPlayoff ? ' The playoff is discarded.' : '';
  const tieText = `${names} would be tied, and the tie would have to be settled.`;

  if (correction.opensTie) return { title: 'Reopen the tiebreak?', message: tieText + playoffText };
  if (correction.changesWinner) {
    const message = `${names} would win instead of ${formatNames(game.winnerIds, getLabel)}.`;
    return { title: 'Change the winner?', message: message + playoffText };
  }
  const message = contenderIds.length > 1 ? tieText : `${names} would win outright.`;
  return { title: 'Discard the playoff?', message: message + playoffText };
}

export function OutcomeChangeSheet({
  game,
  correction,
  getLabel,
  onConfirm,
  onDismiss,
}: OutcomeChangeSheetProps) {
  return (
    <BottomSheet onDismiss={onDismiss}>
      <Confirmation
        {...describeCorrection(game, correction, getLabel)}
        confirmLabel="Save correction"
        onConfirm={onConfirm}
      />
    </BottomSheet>
  );
}
