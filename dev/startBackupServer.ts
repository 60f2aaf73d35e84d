import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { type ReceivedMail, startMailServer } from './startMailServer';

const SERVER_DIRECTORY = path.join(__dirname, '../server');

const DEFAULT_SETTINGS = {
  MAIL_FROM: 'Najimi <no-reply@najimi.test>',
  // Expo picks the preview's port, and with it the origin, only after the server has started.
  CORS_ORIGINS: '*',
  LOG_LEVEL: 'warn',
};

interface BackupServerOptions {
  /** Environment variables that override those of this process. */
  settings: Record<string, string>;
  hasTemporaryDatabase: boolean;
  onMail: (mail: ReceivedMail) => void;
}

/**
 * Starts the real server from its source, with a local SMTP server. If it cannot start, one line on
 * stderr says what to do and the result is undefined.
 */
export async function startBackupServer(options: BackupServerOptions) {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    console.error('Backup server failed: its packages are missing. Run npm ci --prefix server.');
    return undefined;
  }

  const mailServer = await startMailServer(options.onMail);
  const child = fork(
    'scripts/serveLocally.ts',
    options.hasTemporaryDatabase ? ['--temporary'] : [],
    {
      cwd: SERVER_DIRECTORY,
      execArgv: ['--import', 'tsx'],
      env: { ...DEFAULT_SETTINGS, ...process.env, ...options.settings, SMTP_URL: mailServer.url },
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    },
  );
  const stopped = once(child, 'exit').then(mailServer.close);

  async function stop(): Promise<void> {
    if (child.connected) child.disconnect();
    await stopped;
  }

  const started = once(child, 'message').then(([{ port }]) => ({ port: port as number, stop }));
  return Promise.race([started, stopped.then(() => undefined)]);
}
