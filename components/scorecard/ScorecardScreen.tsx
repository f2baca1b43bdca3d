import { memo, useCallback, useState } from 'react';

import { GameMenu } from '@/components/menu/GameMenu';
import type { MenuPage } from '@/components/menu/types';
import { openHandEntry } from '@/components/shell/navigation';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { formatProgress } from '@/lib/format/gameText';
import { getOpenHole, isGameRunning } from '@/lib/rules/holes';
import { getLead } from '@/lib/rules/standings';
import type { EntryAddress, Game } from '@/lib/rules/types';
import { useSeatLabels } from '@/lib/store/hooks';

import { LeaderBanner } from './LeaderBanner';
import { ScorecardActions } from './ScorecardActions';
import { ScoreGrid } from './ScoreGrid';

/** The scorecard of a running game, which is also where an ended game is corrected. */
export const ScorecardScreen = memo(function ScorecardScreen({ game }: { game: Game }) {
  const getLabel = useSeatLabels(game);
  const [menuPage, setMenuPage] = useState<MenuPage | null>(null);
  const openCell = useCallback(
    (address: EntryAddress) => openHandEntry(game.id, address),
    [game.id],
  );
  const lead = game.status === 'abandoned' ? null : getLead(game);
  const openHole = getOpenHole(game);
  const hasMenu = game.status === 'in_progress' || openHole !== null;

  return (
    <Screen
      header={
        <Header
          title={isGameRunning(game) ? formatProgress(game) : 'Edit scores'}
          trailing={
            hasMenu && (
              <IconButton
                icon="ellipsis-horizontal-circle-outline"
                label="Game menu"
                onPress={() => setMenuPage('main')}
              />
            )
          }
        />
      }
      footer={
        <ScorecardActions
          game={game}
          getLabel={getLabel}
          onEndGame={() => setMenuPage('endGame')}
        />
      }
    >
      <LeaderBanner game={game} lead={lead} getLabel={getLabel} />
      <ScoreGrid
        game={game}
        seats={game.seats}
        highlightedIds={lead?.playerIds ?? []}
        openHole={openHole}
        getLabel={getLabel}
        onPressCell={openCell}
      />
      {menuPage && (
        <GameMenu game={game} getLabel={getLabel} page={menuPage} onChangePage={setMenuPage} />
      )}
    </Screen>
  );
});
