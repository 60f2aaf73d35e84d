import { renderRouter, screen } from 'expo-router/testing-library';

import { EmptyAdSlot } from '@/adapters/adSlot';
import { AppLoader } from '@/components/layout/AppLoader';
import { FakeCamera } from '@dev/fakes/FakeCamera';

import { waitUntilIdle } from './actions';
import { createTestContext } from './createTestContext';
import { TestDateTimePicker } from './TestDateTimePicker';

/** Thursday, January 14, 2027 at 12:00. */
const DEFAULT_NOW = new Date(2027, 0, 14, 12, 0);

/** Starts the app on the storage in `adapters`. */
async function launchApp(adapters, initialUrl = '/') {
  const router = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppLoader adapters={adapters}>{children}</AppLoader>,
  });
  await waitUntilIdle();
  return router;
}

/**
 * Renders the whole app on real SQLite with fake timers. `arrange` receives the AppContext before
 * the app starts. The result has that context, for assertions on what was stored.
 */
export async function renderApp({ url = '/', now = DEFAULT_NOW, arrange, adapters = {} } = {}) {
  jest.useFakeTimers({ now });
  const context = await createTestContext({
    camera: new FakeCamera(),
    DateTimePicker: TestDateTimePicker,
    AdSlot: EmptyAdSlot,
    ...adapters,
  });
  await arrange?.(context);
  const { getPathname } = await launchApp(context.adapters, url);

  async function restartApp(restartUrl = url) {
    screen.unmount();
    await launchApp(context.adapters, restartUrl);
  }

  return { ...context, getPathname, restartApp };
}
