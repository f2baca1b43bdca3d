import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Confirmation } from '@/components/ui/SheetContent';
import { formatNames } from '@/lib/format/gameText';
import { getPlayerIds } from '@/lib/rules/seats';
import type { Game } from '@/lib/rules/types';
import { useActions, useAppState, useSeatLabels } from '@/lib/store/hooks';
import { findUnsavedCorrections } from '@/lib/store/selectors';

interface DiscardCorrectionGuardProps {
  game: Game;
  holeNumber: number;
  onDiscarded: () => void;
}

/**
 * Asks before the screen closes on an unsaved correction. The draft of a new hand needs no
 * question, because it is kept until that hand is opened again.
 */
export function DiscardCorrectionGuard({
  game,
  holeNumber,
  onDiscarded,
}: DiscardCorrectionGuardProps) {
  const { discardCorrectionDrafts } = useActions();
  const getLabel = useSeatLabels(game);
  const playerIds = useAppState(
    useShallow((state) => getPlayerIds(findUnsavedCorrections(state, game, holeNumber))),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  usePreventRemove(playerIds.length > 0, () => setIsConfirming(true));
  useEffect(
    () => () => discardCorrectionDrafts(game.id, holeNumber),
    [discardCorrectionDrafts, game.id, holeNumber],
  );
  if (!isConfirming) return null;

  function confirmDiscard() {
    discardCorrectionDrafts(game.id, holeNumber);
    onDiscarded();
  }

  return (
    <BottomSheet onDismiss={() => setIsConfirming(false)}>
      <Confirmation
        isDestructive
        title="Discard the correction?"
        message={`The saved score stands for ${formatNames(playerIds, getLabel)}.`}
        confirmLabel="Discard"
        onConfirm={confirmDiscard}
      />
    </BottomSheet>
  );
}
