import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads the app's migrations from disk, for Node scripts, which cannot import .sql files. */
export function readMigrations(): string[] {
  const directory = path.join(__dirname, '../src/db/migrations');
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}
