import { router } from 'expo-router';
import { useShallow } from 'zustand/react/shallow';

import { CardFan } from '@/components/artwork/CardFan';
import { Logo } from '@/components/artwork/Logo';
import { ActiveGameCard } from '@/components/play/ActiveGameCard';
import { RecentGames } from '@/components/play/RecentGames';
import { Button, ButtonRow } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { StatusView } from '@/components/ui/StatusView';
import { useAppState } from '@/lib/store/hooks';
import { useLayout } from '@/lib/theme/useLayout';

const RECENT_GAME_COUNT = 3;

function SecondaryActions() {
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label="Import a game"
        icon="scan-outline"
        onPress={() => router.push('/scan')}
      />
      <Button
        variant="secondary"
        label="Scoring"
        icon="book-outline"
        onPress={() => router.push('/scoring')}
      />
    </ButtonRow>
  );
}

export default function PlayRoute() {
  const activeGame = useAppState((state) => state.activeGame);
  const recentGames = useAppState(
    useShallow((state) => state.endedGames.slice(0, RECENT_GAME_COUNT)),
  );
  const { isShort } = useLayout();
  const hasRecentGames = recentGames.length > 0;

  const footer = !activeGame && (
    <>
      <Button label="New Game" icon="add" onPress={() => router.push('/setup')} />
      <SecondaryActions />
    </>
  );

  return (
    <Screen
      isTab
      header={<TabHeader title="Low Nine" leading={<Logo size={42} />} />}
      footer={footer}
    >
      {activeGame ? (
        <>
          <ActiveGameCard game={activeGame} />
          <SecondaryActions />
        </>
      ) : (
        <StatusView
          artwork={<CardFan cardWidth={isShort || hasRecentGames ? 68 : 104} />}
          title="No game yet"
          message={
            hasRecentGames
              ? 'Shuffle up. The table is waiting.'
              : 'Tap in each hand as it lies on the table. The app does the adding up.'
          }
        />
      )}
      {hasRecentGames && <RecentGames games={recentGames} />}
    </Screen>
  );
}
