import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusIcon, StatusView } from '@/components/ui/StatusView';
import { useServices } from '@/lib/services/ServicesContext';
import { useActions, useAppState } from '@/lib/store/hooks';
import { useTheme } from '@/lib/theme/theme';
import { FONT_ASSETS } from '@/lib/theme/typography';

function StartupFailureScreen() {
  const { loadStartupRecords } = useActions();
  return (
    <Screen footer={<Button label="Try again" onPress={() => void loadStartupRecords()} />}>
      <StatusView
        artwork={<StatusIcon name="file-tray-outline" />}
        title="Your games didn't load"
        message="This phone's storage could not be read. Nothing has been changed or deleted."
      />
    </Screen>
  );
}

/** Keeps the splash screen up until the first screen can be drawn in its stored theme. */
export function StartupGate({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const startupStatus = useAppState((state) => state.startupStatus);
  const themePreference = useAppState((state) => state.settings.theme);
  const { loadHistory } = useActions();
  const { appearance } = useServices();
  const { colors, isDark } = useTheme();
  const status = areFontsLoaded || fontError ? startupStatus : 'loading';

  useEffect(() => {
    if (status === 'loading') return;
    appearance.setThemePreference(themePreference);
    void setBackgroundColorAsync(colors.background);
  }, [status, appearance, themePreference, colors]);

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
    if (status === 'ready') void loadHistory();
  }, [status, loadHistory]);

  if (status === 'loading') return null;
  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {status === 'ready' ? children : <StartupFailureScreen />}
    </>
  );
}
