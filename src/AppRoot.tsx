import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Adapters } from '@/adapters/adapters';
import { AppLoader } from '@/components/layout/AppLoader';

const routeContext = require.context('./app');

export function createAppRoot(createAdapters: () => Adapters) {
  void preventAutoHideAsync();
  const adapters = createAdapters();

  return function AppRoot() {
    return (
      <AppLoader adapters={adapters}>
        <ExpoRoot context={routeContext} />
      </AppLoader>
    );
  };
}
