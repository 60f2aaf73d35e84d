import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { ZenKakuGothicNew_500Medium } from '@expo-google-fonts/zen-kaku-gothic-new/500Medium';
import { ZenKakuGothicNew_700Bold } from '@expo-google-fonts/zen-kaku-gothic-new/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters/adapters';
import { MIGRATIONS } from '@/db/bundledMigrations';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { initializeInstallation } from '@/services/installation';
import { runLaunchMaintenance } from '@/services/launchMaintenance';
import { openAppContext } from '@/services/openAppContext';
import { readPasscodeSettings } from '@/services/passcode';
import { storedPreferences } from '@/services/storedPreferences';
import { readCachedStatus } from '@/services/subscription';
import { createLockState } from '@/store/lockSlice';
import { createStore, type AppStore } from '@/store/store';
import { createBillingState } from '@/store/subscriptionSlice';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { AppProviders } from './AppProviders';
import { FailureScreen } from './FailureScreen';

const FONTS = {
  ZenKakuGothicNew_500Medium,
  ZenKakuGothicNew_700Bold,
  ...MaterialCommunityIcons.font,
};

type StartupResult =
  { status: 'ready'; store: AppStore } | { status: 'failed'; preferences: Preferences };

async function startApp(adapters: Adapters): Promise<StartupResult> {
  const readPreferences = () => storedPreferences.read(adapters.keyValueStorage);
  try {
    await initializeInstallation(adapters);
    const lock = createLockState(await readPasscodeSettings(adapters));
    const subscription = createBillingState(await readCachedStatus(adapters));
    const context = await openAppContext(adapters, MIGRATIONS);
    // Opening the context completes an interrupted restore, which rewrites the preferences.
    const preferences = await readPreferences();
    void runLaunchMaintenance(context);
    return { status: 'ready', store: createStore(context, { preferences, lock, subscription }) };
  } catch (error) {
    console.error('Startup failed', error);
    return {
      status: 'failed',
      preferences: await readPreferences().catch(() => DEFAULT_PREFERENCES),
    };
  }
}

/** Keeps the splash screen until the fonts and the database are ready, then renders the app. */
export function AppLoader({ adapters, children }: { adapters: Adapters; children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [result, setResult] = useState<StartupResult>();
  const isSettled = result !== undefined && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (result === undefined) void startApp(adapters).then(setResult);
  }, [adapters, result]);

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {result.status === 'ready' ? (
        <AppProviders adapters={adapters} store={result.store}>
          {children}
        </AppProviders>
      ) : (
        <LanguageProvider preference={result.preferences.language}>
          <ThemeProvider preference={result.preferences.theme}>
            <FailureScreen kind="startup" onRetry={() => setResult(undefined)} />
          </ThemeProvider>
        </LanguageProvider>
      )}
    </SafeAreaProvider>
  );
}
