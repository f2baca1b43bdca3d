import { BottomSheet } from '@/components/ui/BottomSheet';
import { Confirmation } from '@/components/ui/SheetContent';
import { formatOutcome } from '@/lib/format/gameText';
import { formatDay } from '@/lib/format/time';
import { getGameTimestamp } from '@/lib/rules/game';
import type { Game } from '@/lib/rules/types';
import { useActions, useSeatLabels } from '@/lib/store/hooks';

interface DeleteGameSheetProps {
  game: Game;
  onDismiss: () => void;
  onDeleted?: () => void;
}

export function DeleteGameSheet({ game, onDismiss, onDeleted }: DeleteGameSheetProps) {
  const { deleteGame } = useActions();
  const getLabel = useSeatLabels(game);

  function confirmDeletion() {
    deleteGame(game.id);
    onDeleted?.();
  }

  return (
    <BottomSheet onDismiss={onDismiss}>
      <Confirmation
        isDestructive
        title="Delete this game?"
        message={`${formatOutcome(game, getLabel)} on ${formatDay(getGameTimestamp(game))}. The game leaves History and Stats for good.`}
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
      />
    </BottomSheet>
  );
}
