import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';

import { describe, expect } from 'vitest';

import { createTemporaryDatabase } from '../scripts/localDatabase.js';
import { it as baseIt } from './support/fixtures.js';

const it = baseIt.extend<{ emptyDatabaseUrl: string }>({
  emptyDatabaseUrl: async ({}, use) => {
    const database = await createTemporaryDatabase({ isMigrated: false });
    await use(database.url);
    await database.drop();
  },
});

function spawnCommand(filePath: string, settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', filePath], {
    env: { ...process.env, ...settings },
  });
  const result = Promise.all([once(child, 'exit'), readText(child.stderr)]).then(
    ([[exitCode], stderr]) => ({ exitCode, stderr }),
  );
  return { child, result };
}

describe('the start command', () => {
  it('exits with 0 on SIGTERM', async ({ requiredSettings }) => {
    const { child, result } = spawnCommand('src/main.ts', requiredSettings);
    await once(child.stdout, 'data');

    child.kill('SIGTERM');

    expect(await result).toEqual({ exitCode: 0, stderr: '' });
  });

  it('exits with 1 and names a missing setting', async ({ requiredSettings }) => {
    const { result } = spawnCommand('src/main.ts', { ...requiredSettings, MAIL_FROM: '' });

    expect(await result).toEqual({
      exitCode: 1,
      stderr: 'Server failed: Invalid configuration. MAIL_FROM: Required\n',
    });
  });

  it('exits with 1 on a database without migrations', async ({
    requiredSettings,
    emptyDatabaseUrl,
  }) => {
    const settings = { ...requiredSettings, DATABASE_URL: emptyDatabaseUrl };

    expect(await spawnCommand('src/main.ts', settings).result).toEqual({
      exitCode: 1,
      stderr: expect.stringContaining('run npm run migrate'),
    });
  });
});

describe('the migrate command', () => {
  it('migrates a database when it runs twice at once', async ({
    emptyDatabaseUrl,
    startInstance,
  }) => {
    const settings = { DATABASE_URL: emptyDatabaseUrl };

    const results = await Promise.all([
      spawnCommand('src/migrate.ts', settings).result,
      spawnCommand('src/migrate.ts', settings).result,
    ]);

    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
    const { client, stop } = await startInstance(settings);
    const response = await client.requestCode();
    await stop();
    expect(response.status).toBe(204);
  });
});
