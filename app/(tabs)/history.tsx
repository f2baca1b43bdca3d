import { router } from 'expo-router';
import { useState } from 'react';

import { DeleteGameSheet } from '@/components/history/DeleteGameSheet';
import { HistoryList } from '@/components/history/HistoryList';
import { HistoryStatusView } from '@/components/shell/HistoryGate';
import { Chip } from '@/components/ui/Chip';
import { TabHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { StatusIcon, StatusView } from '@/components/ui/StatusView';
import { Text } from '@/components/ui/Text';
import type { Game } from '@/lib/rules/types';
import { useAppState } from '@/lib/store/hooks';
import { DENSE_TEXT_SCALE } from '@/lib/theme/metrics';

export default function HistoryRoute() {
  const games = useAppState((state) => state.endedGames);
  const isLoaded = useAppState((state) => state.historyStatus === 'ready');
  const [gameToDelete, setGameToDelete] = useState<Game | null>(null);
  const isEmpty = games.length === 0;

  const importButton = (
    <Chip onPress={() => router.push('/scan')}>
      <Icon name="scan-outline" size={18} />
      <Text variant="label" color="accentText" maxFontSizeMultiplier={DENSE_TEXT_SCALE}>
        Import
      </Text>
    </Chip>
  );

  return (
    <Screen
      isTab
      isScrollable={isEmpty}
      header={<TabHeader title="History" trailing={importButton} />}
    >
      {isEmpty ? <HistoryStatusView /> : <HistoryList games={games} onDelete={setGameToDelete} />}
      {isEmpty && isLoaded && (
        <StatusView
          artwork={<StatusIcon name="time-outline" />}
          title="Finished games appear here"
          message="Play nine holes, or import a game that someone else scored."
        />
      )}
      {gameToDelete && (
        <DeleteGameSheet game={gameToDelete} onDismiss={() => setGameToDelete(null)} />
      )}
    </Screen>
  );
}
