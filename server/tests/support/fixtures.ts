import pg from 'pg';
import { afterEach, expect, it as baseIt, vi } from 'vitest';

import { createTemporaryDatabase } from '../../scripts/localDatabase.js';
import { parseConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/startServer.js';
import { createApiClient, signIn } from './apiClient.js';
import { Mailbox } from './mailbox.js';

type Settings = Record<string, string>;
type Instance = Awaited<ReturnType<typeof startTestInstance>>;

interface Fixtures {
  temporaryDatabase: Awaited<ReturnType<typeof createTemporaryDatabase>>;
  /** A connection of the test's own to the emptied database. */
  connection: pg.Client;
  mailbox: Mailbox;
  requiredSettings: Settings;
  /** Starts one more instance on the test's database and mailbox. */
  startInstance: (settings?: Settings) => Promise<Instance>;
  /** An instance with the default settings. */
  server: Instance;
  /** A client signed in to `server`. */
  owner: Awaited<ReturnType<typeof signIn>>;
}

async function startTestInstance(settings: Settings, mailbox: Mailbox) {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const { context, port, stop } = await startServer(parseConfig(settings), logger);
  const url = `http://127.0.0.1:${port}`;
  let stopped: Promise<void> | undefined;
  return {
    url,
    context,
    logLines,
    client: createApiClient(url),
    getLastCode: (email: string) => mailbox.getLastCode(email),
    stop: () => (stopped ??= stop()),
  };
}

export const it = baseIt.extend<Fixtures>({
  temporaryDatabase: [
    async ({}, use) => {
      const database = await createTemporaryDatabase();
      await use(database);
      await database.drop();
    },
    { scope: 'file' },
  ],
  connection: async ({ temporaryDatabase }, use) => {
    const connection = new pg.Client(temporaryDatabase.url);
    await connection.connect();
    await connection.query(
      'truncate users, sign_in_codes, rate_limit_counters, feature_requests cascade',
    );
    await use(connection);
    await connection.end();
  },
  mailbox: async ({}, use) => {
    const mailbox = new Mailbox();
    await mailbox.listen();
    await use(mailbox);
    await mailbox.close();
  },
  requiredSettings: async ({ temporaryDatabase, mailbox }, use) => {
    await use({
      DATABASE_URL: temporaryDatabase.url,
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Najimi <no-reply@example.com>',
      HOST: '127.0.0.1',
      PORT: '0',
    });
  },
  startInstance: async ({ connection, mailbox, requiredSettings }, use) => {
    const instances: Instance[] = [];
    await use(async (settings) => {
      const instance = await startTestInstance({ ...requiredSettings, ...settings }, mailbox);
      instances.push(instance);
      return instance;
    });
    // A test that failed inside a transaction would otherwise keep its locks during shutdown.
    await connection.query('rollback');
    await Promise.all(instances.map((instance) => instance.stop()));
  },
  server: async ({ startInstance }, use) => use(await startInstance()),
  owner: async ({ server }, use) => use(await signIn(server)),
});

afterEach(() => {
  vi.useRealTimers();
});

/** Moves `Date` forward and freezes it. Timers keep running. */
export function advanceClock(durationMs: number): void {
  vi.setSystemTime(Date.now() + durationMs);
}

/** Returns every row of every table as text, with bytea columns in hexadecimal. */
export async function dumpRows(connection: pg.Client): Promise<Record<string, string[]>> {
  const tables = await connection.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const rowsByTable: Record<string, string[]> = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await connection.query(`select t::text as text from ${tablename} t`);
    rowsByTable[tablename] = rows.map((row) => row.text);
  }
  return rowsByTable;
}

/** Holds the row lock of every user, so that operations queue in a known order until released. */
export async function lockUsers(connection: pg.Client) {
  await connection.query('begin');
  await connection.query('select 1 from users for update');

  async function countWaitingQueries(): Promise<number> {
    await connection.query('select pg_stat_clear_snapshot()');
    const { rows } = await connection.query(
      `select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rows.length;
  }

  return {
    waitUntilQueueLength: (length: number) => expect.poll(countWaitingQueries).toBe(length),
    release: () => connection.query('commit'),
  };
}
