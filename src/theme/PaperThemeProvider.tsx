import { useMemo, type ReactNode } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { useTheme } from './ThemeProvider';
import { FONT_FAMILIES } from './typography';

const fonts = configureFonts({
  config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
});

/** Gives react-native-paper's components the app's colours and font. */
export function PaperThemeProvider({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
    return {
      fonts,
      dark: baseTheme.dark,
      colors: {
        ...baseTheme.colors,
        primary: colors.accent,
        surfaceVariant: colors.inset,
        backdrop: colors.backdrop,
        inverseSurface: colors.inverse,
      },
    };
  }, [scheme, colors]);

  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
