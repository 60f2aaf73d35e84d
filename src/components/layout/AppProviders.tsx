import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import type { Adapters } from '@/adapters/adapters';
import { AppLock } from '@/components/passcode/AppLock';
import { AdaptersContext } from '@/hooks/useAdapters';
import { usePreferences } from '@/hooks/usePreferences';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import type { AppStore } from '@/store/store';
import { PaperThemeProvider } from '@/theme/PaperThemeProvider';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { DialogHost } from './DialogHost';
import { SnackbarHost } from './SnackbarHost';

function AppearanceProviders({ children }: { children: ReactNode }) {
  const { language, theme } = usePreferences();
  return (
    <LanguageProvider preference={language}>
      <ThemeProvider preference={theme}>{children}</ThemeProvider>
    </LanguageProvider>
  );
}

/** From front to back, the layers are: dialog, snackbar, then each screen with its sheets. */
function OverlayProviders({ children }: { children: ReactNode }) {
  return (
    <PaperThemeProvider>
      <DialogHost>
        <SnackbarHost>{children}</SnackbarHost>
      </DialogHost>
    </PaperThemeProvider>
  );
}

interface AppProvidersProps {
  adapters: Adapters;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({ adapters, store, children }: AppProvidersProps) {
  return (
    <AdaptersContext value={adapters}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <AppearanceProviders>
              <AppLock>
                <OverlayProviders>{children}</OverlayProviders>
              </AppLock>
            </AppearanceProviders>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </AdaptersContext>
  );
}
