import { router } from 'expo-router';
import { useState } from 'react';

import { GoldFrame } from '@/components/result/GoldFrame';
import { Headline } from '@/components/result/Headline';
import { formatGameDetails } from '@/components/result/resultText';
import { WinnerMedallions } from '@/components/result/WinnerMedallions';
import { getResultPath } from '@/components/shell/navigation';
import { Button } from '@/components/ui/Button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Footnote } from '@/components/ui/Section';
import { StatusView } from '@/components/ui/StatusView';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { formatOutcome } from '@/lib/format/gameText';
import { formatScore } from '@/lib/format/numbers';
import { rebuildMissingPlayers } from '@/lib/rules/players';
import { getSeat, getSeatTotal } from '@/lib/rules/seats';
import type { Game } from '@/lib/rules/types';
import { findDuplicateGame } from '@/lib/share/duplicates';
import { matchPlayers } from '@/lib/share/playerMatching';
import { useActions, useAppState, useCurrentTime, useSeatLabels } from '@/lib/store/hooks';

import { ImportHeader } from './ImportHeader';
import { PlayerMatchList } from './PlayerMatchList';

function GameSummaryCard({ game }: { game: Game }) {
  const getLabel = useSeatLabels(game);
  const now = useCurrentTime();
  return (
    <GoldFrame>
      <WinnerMedallions winners={game.winnerIds.map(getLabel)} maxWidth={120} />
      <Headline text={formatOutcome(game, getLabel)} maxFontSize={34} />
      <Footnote>{formatGameDetails(game, now)}</Footnote>
    </GoldFrame>
  );
}

function DuplicateGameScreen({ game }: { game: Game }) {
  return (
    <Screen
      header={<ImportHeader />}
      footer={
        <Button label="Open the game" onPress={() => router.replace(getResultPath(game.id))} />
      }
    >
      <GameSummaryCard game={game} />
      <StatusView
        artwork={<Icon name="checkmark-circle" size={44} color="success" />}
        title="Already in history"
        message="This phone has the game, so there is nothing to add."
      />
    </Screen>
  );
}

/** Requires the whole history, for the duplicate check. */
export function ImportPreview({ game }: { game: Game }) {
  const localPlayers = useAppState((state) => state.players);
  const endedGames = useAppState((state) => state.endedGames);
  const { importGames } = useActions();
  const [players] = useState(() => rebuildMissingPlayers(localPlayers, [game]));
  const [matches, setMatches] = useState(() => matchPlayers(players, localPlayers));
  const [status, addGame] = useAsyncAction(async () => {
    await importGames({ players, games: [game] }, matches);
    playSuccessHaptic();
    router.replace(getResultPath(game.id));
  });

  const duplicateGame = status === 'idle' ? findDuplicateGame(game, endedGames) : undefined;
  if (duplicateGame) return <DuplicateGameScreen game={duplicateGame} />;
  return (
    <Screen
      header={<ImportHeader />}
      footer={<Button label="Add to history" isBusy={status === 'running'} onPress={addGame} />}
    >
      <GameSummaryCard game={game} />
      <PlayerMatchList
        players={players}
        matches={matches}
        onChange={setMatches}
        formatValue={(playerId) => formatScore(getSeatTotal(getSeat(game, playerId)))}
      />
    </Screen>
  );
}
