import { test as baseTest } from '@playwright/test';

import { startBackupServer } from '../../../dev/startBackupServer';

interface BackupServer {
  url: string;
  /** For the `storage` option of `openApp`; it points the preview at this server. */
  storage: Record<string, string>;
  /** The code has arrived by the time the server answers the request for it. */
  getLastCode(email: string): string;
}

/** Gives each test that uses `backupServer` the real server, on a temporary database. */
export const test = baseTest.extend<{ backupServer: BackupServer }>({
  backupServer: async ({ baseURL }, provideFixture) => {
    const codesByEmail = new Map<string, string | undefined>();
    const server = await startBackupServer({
      settings: { HOST: '127.0.0.1', PORT: '0', CORS_ORIGINS: baseURL },
      hasTemporaryDatabase: true,
      onMail: ({ recipient, code }) => codesByEmail.set(recipient, code),
    });
    if (!server) throw new Error('The backup server did not start; its output gives the cause');

    const url = `http://127.0.0.1:${server.port}`;
    await provideFixture({
      url,
      storage: { 'dev.apiUrl': url },
      getLastCode(email) {
        const code = codesByEmail.get(email.toLowerCase());
        if (!code) throw new Error(`No code was sent to ${email}`);
        return code;
      },
    });
    await server.stop();
  },
});
