import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { HistoryStatusView } from '@/components/shell/HistoryGate';
import { LeaderboardPreview } from '@/components/stats/LeaderboardPreview';
import { UnlockedStats } from '@/components/stats/UnlockedStats';
import { UnlockOffer } from '@/components/stats/UnlockOffer';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useActions, useAppState } from '@/lib/store/hooks';
import { isUnlocked } from '@/lib/store/selectors';

export default function StatsRoute() {
  const hasUnlock = useAppState(isUnlocked);
  const isHistoryLoaded = useAppState((state) => state.historyStatus === 'ready');
  const { checkEntitlement } = useActions();
  useFocusEffect(useCallback(() => void checkEntitlement(), [checkEntitlement]));

  return (
    <Screen isTab header={<TabHeader title="Stats" />}>
      {hasUnlock && (isHistoryLoaded ? <UnlockedStats /> : <HistoryStatusView />)}
      {!hasUnlock && (
        <>
          <LeaderboardPreview />
          <UnlockOffer />
        </>
      )}
    </Screen>
  );
}
