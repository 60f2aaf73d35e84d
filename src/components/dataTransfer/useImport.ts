import { useEffect, useRef, useState } from 'react';

import type { ImportSource } from '@/domain/import/parseRow';
import { useAction } from '@/hooks/useAction';
import type { ImportResult } from '@/services/import/importCustomers';
import { useImportCustomersMutation } from '@/store/api/dataTransferApi';

/** Returns the import as an action with its progress. Unmounting rolls a running import back. */
export function useImport(source: ImportSource, onImported: (result: ImportResult) => void) {
  const [importCustomers] = useImportCustomersMutation();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const action = useAction(async () => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      onImported(await importCustomers({ source, onProgress: setProgress, signal }).unwrap());
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });

  return { ...action, progress };
}
