import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { retainDraftPhotos } from '@/services/photos';

/** Keeps the files that a form has added to `hashes` from being removed while the form is open. */
export function useDraftPhotos(hashes: string[]): void {
  const { photoStorage } = useAdapters();
  const [savedHashes] = useState(hashes);

  useEffect(() => {
    const addedHashes = hashes.filter((hash) => !savedHashes.includes(hash));
    return retainDraftPhotos(photoStorage, addedHashes);
  }, [photoStorage, hashes, savedHashes]);
}
