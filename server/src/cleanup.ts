import { setTimeout } from 'node:timers/promises';

import { deleteExpiredSessions } from './auth/sessionRepository.js';
import { deleteExpiredSignInCodes } from './auth/signInCodeRepository.js';
import { removeUnreferencedBlobs } from './blobs/blobService.js';
import { deleteExpiredRateLimitCounters } from './rateLimits.js';
import type { ServerContext } from './serverContext.js';
import { HOUR_MS } from './time.js';

/** Deletes what has expired. Several instances may run it at once. */
export async function runCleanup(context: ServerContext, signal?: AbortSignal): Promise<void> {
  await deleteExpiredSignInCodes(context.database);
  await deleteExpiredSessions(context.database);
  await deleteExpiredRateLimitCounters(context.database);
  const blobCount = await removeUnreferencedBlobs(context, signal);
  context.logger.info({ blobCount }, 'Cleanup finished');
}

/** Runs the cleanup now and then every hour. Resolves once `signal` aborts. */
export async function runCleanupLoop(context: ServerContext, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await runCleanup(context, signal);
    } catch (err) {
      context.logger.error({ err }, 'Cleanup failed');
    }
    // The timer rejects only when `signal` aborts, which the loop condition handles.
    await setTimeout(HOUR_MS, undefined, { signal }).catch(() => undefined);
  }
}
