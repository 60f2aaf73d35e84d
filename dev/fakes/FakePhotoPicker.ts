import type { PhotoPicker } from '@/adapters/photoPicker';

export class FakePhotoPicker implements PhotoPicker {
  libraryUris: string[] = [];

  async pickFromLibrary(selectionLimit: number) {
    return this.libraryUris.slice(0, selectionLimit);
  }
}
