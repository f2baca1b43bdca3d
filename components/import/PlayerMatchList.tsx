import { useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { BottomSheet, useCloseSheet } from '@/components/ui/BottomSheet';
import { IconCircle } from '@/components/ui/IconCircle';
import { RowGroup } from '@/components/ui/Panel';
import { RadioRow, Row } from '@/components/ui/Row';
import { Footnote, Section } from '@/components/ui/Section';
import { SheetContent } from '@/components/ui/SheetContent';
import { Text } from '@/components/ui/Text';
import { createLabels, type PlayerLabel } from '@/lib/rules/playerLabels';
import { createUniqueName } from '@/lib/rules/playerName';
import type { Player } from '@/lib/rules/types';
import { setPlayerMatch, type PlayerMatches } from '@/lib/share/playerMatching';
import { useAppState, usePlayerLabels } from '@/lib/store/hooks';

interface MatchProps {
  matches: PlayerMatches;
  onChange: (matches: PlayerMatches) => void;
}

function MatchPage({ player, matches, onChange }: MatchProps & { player: PlayerLabel }) {
  const closeSheet = useCloseSheet();
  const localPlayers = useAppState((state) => state.players);
  const getLabel = usePlayerLabels();
  const matchedId = matches.get(player.id);
  const takenIds = [...matches.values()].filter((localId) => localId !== matchedId);
  const selectMatch = (localId: string | null) =>
    closeSheet(() => onChange(setPlayerMatch(matches, player.id, localId)));

  return (
    <SheetContent
      title={`Who is ${player.name}?`}
      message="Their scores count for the player you choose."
    >
      <RowGroup role="radiogroup" aria-label="Your players">
        <RadioRow
          leading={<IconCircle icon="add" />}
          title="New player"
          isSelected={matchedId === undefined}
          onPress={() => selectMatch(null)}
        />
        {localPlayers.map(({ id, name }) => (
          <RadioRow
            key={id}
            leading={<Avatar player={getLabel(id)} />}
            title={name}
            subtitle={takenIds.includes(id) ? 'Already matched' : null}
            isSelected={id === matchedId}
            onPress={() => selectMatch(id)}
          />
        ))}
      </RowGroup>
    </SheetContent>
  );
}

interface PlayerMatchListProps extends MatchProps {
  players: readonly Player[];
  /** The number at the end of a player's row. */
  formatValue?: (playerId: string) => string;
}

/** The players of a link or backup, each with the saved player that they will count for. */
export function PlayerMatchList({ players, matches, onChange, formatValue }: PlayerMatchListProps) {
  const localPlayers = useAppState((state) => state.players);
  const getLocalLabel = usePlayerLabels();
  const [selectedPlayer, setSelectedPlayer] = useState<PlayerLabel | null>(null);
  const canChangeMatch = localPlayers.length > 0;

  function findMatch({ id }: PlayerLabel): PlayerLabel | null {
    const localId = matches.get(id);
    return localId === undefined ? null : getLocalLabel(localId);
  }

  function describeMatch(incomingPlayer: PlayerLabel): string {
    const { name } = incomingPlayer;
    const match = findMatch(incomingPlayer);
    if (match) return `Matches your ${match.name}`;
    const savedName = createUniqueName(
      name,
      localPlayers.map((player) => player.name),
    );
    return savedName === name ? 'New player' : `New player, saved as ${savedName}`;
  }

  return (
    <Section title="Players">
      <RowGroup>
        {createLabels(players).map((player) => (
          <Row
            key={player.id}
            hasChevron={canChangeMatch}
            leading={<Avatar player={findMatch(player) ?? player} />}
            title={player.name}
            subtitle={describeMatch(player)}
            subtitleColor={matches.has(player.id) ? 'textMuted' : 'accentText'}
            trailing={formatValue && <Text variant="number">{formatValue(player.id)}</Text>}
            onPress={canChangeMatch ? () => setSelectedPlayer(player) : undefined}
          />
        ))}
      </RowGroup>
      {canChangeMatch && <Footnote>Know someone by another name? Tap to match them.</Footnote>}
      {selectedPlayer && (
        <BottomSheet onDismiss={() => setSelectedPlayer(null)}>
          <MatchPage player={selectedPlayer} matches={matches} onChange={onChange} />
        </BottomSheet>
      )}
    </Section>
  );
}
