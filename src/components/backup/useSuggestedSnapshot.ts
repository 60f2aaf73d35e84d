import { skipToken } from '@reduxjs/toolkit/query/react';

import type { SnapshotSummary } from '@/adapters/backend';
import { useGetAccountEmailQuery } from '@/store/api/accountApi';
import { useHasRecordsQuery } from '@/store/api/recordPresenceApi';
import { useListSnapshotsQuery } from '@/store/api/snapshotApi';
import { useAppSelector } from '@/store/hooks';

/** Returns the account's latest snapshot on a phone without records, which is likely a new one. */
export function useSuggestedSnapshot(): SnapshotSummary | undefined {
  const { data: email } = useGetAccountEmailQuery();
  const { currentData: snapshots } = useListSnapshotsQuery(email ?? skipToken);
  const { data: hasRecords } = useHasRecordsQuery();
  const hasTransferred = useAppSelector((state) => state.backup.status === 'succeeded');
  return hasRecords === false && !hasTransferred ? snapshots?.[0] : undefined;
}
