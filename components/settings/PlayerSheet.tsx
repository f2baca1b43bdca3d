import { useState } from 'react';

import { BottomSheet, useCloseSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Confirmation, SheetContent } from '@/components/ui/SheetContent';
import { TextField } from '@/components/ui/TextField';
import { formatNameError } from '@/lib/format/errorText';
import { findNameError } from '@/lib/rules/playerName';
import { getOtherNames } from '@/lib/rules/players';
import type { Player } from '@/lib/rules/types';
import { useActions, useAppState } from '@/lib/store/hooks';

interface PlayerSheetProps {
  player: Player;
  hasGames: boolean;
  onDismiss: () => void;
}

function RenamePage({ player }: { player: Player }) {
  const closeSheet = useCloseSheet();
  const players = useAppState((state) => state.players);
  const { renamePlayer } = useActions();
  const [name, setName] = useState(player.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = findNameError(name, getOtherNames(players, player.id));

  function saveName() {
    setHasSubmitted(true);
    if (!error) closeSheet(() => renamePlayer(player, name));
  }

  return (
    <SheetContent
      title={`Rename ${player.name}`}
      message="The new name shows in all their games."
      action={<Button label="Save" onPress={saveName} />}
    >
      <TextField
        autoFocus
        label="Player name"
        value={name}
        autoCapitalize="words"
        enterKeyHint="done"
        errorMessage={hasSubmitted && error ? formatNameError(error, name) : null}
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
    </SheetContent>
  );
}

function PlayerPages({ player, hasGames }: Omit<PlayerSheetProps, 'onDismiss'>) {
  const closeSheet = useCloseSheet();
  const { setPlayerArchived, deletePlayer } = useActions();
  const [page, setPage] = useState<'main' | 'rename' | 'delete'>('main');
  const toggleArchived = () => closeSheet(() => setPlayerArchived(player, !player.archived));

  if (page === 'rename') return <RenamePage player={player} />;
  if (page === 'delete') {
    return (
      <Confirmation
        isDestructive
        title={`Delete ${player.name}?`}
        message="They are in no game, so no scores are lost."
        confirmLabel="Delete"
        onConfirm={() => deletePlayer(player.id)}
      />
    );
  }
  return (
    <SheetContent title={player.name} closeLabel="Close">
      <RowGroup>
        <Row
          hasChevron
          leading={<Icon name="pencil-outline" />}
          title="Rename"
          onPress={() => setPage('rename')}
        />
        {player.archived && (
          <Row
            leading={<Icon name="arrow-undo-outline" />}
            title="Restore"
            subtitle="Offers them for new games again"
            onPress={toggleArchived}
          />
        )}
        {!player.archived && hasGames && (
          <Row
            leading={<Icon name="archive-outline" />}
            title="Archive"
            subtitle="Hides them from new games. Their scores stay."
            onPress={toggleArchived}
          />
        )}
        {!hasGames && (
          <Row
            leading={<Icon name="trash-outline" color="danger" />}
            title="Delete"
            titleColor="danger"
            onPress={() => setPage('delete')}
          />
        )}
      </RowGroup>
    </SheetContent>
  );
}

export function PlayerSheet({ onDismiss, ...pageProps }: PlayerSheetProps) {
  return (
    <BottomSheet onDismiss={onDismiss}>
      <PlayerPages {...pageProps} />
    </BottomSheet>
  );
}
