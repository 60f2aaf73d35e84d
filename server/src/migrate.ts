import { parseDatabaseUrl } from './config.js';
import { migrateDatabase } from './db/migrations.js';
import { runCommand } from './runCommand.js';

await runCommand('Migration', async () => {
  await migrateDatabase(parseDatabaseUrl(process.env));
  console.log('The database is up to date');
});
