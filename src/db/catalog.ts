import { desc, eq } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SqlDriver } from '@/adapters/sqlDriver';
import { preferencesSchema, type Preferences } from '@/domain/preferences';
import type { RetainedDatabase } from '@/domain/retainedDatabase';

import type { Database, Queryable, Transaction } from './database';
import { LIVE_DATABASE_NAME, openDatabase } from './openDatabase';

const CATALOG_MIGRATIONS = [
  `CREATE TABLE databases (
    name TEXT PRIMARY KEY NOT NULL,
    role TEXT NOT NULL CHECK (role IN ('live', 'retained', 'temporary')),
    replaced_at_ms INTEGER,
    customer_count INTEGER,
    preferences TEXT
  );
  CREATE UNIQUE INDEX databases_live_unique ON databases (role) WHERE role = 'live';
  INSERT INTO databases (name, role) VALUES ('${LIVE_DATABASE_NAME}', 'live')`,
];

const databases = sqliteTable('databases', {
  name: text().primaryKey(),
  role: text({ enum: ['live', 'retained', 'temporary'] }).notNull(),
  replacedAtMs: integer(),
  customerCount: integer(),
  /** A retained database's preferences, or the live one's until key-value storage has them. */
  preferences: text({ mode: 'json' }),
});

/**
 * The catalog records the role of each database file, so that one commit replaces the live one.
 * It is not in key-value storage, which iOS leaves behind when it moves an app to a new phone.
 */
export function openCatalog(driver: SqlDriver): Promise<Database> {
  return openDatabase(driver, 'catalog.db', CATALOG_MIGRATIONS);
}

export async function getLiveEntry(catalog: Queryable) {
  const [entry] = await catalog.select().from(databases).where(eq(databases.role, 'live'));
  if (!entry) throw new Error('The catalog has no database with role "live"');
  return {
    name: entry.name,
    pendingPreferences: preferencesSchema.nullable().parse(entry.preferences),
  };
}

export async function clearPendingPreferences(catalog: Queryable): Promise<void> {
  await catalog.update(databases).set({ preferences: null }).where(eq(databases.role, 'live'));
}

/** Returns the most recently replaced first. */
export async function listRetainedEntries(catalog: Queryable): Promise<RetainedDatabase[]> {
  const entries = await catalog
    .select()
    .from(databases)
    .where(eq(databases.role, 'retained'))
    .orderBy(desc(databases.replacedAtMs));
  return entries.map(({ name, replacedAtMs, customerCount, preferences }) => ({
    name,
    replacedAtMs: Number(replacedAtMs),
    customerCount: Number(customerCount),
    preferences: preferencesSchema.parse(preferences),
  }));
}

export async function listTemporaryNames(catalog: Queryable): Promise<string[]> {
  const entries = await catalog.select().from(databases).where(eq(databases.role, 'temporary'));
  return entries.map(({ name }) => name);
}

/** Marks the new or retained database `name` for deletion, at the latest on the next launch. */
export async function saveTemporaryEntry(catalog: Queryable, name: string): Promise<void> {
  await catalog
    .insert(databases)
    .values({ name, role: 'temporary' })
    .onConflictDoUpdate({
      target: databases.name,
      set: { role: 'temporary' },
      setWhere: eq(databases.role, 'retained'),
    });
}

export async function deleteEntry(catalog: Queryable, name: string): Promise<void> {
  await catalog.delete(databases).where(eq(databases.name, name));
}

/** Makes the database `name` live, and retains the live one with the details in `replaced`. */
export async function promoteEntry(
  transaction: Transaction,
  { name, preferences }: { name: string; preferences: Preferences },
  replaced: Pick<RetainedDatabase, 'customerCount' | 'preferences'>,
): Promise<void> {
  await transaction
    .update(databases)
    .set({ role: 'retained', replacedAtMs: Date.now(), ...replaced })
    .where(eq(databases.role, 'live'));
  await transaction
    .update(databases)
    .set({ role: 'live', replacedAtMs: null, customerCount: null, preferences })
    .where(eq(databases.name, name));
}
