import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

const defineInstant = () => timestamp({ withTimezone: true });
const defineBigint = () => bigint({ mode: 'number' });
const defineUserId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** In lower case. */
  email: text().notNull().unique(),
  /** The size of the user's blobs and snapshot payloads. */
  usedBytes: defineBigint().notNull().default(0),
  createdAt: defineInstant().notNull().defaultNow(),
});

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  salt: bytea().notNull(),
  codeHash: bytea().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: defineInstant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: defineUserId(),
    expiresAt: defineInstant().notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

export const blobs = pgTable(
  'blobs',
  {
    id: defineBigint().primaryKey().generatedAlwaysAsIdentity(),
    userId: defineUserId(),
    sha256: text().notNull(),
    sizeBytes: integer().notNull(),
    content: bytea().notNull(),
    /** When the blob was last uploaded, looked up or released. Null while a snapshot has it. */
    unreferencedSince: defineInstant(),
  },
  (table) => [
    unique('blobs_user_id_sha256_unique').on(table.userId, table.sha256),
    index('blobs_unreferenced_since_index')
      .on(table.unreferencedSince)
      .where(isNotNull(table.unreferencedSince)),
  ],
);

export const snapshots = pgTable(
  'snapshots',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of creation, which holds even when the instances' clocks differ. */
    sequenceNumber: defineBigint().generatedAlwaysAsIdentity(),
    userId: defineUserId(),
    schemaVersion: integer().notNull(),
    /** JSON text. jsonb rejects \u0000 and lone surrogates. */
    payload: bytea().notNull(),
    sizeBytes: defineBigint().notNull(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [index('snapshots_user_id_index').on(table.userId, table.sequenceNumber)],
);

export const snapshotBlobs = pgTable(
  'snapshot_blobs',
  {
    snapshotId: uuid()
      .notNull()
      .references(() => snapshots.id, { onDelete: 'cascade' }),
    // Without a cascade, PostgreSQL refuses to delete a blob that a snapshot references.
    blobId: defineBigint()
      .notNull()
      .references(() => blobs.id),
  },
  (table) => [
    primaryKey({ columns: [table.snapshotId, table.blobId] }),
    index('snapshot_blobs_blob_id_index').on(table.blobId),
  ],
);

export const featureRequests = pgTable('feature_requests', {
  id: defineBigint().primaryKey().generatedAlwaysAsIdentity(),
  message: text().notNull(),
  contact: text(),
  createdAt: defineInstant().notNull().defaultNow(),
});

/** rate-limiter-flexible prescribes these columns and their order. */
export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: defineBigint(),
});
