import type { PhotoPicker } from '@/adapters/photoPicker';

/** A photo's content is its URI, so different URIs get different hashes. */
export class FakePhotoPicker implements PhotoPicker {
  libraryUris: string[] = [];
  pendingUris: string[] = [];
  unreadableUris: string[] = [];

  async pickFromLibrary(selectionLimit: number) {
    return this.libraryUris.slice(0, selectionLimit);
  }

  async takePendingUris() {
    return this.pendingUris.splice(0);
  }

  async compress(uri: string) {
    return this.unreadableUris.includes(uri) ? null : new TextEncoder().encode(uri);
  }
}
