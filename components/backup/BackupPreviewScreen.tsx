import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PlayerMatchList } from '@/components/import/PlayerMatchList';
import { Button } from '@/components/ui/Button';
import { FigureRow } from '@/components/ui/FigureRow';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { StatusIcon, StatusView } from '@/components/ui/StatusView';
import { formatCount } from '@/lib/format/numbers';
import { matchPlayers, type PlayerMatches } from '@/lib/share/playerMatching';
import { useAppState } from '@/lib/store/hooks';
import type { BackupPreview } from '@/lib/store/transferActions';

import { BackupHeader } from './BackupHeader';

interface BackupPreviewScreenProps {
  preview: BackupPreview;
  /** `summary` names what is added, such as "12 games". */
  onAdd: (matches: PlayerMatches, summary: string) => void;
}

export function BackupPreviewScreen({ preview, onAdd }: BackupPreviewScreenProps) {
  const { additions, duplicateGameCount, unreadableGameCount } = preview;
  const localPlayers = useAppState((state) => state.players);
  const [matches, setMatches] = useState(() => matchPlayers(additions.players, localPlayers));
  const newGameCount = additions.games.length;
  const newPlayerCount = additions.players.length - matches.size;
  const [hasAdditions] = useState(newGameCount + newPlayerCount > 0);
  const summary =
    newGameCount > 0 ? formatCount(newGameCount, 'game') : formatCount(newPlayerCount, 'player');

  return (
    <Screen
      header={<BackupHeader />}
      footer={
        newGameCount + newPlayerCount > 0 ? (
          <Button label={`Add ${summary}`} onPress={() => onAdd(matches, summary)} />
        ) : (
          <Button label="Done" onPress={router.back} />
        )
      }
    >
      <Panel isHighlighted style={styles.counts}>
        <FigureRow
          figures={[
            { label: 'New games', value: String(newGameCount) },
            { label: 'Already here', value: String(duplicateGameCount) },
            { label: 'New players', value: String(newPlayerCount) },
          ]}
        />
      </Panel>
      {unreadableGameCount > 0 && (
        <InlineMessage
          isCentered
          text={`${formatCount(unreadableGameCount, 'game')} in this file can't be read and will be skipped`}
        />
      )}
      {hasAdditions ? (
        <PlayerMatchList players={additions.players} matches={matches} onChange={setMatches} />
      ) : (
        <StatusView
          artwork={<StatusIcon name="checkmark-done" />}
          title="Nothing new to add"
          message="This phone already has everything that can be read from this backup."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  counts: { paddingVertical: 18 },
});
