import { useState } from 'react';

import { useAdapters } from './useAdapters';

/** Returns `existingId`, or one new id for the life of the form, so that saving is idempotent. */
export function useRecordId(existingId: string | undefined): string {
  const { cryptography } = useAdapters();
  const [newId] = useState(() => cryptography.createUuid());
  return existingId ?? newId;
}
