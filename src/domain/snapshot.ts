import { z } from 'zod';

import { AppError } from './errors';
import { preferencesSchema } from './preferences';

export const SNAPSHOT_FORMAT_VERSION = 1;

const hashSchema = z.string().regex(/^[0-9a-f]{64}$/);

const manifestSchema = z.object({
  formatVersion: z.literal(SNAPSHOT_FORMAT_VERSION),
  preferences: preferencesSchema,
  tables: z.array(
    z.object({
      name: z.string(),
      columns: z.array(z.string()),
      rowCount: z.int().nonnegative(),
      chunkHashes: z.array(hashSchema),
    }),
  ),
  /** Photos that rows refer to, whose files were already lost when the snapshot was made. */
  missingPhotoHashes: z.array(hashSchema),
});

/** A snapshot's payload. docs/backup-format.md describes it. */
export type Manifest = z.infer<typeof manifestSchema>;

export function parseManifest(payload: unknown): Manifest {
  const formatVersion = z.object({ formatVersion: z.int() }).safeParse(payload).data?.formatVersion;
  if (formatVersion !== undefined && formatVersion > SNAPSHOT_FORMAT_VERSION) {
    throw new AppError(
      'snapshotNewer',
      `Snapshot formatVersion ${formatVersion} exceeds supported version ${SNAPSHOT_FORMAT_VERSION}`,
    );
  }
  const manifest = manifestSchema.safeParse(payload);
  if (!manifest.success) {
    throw new AppError('snapshotDamaged', `Invalid manifest: ${manifest.error.message}`);
  }
  return manifest.data;
}

export function assertRestorable(snapshotSchemaVersion: number, appSchemaVersion: number): void {
  if (snapshotSchemaVersion <= appSchemaVersion) return;
  throw new AppError(
    'snapshotNewer',
    `Snapshot schemaVersion ${snapshotSchemaVersion} exceeds supported version ${appSchemaVersion}`,
  );
}
