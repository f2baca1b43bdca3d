import { router } from 'expo-router';
import { useState } from 'react';

import { getTiePath, openNewResult } from '@/components/shell/navigation';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { getEditableSeats } from '@/lib/rules/entries';
import { getUnscoredSeats } from '@/lib/rules/holes';
import { isAwaitingTieResolution } from '@/lib/rules/outcome';
import { findNextSeat, getEntry } from '@/lib/rules/seats';
import type { Game, Seat } from '@/lib/rules/types';
import { useAppStore } from '@/lib/store/hooks';
import { findUnsavedCorrections } from '@/lib/store/selectors';

import { DiscardCorrectionGuard } from './DiscardCorrectionGuard';
import { HandEditor } from './HandEditor';

interface HandScreenProps {
  game: Game;
  holeNumber: number;
  initialPlayerId: string;
}

/** The hands of one hole, one player at a time. */
export function HandScreen({ game, holeNumber, initialPlayerId }: HandScreenProps) {
  const { store } = useAppStore();
  const [selectedId, setSelectedId] = useState(initialPlayerId);
  const [gameOnOpen] = useState(game);
  const editableSeats = getEditableSeats(game, holeNumber);
  const seat = editableSeats.find(({ playerId }) => playerId === selectedId) ?? editableSeats[0];
  if (!seat) return <NotFoundScreen />;

  function closeScreen(savedGame: Game) {
    const hasJustFinished = savedGame.status === 'finished' && gameOnOpen.status !== 'finished';
    const hasJustTied = isAwaitingTieResolution(savedGame) && !isAwaitingTieResolution(gameOnOpen);
    if (hasJustFinished) openNewResult(game.id);
    else if (hasJustTied) router.replace(getTiePath(game.id));
    else router.back();
  }

  function openNextHand(savedSeat: Seat, savedGame: Game) {
    const wasCorrection = getEntry(savedSeat, holeNumber) !== null;
    const nextSeat = findNextSeat(savedGame, savedSeat.playerId, [
      ...findUnsavedCorrections(store.getState(), savedGame, holeNumber),
      ...(wasCorrection ? [] : getUnscoredSeats(savedGame, holeNumber)),
    ]);
    if (nextSeat) setSelectedId(nextSeat.playerId);
    else closeScreen(savedGame);
  }

  return (
    <>
      <HandEditor
        game={game}
        address={{ playerId: seat.playerId, holeNumber }}
        onSelectPlayer={setSelectedId}
        onSaved={(savedGame) => openNextHand(seat, savedGame)}
      />
      <DiscardCorrectionGuard
        game={game}
        holeNumber={holeNumber}
        onDiscarded={() => closeScreen(game)}
      />
    </>
  );
}
