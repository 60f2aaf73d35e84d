import type { Backend } from '@/adapters/backend';
import {
  INITIAL_PROGRESS,
  type TransferProgress,
  type TransferStage,
} from '@/domain/transferProgress';

import type { AppContext } from '../appContext';

export interface TransferOptions {
  backend: Backend;
  /** The app's schema version. */
  schemaVersion: number;
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

/** Every report is also a cancellation point: it throws once `signal` is aborted. */
function createProgressTracker({ signal, onProgress }: TransferOptions) {
  let progress = INITIAL_PROGRESS;

  function reportProgress(changes: Partial<TransferProgress>): void {
    if (signal?.aborted) throw new Error(`Transfer aborted in stage ${progress.stage}`);
    progress = { ...progress, ...changes };
    onProgress?.(progress);
  }

  return {
    getTransferredBytes: () => progress.transferredBytes,
    startStage: (stage: TransferStage, totalCount = 0) =>
      reportProgress({ stage, totalCount, completedCount: 0 }),
    advanceProgress: (completedCount: number, transferredBytes = 0) =>
      reportProgress({
        completedCount: progress.completedCount + completedCount,
        transferredBytes: progress.transferredBytes + transferredBytes,
      }),
  };
}

/** Bundles what each step of a backup or restore needs. */
export function createTransfer(context: AppContext, options: TransferOptions) {
  return { context, backend: options.backend, ...createProgressTracker(options) };
}

export type Transfer = ReturnType<typeof createTransfer>;

/** Returns null when the file is missing or its content no longer matches `hash`. */
export async function readIntactPhoto({ adapters }: AppContext, hash: string) {
  const bytes = await adapters.photoStorage.read(hash);
  return bytes && (await adapters.cryptography.computeSha256(bytes)) === hash ? bytes : null;
}
