import { router } from 'expo-router';

import { useCloseSheet } from '@/components/ui/BottomSheet';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { SheetContent } from '@/components/ui/SheetContent';
import { ROSTER_ERROR_MESSAGES } from '@/lib/format/errorText';
import { getOpenHole } from '@/lib/rules/holes';
import { findNewSeatError, findUndoRemovalError, undoRemoval } from '@/lib/rules/roster';
import { useActions } from '@/lib/store/hooks';

import type { MenuPage, MenuPageProps } from './types';

function UndoRemovalRows({ game, getLabel }: MenuPageProps) {
  const closeSheet = useCloseSheet();
  const { updateGame } = useActions();
  return game.seats.map((seat) => {
    const error = findUndoRemovalError(game, seat);
    if (error !== null && error !== 'player_limit') return null;
    return (
      <Row
        key={seat.playerId}
        leading={<Icon name="arrow-undo-outline" />}
        title={`Undo removing ${getLabel(seat.playerId).name}`}
        subtitle={error && ROSTER_ERROR_MESSAGES[error]}
        disabled={error !== null}
        onPress={() =>
          closeSheet(() => updateGame(game.id, (current) => undoRemoval(current, seat.playerId)))
        }
      />
    );
  });
}

export function MainPage({
  game,
  getLabel,
  onOpenPage,
}: MenuPageProps & { onOpenPage: (page: MenuPage) => void }) {
  const closeSheet = useCloseSheet();
  const newSeatError = findNewSeatError(game);
  return (
    <SheetContent title="This game" closeLabel="Close">
      <RowGroup>
        {newSeatError !== 'roster_locked' && (
          <>
            <Row
              hasChevron
              leading={<Icon name="person-add-outline" />}
              title="Add player"
              subtitle={newSeatError && ROSTER_ERROR_MESSAGES[newSeatError]}
              disabled={newSeatError !== null}
              onPress={() => onOpenPage('addPlayer')}
            />
            <Row
              hasChevron
              leading={<Icon name="person-remove-outline" />}
              title="Remove player"
              onPress={() => onOpenPage('removePlayer')}
            />
          </>
        )}
        <UndoRemovalRows game={game} getLabel={getLabel} />
        {getOpenHole(game) !== null && (
          <>
            <Row
              hasChevron
              leading={<Icon name="swap-horizontal" />}
              title="Change dealer"
              onPress={() => onOpenPage('changeDealer')}
            />
            <Row
              hasChevron
              leading={<Icon name="book-outline" />}
              title="Scoring"
              onPress={() => closeSheet(() => router.push('/scoring'))}
            />
          </>
        )}
        {game.status === 'tiebreak' ? (
          <Row
            hasChevron
            leading={<Icon name="people-outline" />}
            title="Share the win"
            onPress={() => onOpenPage('shareWin')}
          />
        ) : (
          <Row
            leading={<Icon name="stop-circle-outline" color="danger" />}
            title="End game early"
            titleColor="danger"
            onPress={() => onOpenPage('endGame')}
          />
        )}
      </RowGroup>
    </SheetContent>
  );
}
