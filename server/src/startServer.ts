import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Logger } from 'pino';

import { runCleanupLoop } from './cleanup.js';
import type { Config } from './config.js';
import { createApp } from './createApp.js';
import { openDatabase } from './db/database.js';
import { assertDatabaseMigrated } from './db/migrations.js';
import { createMailer } from './mailer.js';
import { createRateLimits } from './rateLimits.js';
import type { ServerContext } from './serverContext.js';

const HTTP_OPTIONS = {
  requestTimeout: 60_000,
  // Longer than the 60 s for which common load balancers reuse an idle connection.
  keepAliveTimeout: 65_000,
};
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, and gives the requests in progress `timeoutMs` to finish. */
async function drainHttpServer(httpServer: Server, timeoutMs: number): Promise<void> {
  // close() ends only the connections that are idle at the time of the call.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), timeoutMs);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function startServer(config: Config, logger: Logger) {
  const database = openDatabase(config, logger);
  const mailer = createMailer(config);
  const rateLimits = createRateLimits(database, config);
  const context: ServerContext = { config, database, logger, mailer, rateLimits };
  const httpServer = createServer(HTTP_OPTIONS, createApp(context));

  try {
    await assertDatabaseMigrated(database);
    await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  } catch (error) {
    await database.$client.end();
    throw error;
  }
  const { port } = httpServer.address() as AddressInfo;
  logger.info({ port }, 'Listening');

  const cleanupController = new AbortController();
  const cleanupLoop = runCleanupLoop(context, cleanupController.signal);

  async function stop(): Promise<void> {
    cleanupController.abort();
    await drainHttpServer(httpServer, config.SHUTDOWN_TIMEOUT_MS);
    await cleanupLoop;
    mailer.close();
    await database.$client.end();
  }

  return { context, port, stop };
}
