import { useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { ServicesContext } from '@/lib/services/ServicesContext';
import type { Services } from '@/lib/services/types';
import { createAppStore } from '@/lib/store/createAppStore';
import { AppStoreContext } from '@/lib/store/hooks';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/lib/theme/theme';

import { useAppLifecycle } from './useAppLifecycle';

/** Creates the store. It sits above the router's error boundary, so a crash loses no state. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const [appStore] = useState(() => createAppStore(services));
  const themePreference = useStore(appStore.store, (state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const scheme = themePreference === 'system' ? systemScheme : themePreference;
  useAppLifecycle(appStore);

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <AppStoreContext value={appStore}>
          <ThemeContext value={scheme === 'light' ? LIGHT_THEME : DARK_THEME}>
            {children}
          </ThemeContext>
        </AppStoreContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
