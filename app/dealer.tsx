import { Redirect } from 'expo-router';
import { useState } from 'react';

import { DealerScreen } from '@/components/setup/DealerScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { isValidPlayerCount } from '@/lib/rules/game';
import { createLabels } from '@/lib/rules/playerLabels';
import { useAppStore } from '@/lib/store/hooks';
import { getSetupPlayers } from '@/lib/store/selectors';

export default function DealerRoute() {
  const { store } = useAppStore();
  // Read once, because starting the game changes both while this screen is still visible.
  const [players] = useState(() => createLabels(getSetupPlayers(store.getState())));
  const [hadActiveGame] = useState(() => store.getState().activeGame !== null);
  if (hadActiveGame)
    return (
      <NotFoundScreen
        title="A game is in progress"
        message="Finish or end it before you start another."
      />
    );
  if (!isValidPlayerCount(players.length)) return <Redirect href="/setup" />;
  return <DealerScreen players={players} />;
}
