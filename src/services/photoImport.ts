import { z } from 'zod';

import type { AppContext } from './appContext';
import { defineStoredValue } from './storedValue';

const formRouteSchema = z.object({
  pathname: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.array(z.string())])),
});

export type FormRoute = z.infer<typeof formRouteSchema>;

/** The form that opened the library. It is still stored at launch only if the app was killed meanwhile. */
const storedFormRoute = defineStoredValue('photoPickerFormRoute', formRouteSchema.nullable(), null);

export interface ImportedPhotos {
  hashes: string[];
  unreadableCount: number;
}

export interface RecoveredPhotos {
  formRoute: FormRoute;
  hashes: string[];
}

/** Compresses and stores the images one at a time, because each decodes to tens of megabytes. */
export async function importPhotos(
  { adapters }: AppContext,
  uris: string[],
): Promise<ImportedPhotos> {
  const hashes: string[] = [];
  for (const uri of uris) {
    const bytes = await adapters.photoPicker.compress(uri);
    if (bytes === null) continue;
    const hash = await adapters.cryptography.computeSha256(bytes);
    await adapters.photoStorage.write(hash, bytes);
    hashes.push(hash);
  }
  return { hashes, unreadableCount: uris.length - hashes.length };
}

export async function pickLibraryPhotos(
  { adapters }: AppContext,
  { selectionLimit, formRoute }: { selectionLimit: number; formRoute: FormRoute },
): Promise<string[]> {
  await storedFormRoute.write(adapters.keyValueStorage, formRoute);
  try {
    return await adapters.photoPicker.pickFromLibrary(selectionLimit);
  } finally {
    await storedFormRoute.remove(adapters.keyValueStorage);
  }
}

/** Imports a selection that Android delivered after killing the app, or resolves to null. */
export async function recoverPendingPhotos(context: AppContext): Promise<RecoveredPhotos | null> {
  const { keyValueStorage, photoPicker } = context.adapters;
  const formRoute = await storedFormRoute.read(keyValueStorage);
  if (formRoute === null) return null;
  await storedFormRoute.remove(keyValueStorage);
  const { hashes } = await importPhotos(context, await photoPicker.takePendingUris());
  return hashes.length === 0 ? null : { formRoute, hashes };
}
