import { createPhotoPicker } from '@/adapters/photoPicker';

/** The real picker and compression; a browser's temporary files are object URLs. */
export const browserPhotoPicker = createPhotoPicker({
  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  delete: (uri) => URL.revokeObjectURL(uri),
});
