// The two ways to end a game from the menu.
import { openNewResult, returnToPlay } from '@/components/shell/navigation';
import { Confirmation } from '@/components/ui/SheetContent';
import { formatNames } from '@/lib/format/gameText';
import { hasAnyEntry } from '@/lib/rules/game';
import { shareWin } from '@/lib/rules/outcome';
import { useActions } from '@/lib/store/hooks';

import type { MenuPageProps } from './types';

export function EndGamePage({ game }: MenuPageProps) {
  const { endGameEarly } = useActions();
  const message = hasAnyEntry(game)
    ? "Nobody wins. The scores stay in History and count in no statistics. The game can't be resumed."
    : 'No score has been entered, so this game is discarded.';

  function endGame() {
    if (endGameEarly(game.id)) openNewResult(game.id);
    else returnToPlay();
  }

  return (
    <Confirmation
      isDestructive
      title="End the game early?"
      message={message}
      confirmLabel="End game"
      onConfirm={endGame}
    />
  );
}

export function ShareWinPage({ game, getLabel }: MenuPageProps) {
  const { updateGame } = useActions();

  function confirmSharedWin() {
    updateGame(game.id, shareWin);
    openNewResult(game.id);
  }

  return (
    <Confirmation
      title="Call off the playoff?"
      message={`${formatNames(game.playoffPlayerIds, getLabel)} win together. Any score on this playoff hole is dropped.`}
      confirmLabel="Share the win"
      onConfirm={confirmSharedWin}
    />
  );
}
