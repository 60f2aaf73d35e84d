import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';

import { useTheme } from '@/theme/ThemeProvider';

import { AppEffects } from './AppEffects';
import { SheetHost } from './SheetHost';

/**
 * No route is a native modal, because a native modal would render above the lock screen. Each screen
 * hosts its own sheets, so that a screen pushed over it also covers them.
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
        screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
      />
      <AppEffects />
    </ThemeProvider>
  );
}
