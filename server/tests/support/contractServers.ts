import { InMemoryServer } from '../../../dev/fakes/inMemoryServer.js';
import { type ApiServer, signIn } from './apiClient.js';
import { it } from './fixtures.js';

export const LIMITS = { maxSnapshotBytes: 2000, maxBlobBytes: 1000, maxUserBytes: 2500 };

type Fixtures = { api: ApiServer; user: Awaited<ReturnType<typeof signIn>> };

const userFixture = {
  user: async ({ api }, use) => use(await signIn(api)),
};

/** The two implementations of the API, each with an `it` whose fixtures start it with LIMITS. */
export const CONTRACT_SERVERS = [
  {
    name: 'the real server',
    it: it.extend<Fixtures>({
      api: async ({ startInstance }, use) => {
        const instance = await startInstance({
          MAX_SNAPSHOT_BYTES: String(LIMITS.maxSnapshotBytes),
          MAX_BLOB_BYTES: String(LIMITS.maxBlobBytes),
          MAX_USER_BYTES: String(LIMITS.maxUserBytes),
        });
        await use(instance);
      },
      ...userFixture,
    }),
  },
  {
    name: 'the in-memory server',
    it: it.extend<Fixtures>({
      api: async ({}, use) => {
        const server = new InMemoryServer();
        Object.assign(server.limits, LIMITS);
        await server.listen();
        await use(server);
        await server.close();
      },
      ...userFixture,
    }),
  },
];
