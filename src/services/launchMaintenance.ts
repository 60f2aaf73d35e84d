import type { AppContext } from './appContext';
import { deleteTemporaryDatabases, runRecoverableStep } from './databaseFiles';
import { removeUnreferencedPhotos } from './photos';
import { deleteExpiredDatabases } from './retainedDatabase';

/**
 * Deletes what an interrupted backup or restore left, expired retained databases, and then the
 * photos that nothing refers to. It never rejects, and startup does not wait for it.
 */
export function runLaunchMaintenance(context: AppContext): Promise<void> {
  return runRecoverableStep(async () => {
    await deleteExpiredDatabases(context);
    // As a file operation, the removal cannot overlap a restore that relies on the same photos.
    await context.runFileOperation(async () => {
      await deleteTemporaryDatabases(context);
      await removeUnreferencedPhotos(context);
    });
  });
}
