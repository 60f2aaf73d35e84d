// Starts the backup server, its SMTP server and Expo, which gets the arguments and the terminal.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { startBackupServer } from './startBackupServer';
import type { ReceivedMail } from './startMailServer';

const ENV_FILE_PATH = path.join(__dirname, '../.env');
const DEFAULT_API_PORT = '3000';

function printMail({ recipient, code }: ReceivedMail): void {
  console.log(code ? `Sign-in code for ${recipient}: ${code}` : `Mail received for ${recipient}`);
}

async function startDev(): Promise<void> {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  const backupServer = await startBackupServer({
    settings: { PORT: process.env.PORT || DEFAULT_API_PORT },
    hasTemporaryDatabase: false,
    onMail: printMail,
  });
  if (backupServer) {
    console.log(`Backup server on port ${backupServer.port}. Sign-in codes are printed here.`);
  }

  const expoArguments = ['start', __dirname, ...process.argv.slice(2)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    // NativeWind applies its stylesheet on phones only when the project root is the working directory.
    cwd: __dirname,
    env: { ...process.env, EXPO_PUBLIC_API_PORT: String(backupServer?.port ?? DEFAULT_API_PORT) },
    stdio: 'inherit',
  });
  // In a terminal Expo reads Ctrl-C as a key and exits by itself; elsewhere a signal arrives here.
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  await once(expo, 'exit');
  await backupServer?.stop();
  process.exitCode = expo.exitCode ?? 0;
}

void startDev();
