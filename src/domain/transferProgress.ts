export type TransferKind = 'backup' | 'restore';

/** In order. Only a restore has the stage 'checking'. */
export type TransferStage = 'preparing' | 'records' | 'checking' | 'photos' | 'finishing';

export interface TransferProgress {
  stage: TransferStage;
  /** Counts the stage's own units: rows, chunks or photos. */
  completedCount: number;
  totalCount: number;
  /** Bytes sent or received since the transfer began. */
  transferredBytes: number;
}

export const INITIAL_PROGRESS: TransferProgress = {
  stage: 'preparing',
  completedCount: 0,
  totalCount: 0,
  transferredBytes: 0,
};

/** The share of the progress bar, in percent, at which each stage starts and ends. */
const PERCENT_RANGES: Record<TransferStage, [number, number]> = {
  preparing: [2, 10],
  records: [10, 45],
  checking: [45, 55],
  photos: [55, 97],
  finishing: [97, 100],
};

/** Returns a whole percentage that never decreases during a transfer. */
export function calculatePercent({ stage, completedCount, totalCount }: TransferProgress): number {
  const [start, end] = PERCENT_RANGES[stage];
  return Math.round(start + (end - start) * (totalCount === 0 ? 0 : completedCount / totalCount));
}
