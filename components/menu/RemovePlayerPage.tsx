import { router } from 'expo-router';
import { useState } from 'react';

import { getTiePath, openNewResult } from '@/components/shell/navigation';
import { Avatar } from '@/components/ui/Avatar';
import { RowGroup } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Confirmation, SheetContent } from '@/components/ui/SheetContent';
import { ROSTER_ERROR_MESSAGES } from '@/lib/format/errorText';
import { hasEnoughPlayers } from '@/lib/rules/holes';
import { findRemovalError, findUndoRemovalError, removePlayer } from '@/lib/rules/roster';
import { getActiveSeats, getSeat } from '@/lib/rules/seats';
import type { Game } from '@/lib/rules/types';
import { useServices } from '@/lib/services/ServicesContext';
import { useActions } from '@/lib/store/hooks';

import type { MenuPageProps } from './types';

function describeConsequence(changedGame: Game, playerId: string): string {
  if (!hasEnoughPlayers(changedGame))
    return 'That leaves one player, so the game can only be ended.';
  if (changedGame.status !== 'in_progress')
    return "That completes the round, so it can't be undone.";
  return findUndoRemovalError(changedGame, getSeat(changedGame, playerId))
    ? "That completes this hole, so it can't be undone."
    : 'You can undo this until a hole is finished without them.';
}

function RemovalConfirmation({ game, getLabel, playerId }: MenuPageProps & { playerId: string }) {
  const { clock } = useServices();
  const { updateGame } = useActions();
  const applyRemoval = (current: Game, now: number) => removePlayer(current, playerId, now);
  const [consequence] = useState(() =>
    describeConsequence(applyRemoval(game, clock.getTime()), playerId),
  );

  function confirmRemoval() {
    const { status } = updateGame(game.id, applyRemoval);
    if (status === 'finished') openNewResult(game.id);
    if (status === 'tiebreak') router.push(getTiePath(game.id));
  }

  return (
    <Confirmation
      isDestructive
      title={`Remove ${getLabel(playerId).name}?`}
      message={`Their scores stay on the card, but they can't win. ${consequence}`}
      confirmLabel="Remove"
      onConfirm={confirmRemoval}
    />
  );
}

export function RemovePlayerPage({ game, getLabel }: MenuPageProps) {
  const [playerId, setPlayerId] = useState<string | null>(null);
  if (playerId !== null)
    return <RemovalConfirmation game={game} getLabel={getLabel} playerId={playerId} />;
  return (
    <SheetContent title="Who's leaving?">
      <RowGroup>
        {getActiveSeats(game).map((seat) => {
          const player = getLabel(seat.playerId);
          const error = findRemovalError(game, seat);
          return (
            <Row
              key={player.id}
              hasChevron
              leading={<Avatar player={player} />}
              title={player.name}
              subtitle={error && ROSTER_ERROR_MESSAGES[error]}
              disabled={error !== null}
              onPress={() => setPlayerId(player.id)}
            />
          );
        })}
      </RowGroup>
    </SheetContent>
  );
}
