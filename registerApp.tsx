import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Services } from '@/lib/services/types';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const routeContext = require.context('./app');
  registerRootComponent(function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  });
}
