import { Redirect } from 'expo-router';
import { useState } from 'react';

import { DealerScreen } from '@/components/setup/DealerScreen';
import { isValidPlayerCount } from '@/lib/rules/game';
import { createLabels } from '@/lib/rules/playerLabels';
import { useAppStore } from '@/lib/store/hooks';
import { getSetupPlayers } from '@/lib/store/selectors';

export default function DealerRoute() {
  const { store } = useAppStore();
  // Read once, because starting the game empties the setup while this screen is still visible.
  const [players] = useState(() => createLabels(getSetupPlayers(store.getState())));
  if (!isValidPlayerCount(players.length)) return <Redirect href="/setup" />;
  return <DealerScreen players={players} />;
}
