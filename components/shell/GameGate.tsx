import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Header } from '@/components/ui/Header';
import type { Game } from '@/lib/rules/types';
import { useAppState } from '@/lib/store/hooks';
import { findGame } from '@/lib/store/selectors';

import { HistoryGate } from './HistoryGate';
import { NotFoundScreen } from './NotFoundScreen';

/** Passes `children` the game that the route's `gameId` names. */
export function GameGate({ children }: { children: (game: Game) => ReactNode }) {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  const storedGame = useAppState((state) => findGame(state, gameId));
  // A deleted game stays on its screen while that screen animates out.
  const [lastGame, setLastGame] = useState(storedGame);
  if (storedGame && storedGame !== lastGame) setLastGame(storedGame);

  const game = storedGame ?? lastGame;
  if (game?.id === gameId) return children(game);
  return (
    <HistoryGate header={<Header />}>
      <NotFoundScreen
        title="This game isn't here"
        message="It may have been deleted from this phone."
      />
    </HistoryGate>
  );
}
