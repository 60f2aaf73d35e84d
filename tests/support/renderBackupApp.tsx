import { storedLastBackupAt } from '@/services/session';
import { InMemoryServer } from '@dev/fakes/inMemoryServer';

import { backUpPhone, createServerAdapters, OWNER_EMAIL } from './backup';
import { renderApp } from './renderApp';
import { addSecureItem } from './secureItems';

/**
 * Renders the app with an in-memory server, by default for a signed-in subscriber. `arrange`
 * receives the AppContext with `server` and `backUp`, which makes a backup of the present data.
 */
export async function renderBackupApp({
  url = '/backup',
  billingState = 'subscribed',
  isSignedIn = true,
  lastBackupAt,
  arrange,
} = {}) {
  const server = new InMemoryServer();
  const app = await renderApp({
    url,
    adapters: createServerAdapters(server),
    async arrange(context) {
      const { adapters } = context;
      await adapters.billing.setState(billingState);
      if (isSignedIn) {
        const session = { ...server.auth.createSession(OWNER_EMAIL), email: OWNER_EMAIL };
        await addSecureItem(adapters, 'session', JSON.stringify(session));
      }
      if (lastBackupAt)
        await storedLastBackupAt.write(adapters.keyValueStorage, lastBackupAt.toISOString());
      await arrange?.({
        ...context,
        server,
        backUp: (options) => backUpPhone(server, context, options),
      });
    },
  });
  return { ...app, server };
}
