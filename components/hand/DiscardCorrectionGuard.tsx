import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Confirmation } from '@/components/ui/SheetContent';
import { formatNames } from '@/lib/format/gameText';
import { getPlayerIds } from '@/lib/rules/seats';
import type { Game } from '@/lib/rules/types';
import { useActions, useAppState, useSeatLabels } from '@/lib/store/hooks';
import { getDraftKey } from '@/lib/store/selectors';

import { findUnsavedCorrections } from './unsavedCorrections';

/**
 * Asks before the screen closes on an unsaved correction. The draft of a new hand needs no
 * question, because it is kept until that hand is opened again.
 */
export function DiscardCorrectionGuard({ game, holeNumber }: { game: Game; holeNumber: number }) {
  const navigation = useNavigation();
  const { discardHandDraft } = useActions();
  const getLabel = useSeatLabels(game);
  const playerIds = useAppState(
    useShallow((state) => getPlayerIds(findUnsavedCorrections(state, game, holeNumber))),
  );
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(playerIds.length > 0, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  function discardAndClose(action: NavigationAction) {
    for (const playerId of playerIds)
      discardHandDraft(getDraftKey(game.id, { playerId, holeNumber }));
    navigation.dispatch(action);
  }

  return (
    <BottomSheet onDismiss={() => setBlockedAction(null)}>
      <Confirmation
        isDestructive
        title="Discard the correction?"
        message={`The saved score stands for ${formatNames(playerIds, getLabel)}.`}
        confirmLabel="Discard"
        onConfirm={() => discardAndClose(blockedAction)}
      />
    </BottomSheet>
  );
}
