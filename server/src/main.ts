import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { runCommand, waitForStopSignal } from './runCommand.js';
import { startServer } from './startServer.js';

await runCommand('Server', async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  // Node's default handler prints the whole error, which may quote query parameters.
  process.on('uncaughtException', (err) => {
    logger.fatal({ err }, 'Uncaught exception');
    process.exit(1);
  });

  const stopSignal = waitForStopSignal();
  const server = await startServer(config, logger);
  logger.info({ signal: await stopSignal }, 'Stopping');
  await server.stop();
  logger.info('Stopped');
});
