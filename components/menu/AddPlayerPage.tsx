import { useState } from 'react';

import { NameField } from '@/components/setup/NameField';
import { RegularChips } from '@/components/setup/RegularChips';
import { usePlayerEntry } from '@/components/setup/usePlayerEntry';
import { Avatar } from '@/components/ui/Avatar';
import { useCloseSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Panel';
import { RadioRow } from '@/components/ui/Row';
import { SheetContent } from '@/components/ui/SheetContent';
import { ROSTER_ERROR_MESSAGES } from '@/lib/format/errorText';
import { getCurrentHole } from '@/lib/rules/holes';
import { findJoinError, findUndoRemovalError } from '@/lib/rules/roster';
import { findNextSeat, findSeat, getActiveSeats } from '@/lib/rules/seats';
import type { Game, Player } from '@/lib/rules/types';
import { useActions, useRegularPlayers } from '@/lib/store/hooks';

import type { MenuPageProps } from './types';

function describeJoining(game: Game): string {
  const currentHole = getCurrentHole(game);
  return `They play from hole ${currentHole}.${currentHole > 1 ? ' Missed holes count 0.' : ''}`;
}

function findJoinRefusal(game: Game, player: Player): string | null {
  const seat = findSeat(game, player.id);
  if (seat && !findUndoRemovalError(game, seat))
    return `Choose "Undo removing ${player.name}" in the game menu`;
  const error = findJoinError(game, player.id);
  return error && ROSTER_ERROR_MESSAGES[error];
}

function PlayerStep({
  game,
  getLabel,
  onChoose,
}: MenuPageProps & { onChoose: (player: Player) => void }) {
  const unseatedPlayers = useRegularPlayers().filter((player) => !findSeat(game, player.id));
  const { fieldProps, submitPlayer } = usePlayerEntry({
    takenNames: getActiveSeats(game).map((seat) => getLabel(seat.playerId).name),
    findRefusal: (player) => findJoinRefusal(game, player),
    onAccept: onChoose,
  });
  return (
    <SheetContent title="Who's joining?" message={describeJoining(game)}>
      <NameField {...fieldProps} />
      <RegularChips players={unseatedPlayers} onPress={submitPlayer} />
    </SheetContent>
  );
}

function SeatStep({ game, getLabel, player }: MenuPageProps & { player: Player }) {
  const closeSheet = useCloseSheet();
  const { joinGame } = useActions();
  const activeSeats = getActiveSeats(game);
  const [neighborId, setNeighborId] = useState(activeSeats.at(-1)?.playerId);

  function confirmSeat() {
    if (neighborId !== undefined) closeSheet(() => joinGame(game.id, player, neighborId));
  }

  return (
    <SheetContent
      title={`Where does ${player.name} sit?`}
      message={describeJoining(game)}
      action={<Button label="Add to game" onPress={confirmSeat} />}
    >
      <RowGroup role="radiogroup" aria-label="Seat">
        {activeSeats.map((seat) => {
          const neighbor = getLabel(seat.playerId);
          const nextSeat = findNextSeat(game, neighbor.id, activeSeats) ?? seat;
          return (
            <RadioRow
              key={neighbor.id}
              leading={<Avatar player={neighbor} />}
              title={`After ${neighbor.name}`}
              subtitle={`Before ${getLabel(nextSeat.playerId).name}`}
              isSelected={neighbor.id === neighborId}
              onPress={() => setNeighborId(neighbor.id)}
            />
          );
        })}
      </RowGroup>
    </SheetContent>
  );
}

export function AddPlayerPage(props: MenuPageProps) {
  const [player, setPlayer] = useState<Player | null>(null);
  return player ? (
    <SeatStep {...props} player={player} />
  ) : (
    <PlayerStep {...props} onChoose={setPlayer} />
  );
}
