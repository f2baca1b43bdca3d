import { router } from 'expo-router';

import { getResultPath, getTiePath, openHandEntry } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { formatHoleName } from '@/lib/format/numbers';
import { getDealerId } from '@/lib/rules/dealer';
import { getCurrentHole, getOpenHole, getUnscoredSeats, hasHoleEntry } from '@/lib/rules/holes';
import type { LabelLookup } from '@/lib/rules/playerLabels';
import { PLAYOFF_HOLE, type Game } from '@/lib/rules/types';

interface ScorecardActionsProps {
  game: Game;
  getLabel: LabelLookup;
  onEndGame: () => void;
}

/** The one step that moves the game on from its current state. */
export function ScorecardActions({ game, getLabel, onEndGame }: ScorecardActionsProps) {
  const holeNumber = getCurrentHole(game);
  const [nextSeat] = getOpenHole(game) === null ? [] : getUnscoredSeats(game, holeNumber);

  if (nextSeat) {
    const isAfterCompletedHole =
      holeNumber > 1 && holeNumber < PLAYOFF_HOLE && !hasHoleEntry(game, holeNumber);
    const dealerName = getLabel(getDealerId(game, holeNumber)).name;
    return (
      <>
        {isAfterCompletedHole && (
          <InlineMessage
            isCentered
            tone="success"
            text={`Hole ${holeNumber - 1} is in. ${dealerName} deals next.`}
          />
        )}
        <Button
          label={`Score ${formatHoleName(holeNumber)}`}
          onPress={() => openHandEntry(game.id, { playerId: nextSeat.playerId, holeNumber })}
        />
      </>
    );
  }
  if (game.status === 'tiebreak') {
    return (
      <Button label="Settle the tie" icon="flag" onPress={() => router.push(getTiePath(game.id))} />
    );
  }
  if (game.status === 'in_progress') {
    return (
      <>
        <InlineMessage isCentered tone="info" text="A game needs two players to go on." />
        <Button label="End game" onPress={onEndGame} />
      </>
    );
  }
  return <Button label="Done" onPress={() => router.dismissTo(getResultPath(game.id))} />;
}
