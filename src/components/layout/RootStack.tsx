import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';
import { Portal } from 'react-native-paper';

import { useTheme } from '@/theme/ThemeProvider';

import { AppEffects } from './AppEffects';

/**
 * No route is a native modal, because a native modal would render above the lock screen. Each screen
 * hosts its own portals, so that a screen pushed over it also covers its sheets.
 */
export function RootStack() {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        // iOS 26's full-screen back gesture would compete with the day and photo pagers.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ children }) => <Portal.Host>{children}</Portal.Host>}
      />
      <AppEffects />
    </ThemeProvider>
  );
}
