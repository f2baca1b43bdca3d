import { Redirect, useLocalSearchParams } from 'expo-router';

import { HistoryGate } from '@/components/shell/HistoryGate';
import { ProfileScreen } from '@/components/stats/ProfileScreen';
import { Header } from '@/components/ui/Header';
import { useAppState } from '@/lib/store/hooks';
import { isUnlocked } from '@/lib/store/selectors';

export default function ProfileRoute() {
  const { playerId } = useLocalSearchParams<{ playerId: string }>();
  const hasUnlock = useAppState(isUnlocked);
  if (!hasUnlock) return <Redirect href="/stats" />;
  return (
    <HistoryGate header={<Header />}>
      <ProfileScreen playerId={playerId} />
    </HistoryGate>
  );
}
