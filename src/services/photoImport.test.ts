import { createHash } from 'node:crypto';

import { createTestContext } from '@tests/support/createTestContext';

import { importPhotos, pickLibraryPhotos, recoverPendingPhotos } from './photoImport';

const FORM_ROUTE = { pathname: '/chart', params: { customerId: 'hana' } };

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('importPhotos', () => {
  it('stores a photo under the SHA-256 of its content', async () => {
    const { hashes } = await importPhotos(context, ['a.jpg']);

    const bytes = await context.adapters.photoStorage.read(hashes[0]);
    expect(hashes).toEqual([createHash('sha256').update(bytes).digest('hex')]);
  });

  it('stores equal content once', async () => {
    await importPhotos(context, ['a.jpg', 'a.jpg']);

    expect(await context.adapters.photoStorage.list()).toHaveLength(1);
  });

  it('counts an unreadable image and imports the others', async () => {
    context.adapters.photoPicker.unreadableUris = ['broken.jpg'];

    expect(await importPhotos(context, ['broken.jpg', 'a.jpg'])).toEqual({
      hashes: [expect.any(String)],
      unreadableCount: 1,
    });
  });
});

describe('recoverPendingPhotos', () => {
  /** Opens a library that never returns, as when Android kills the app meanwhile. */
  function interruptPicking(pendingUris) {
    const { photoPicker } = context.adapters;
    photoPicker.pendingUris = pendingUris;
    return new Promise((resolve) => {
      photoPicker.pickFromLibrary = () => new Promise(() => resolve());
      void pickLibraryPhotos(context, { selectionLimit: 6, formRoute: FORM_ROUTE });
    });
  }

  it('returns the form and the photos of an interrupted selection', async () => {
    await interruptPicking(['a.jpg']);

    expect(await recoverPendingPhotos(context)).toEqual({
      formRoute: FORM_ROUTE,
      hashes: [expect.any(String)],
    });
  });

  it('returns null when the interrupted selection was cancelled', async () => {
    await interruptPicking([]);

    expect(await recoverPendingPhotos(context)).toBeNull();
  });

  it('returns null after a completed selection', async () => {
    await pickLibraryPhotos(context, { selectionLimit: 6, formRoute: FORM_ROUTE });
    context.adapters.photoPicker.pendingUris = ['a.jpg'];

    expect(await recoverPendingPhotos(context)).toBeNull();
  });
});
