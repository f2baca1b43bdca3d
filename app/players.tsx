import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { PlayerSheet } from '@/components/settings/PlayerSheet';
import { HistoryGate } from '@/components/shell/HistoryGate';
import { Avatar } from '@/components/ui/Avatar';
import { Header } from '@/components/ui/Header';
import { RowGroup } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { StatusIcon, StatusView } from '@/components/ui/StatusView';
import { formatCount } from '@/lib/format/numbers';
import { countGamesPlayed, sortByGamesPlayed } from '@/lib/rules/players';
import type { Player } from '@/lib/rules/types';
import { useAppState, usePlayerLabels } from '@/lib/store/hooks';
import { getAllGames } from '@/lib/store/selectors';

const header = <Header title="Saved players" />;

function PlayersScreen() {
  const players = useAppState((state) => state.players);
  const games = useAppState(useShallow(getAllGames));
  const getLabel = usePlayerLabels();
  const [selectedPlayer, setSelectedPlayer] = useState<Player | null>(null);
  const gameCounts = useMemo(() => countGamesPlayed(games), [games]);
  const sortedPlayers = sortByGamesPlayed(players, gameCounts);
  const groups = [
    { title: 'Regulars', members: sortedPlayers.filter((player) => !player.archived) },
    { title: 'Archived', members: sortedPlayers.filter((player) => player.archived) },
  ].filter((group) => group.members.length > 0);

  return (
    <Screen header={header}>
      {groups.length === 0 && (
        <StatusView
          artwork={<StatusIcon name="people-outline" />}
          title="No players yet"
          message="Everyone you seat in a game is saved here, ready to add with one tap."
        />
      )}
      {groups.map(({ title, members }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {members.map((player) => (
              <Row
                key={player.id}
                hasChevron
                leading={<Avatar player={getLabel(player.id)} />}
                title={player.name}
                subtitle={formatCount(gameCounts.get(player.id) ?? 0, 'game')}
                onPress={() => setSelectedPlayer(player)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      {selectedPlayer && (
        <PlayerSheet
          player={selectedPlayer}
          hasGames={gameCounts.has(selectedPlayer.id)}
          onDismiss={() => setSelectedPlayer(null)}
        />
      )}
    </Screen>
  );
}

export default function PlayersRoute() {
  return (
    <HistoryGate header={header}>
      <PlayersScreen />
    </HistoryGate>
  );
}
