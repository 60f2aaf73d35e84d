// The server as dev/startBackupServer.ts forks it. It sends its port to the parent process, and
// stops when the parent disconnects. With --temporary, its database is dropped afterwards.
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { parseConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { runCommand, waitForStopSignal } from '../src/runCommand.js';
import { startServer } from '../src/startServer.js';
import { createTemporaryDatabase, prepareDevelopmentDatabase } from './localDatabase.js';

const { values: options } = parseArgs({ options: { temporary: { type: 'boolean' } } });
const stopRequest = Promise.race([waitForStopSignal(), once(process, 'disconnect')]);

async function serveUntilStopped(database: { url: string }): Promise<void> {
  const config = parseConfig({ ...process.env, DATABASE_URL: database.url });
  const server = await startServer(config, createLogger(config.LOG_LEVEL));
  if (process.connected) process.send?.({ port: server.port });
  await stopRequest;
  await server.stop();
}

await runCommand('Backup server', async () => {
  if (!options.temporary) return serveUntilStopped(await prepareDevelopmentDatabase());
  const database = await createTemporaryDatabase();
  await serveUntilStopped(database).finally(database.drop);
});
if (process.connected) process.disconnect();
