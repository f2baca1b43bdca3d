import { router } from 'expo-router';

import { getTiePath, openScorecard, openShare } from '@/components/shell/navigation';
import { Button, ButtonRow } from '@/components/ui/Button';
import { hasEnoughPlayers } from '@/lib/rules/holes';
import { isAwaitingTieResolution } from '@/lib/rules/outcome';
import type { Game } from '@/lib/rules/types';
import { useActions, useAppState } from '@/lib/store/hooks';

export function ResultActions({ game }: { game: Game }) {
  const hasActiveGame = useAppState((state) => state.activeGame !== null);
  const { prepareRematch } = useActions();
  const isFinished = game.status === 'finished';

  function startRematch() {
    prepareRematch(game);
    router.push('/dealer');
  }

  function resumeTiebreak() {
    openScorecard(game.id);
    if (isAwaitingTieResolution(game)) router.push(getTiePath(game.id));
  }

  if (game.status === 'tiebreak')
    return <Button label="Settle the tie" icon="flag" onPress={resumeTiebreak} />;
  return (
    <ButtonRow>
      {!hasActiveGame && hasEnoughPlayers(game) && (
        <Button
          variant={isFinished ? 'secondary' : 'primary'}
          label="Rematch"
          icon="refresh"
          onPress={startRematch}
        />
      )}
      {isFinished && (
        <Button label="Share" icon="share-outline" onPress={() => openShare(game.id)} />
      )}
    </ButtonRow>
  );
}
