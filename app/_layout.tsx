import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CrashScreen } from '@/components/shell/CrashScreen';
import { StartupGate } from '@/components/shell/StartupGate';
import { useTheme } from '@/lib/theme/theme';

/** The anchor puts the tabs under a screen that a link opens, so Back always has a target. */
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashScreen };

export default function RootLayout() {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );
  const isMotionReduced = useReducedMotion();
  const overlayOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    animationDuration: 250,
    gestureEnabled: false,
  } as const;

  return (
    <ThemeProvider value={navigationTheme}>
      <StartupGate>
        <Stack
          screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="game/[gameId]/hand" options={overlayOptions} />
          <Stack.Screen name="game/[gameId]/result" options={{ animation: 'fade' }} />
          <Stack.Screen name="game/[gameId]/share" options={overlayOptions} />
          <Stack.Screen name="scan" options={overlayOptions} />
          <Stack.Screen name="import" options={overlayOptions} />
        </Stack>
      </StartupGate>
    </ThemeProvider>
  );
}
