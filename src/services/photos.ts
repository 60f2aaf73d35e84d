import type { PhotoStorage } from '@/adapters/photoStorage';
import { filterUnreferencedHashes } from '@/db/photoRepository';

import type { AppContext } from './appContext';
import { listRetainedPhotoHashes } from './retainedDatabase';

const MIN_UNREFERENCED_AGE_MS = 24 * 60 * 60 * 1000;

/** The hashes that each open form has added and not yet saved. */
const draftsByStorage = new WeakMap<PhotoStorage, Set<{ hashes: string[] }>>();

/** Exempts `hashes` from removal until the returned function is called. */
export function retainDraftPhotos(photoStorage: PhotoStorage, hashes: string[]): () => void {
  const drafts = draftsByStorage.get(photoStorage) ?? new Set();
  const draft = { hashes };
  draftsByStorage.set(photoStorage, drafts.add(draft));
  return () => void drafts.delete(draft);
}

function isDraftPhoto(photoStorage: PhotoStorage, hash: string): boolean {
  const drafts = draftsByStorage.get(photoStorage) ?? [];
  return [...drafts].some(({ hashes }) => hashes.includes(hash));
}

/** Deletes the files among `hashes` that no database and no open form refers to. */
export async function removePhotosIfUnreferenced(
  context: AppContext,
  hashes: string[],
): Promise<void> {
  const unreferencedHashes = await filterUnreferencedHashes(context.database, hashes);
  if (unreferencedHashes.length === 0) return;
  const { photoStorage } = context.adapters;
  const retainedHashes = await listRetainedPhotoHashes(context);
  for (const hash of unreferencedHashes) {
    if (retainedHashes.has(hash) || isDraftPhoto(photoStorage, hash)) continue;
    await photoStorage.delete(hash);
  }
}

/** Deletes unreferenced files that are over 24 hours old. Runs at launch. */
export async function removeUnreferencedPhotos(context: AppContext): Promise<void> {
  const storedPhotos = await context.adapters.photoStorage.list();
  const oldHashes = storedPhotos
    .filter(({ modifiedAtMs }) => Date.now() - modifiedAtMs > MIN_UNREFERENCED_AGE_MS)
    .map(({ hash }) => hash);
  await removePhotosIfUnreferenced(context, oldHashes);
}
