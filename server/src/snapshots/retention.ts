function getMonthIndex(date: Date): number {
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/**
 * Returns the snapshots that are neither among the latest `snapshotCount` nor the last of one of the
 * `monthCount` calendar months, in UTC, before `now`. `snapshots` is ordered newest first.
 */
export function selectExpiredSnapshots<Snapshot extends { createdAt: Date }>(
  snapshots: Snapshot[],
  { now, snapshotCount, monthCount }: { now: Date; snapshotCount: number; monthCount: number },
): Snapshot[] {
  const months = snapshots.map((snapshot) => getMonthIndex(snapshot.createdAt));
  return snapshots.filter((snapshot, index) => {
    const month = getMonthIndex(snapshot.createdAt);
    const isLastOfMonth = months.indexOf(month) === index;
    const isRetainedMonth = getMonthIndex(now) - month <= monthCount;
    return index >= snapshotCount && !(isLastOfMonth && isRetainedMonth);
  });
}
