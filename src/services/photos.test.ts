import { createTestContext } from '@tests/support/createTestContext';
import { addChart, addCustomer } from '@tests/support/records';

import { removePhotosIfUnreferenced, removeUnreferencedPhotos, retainDraftPhotos } from './photos';

const HASH = 'ab'.repeat(32);
const HOUR_MS = 60 * 60 * 1000;

let context;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestContext();
  await context.adapters.photoStorage.write(HASH, new Uint8Array([1]));
});

async function isPhotoStored() {
  return (await context.adapters.photoStorage.read(HASH)) !== null;
}

describe('removePhotosIfUnreferenced', () => {
  it('removes a new unreferenced photo', async () => {
    await removePhotosIfUnreferenced(context, [HASH]);

    expect(await isPhotoStored()).toBe(false);
  });

  it.each([
    ['a profile', () => addCustomer(context.database, { photoHash: HASH })],
    ['a chart', () => addChart(context.database, { photoHashes: [HASH] })],
    ['a backup in progress', () => context.pinnedPhotoHashes.add(HASH)],
    ['an unsaved form', () => retainDraftPhotos(context.adapters.photoStorage, [HASH])],
  ])('keeps a photo of %s', async (_title, addReference) => {
    await addReference();

    await removePhotosIfUnreferenced(context, [HASH]);

    expect(await isPhotoStored()).toBe(true);
  });

  it('removes a photo after its form has closed', async () => {
    const releasePhotos = retainDraftPhotos(context.adapters.photoStorage, [HASH]);
    releasePhotos();

    await removePhotosIfUnreferenced(context, [HASH]);

    expect(await isPhotoStored()).toBe(false);
  });
});

describe('removeUnreferencedPhotos', () => {
  it('keeps an unreferenced photo for 24 hours', async () => {
    jest.advanceTimersByTime(24 * HOUR_MS);

    await removeUnreferencedPhotos(context);

    expect(await isPhotoStored()).toBe(true);
  });

  it('removes an older unreferenced photo', async () => {
    jest.advanceTimersByTime(25 * HOUR_MS);

    await removeUnreferencedPhotos(context);

    expect(await isPhotoStored()).toBe(false);
  });

  it('keeps an older referenced photo', async () => {
    await addChart(context.database, { photoHashes: [HASH] });
    jest.advanceTimersByTime(25 * HOUR_MS);

    await removeUnreferencedPhotos(context);

    expect(await isPhotoStored()).toBe(true);
  });
});
