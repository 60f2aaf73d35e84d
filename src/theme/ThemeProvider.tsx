import './global.css';

import { StatusBar } from 'expo-status-bar';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import type { ThemePreference } from '@/domain/preferences';

import type { ColorScheme, Colors } from './colors';
import palette from './palette.json';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const ThemeContext = createContext<Theme>({ scheme: 'light', colors: palette.light });

export function useTheme(): Theme {
  return use(ThemeContext);
}

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(() => ({ scheme, colors: palette[scheme] }), [scheme]);
  const variables = useMemo(() => vars(theme.colors), [theme]);

  // Native keyboards and pickers take their appearance from this setting.
  useEffect(() => nativeColorScheme.set(preference), [preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={variables}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ThemeContext>
  );
}
