import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { Header } from '@/components/ui/Header';
import { GAME_STATUSES, type Game, type GameStatus } from '@/lib/rules/types';
import { useAppState } from '@/lib/store/hooks';
import { findGame } from '@/lib/store/selectors';

import { HistoryGate } from './HistoryGate';
import { NotFoundScreen } from './NotFoundScreen';

interface GameGateProps {
  /** The statuses that the screen can show. A link can name a game in any other. */
  statuses?: readonly GameStatus[];
  children: (game: Game) => ReactNode;
}

/** Passes `children` the game that the route's `gameId` names. */
export function GameGate({ statuses = GAME_STATUSES, children }: GameGateProps) {
  const { gameId } = useLocalSearchParams<{ gameId: string }>();
  const storedGame = useAppState((state) => findGame(state, gameId));
  // A deleted game stays on its screen while that screen animates out.
  const [lastGame, setLastGame] = useState(storedGame);
  if (storedGame && storedGame !== lastGame) setLastGame(storedGame);

  const latestGame = storedGame ?? lastGame;
  // A covered screen catches up after the focused one has been drawn.
  const deferredGame = useDeferredValue(latestGame);
  const game = useIsFocused() ? latestGame : deferredGame;
  if (game?.id === gameId)
    return statuses.includes(game.status) ? children(game) : <NotFoundScreen />;
  return (
    <HistoryGate header={<Header />}>
      <NotFoundScreen
        title="This game isn't here"
        message="It may have been deleted from this phone."
      />
    </HistoryGate>
  );
}
