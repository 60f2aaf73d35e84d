import { sql } from 'drizzle-orm';

import { listTemporaryNames } from '@/db/catalog';
import { InMemoryServer } from '@dev/fakes/inMemoryServer';
import { SHOP_SIZES, seedDatabase } from '@dev/sampleData/seedDatabase';
import {
  backUpPhone,
  createPhone,
  getOwnerAccount,
  readPhoneData,
  restorePhone,
  storePhotoFile,
} from '@tests/support/backup';
import { addChart, addCustomer } from '@tests/support/records';

import { removePhotosIfUnreferenced } from '../photos';
import { MAX_CHUNK_BYTES } from './chunks';

let server;
let phone;

beforeEach(async () => {
  server = new InMemoryServer();
  phone = await createPhone(server);
});

function listUploads() {
  return server.requests.filter(({ method }) => method === 'PUT');
}

function readSentText() {
  return server.requests.map(({ body }) => Buffer.from(body).toString()).join('\n');
}

/** Runs `task` once, when the first blob is about to be uploaded. */
function runDuringUpload(task) {
  server.interceptor = async (request, respond) => {
    if (request.method === 'PUT' && listUploads().length === 1) await task();
    return respond();
  };
}

describe('createBackup', () => {
  it('uploads no blob when nothing has changed', async () => {
    await addChart(phone.database, { photoHashes: [await storePhotoFile(phone, 'photo')] });
    await backUpPhone(server, phone);

    expect(await backUpPhone(server, phone)).toMatchObject({ uploadedBytes: 0 });
  });

  it('uploads only the chunk that holds a deleted row', async () => {
    await seedDatabase(phone.database, { ...SHOP_SIZES.sample, language: 'en' });
    await backUpPhone(server, phone);
    server.requests.length = 0;
    await phone.database.run(sql`DELETE FROM sale_lines WHERE rowid = 1`);

    await backUpPhone(server, phone);

    expect(listUploads()).toHaveLength(1);
  });

  it('uploads no blob after a restore, even when rowids have gaps', async () => {
    await seedDatabase(phone.database, { ...SHOP_SIZES.sample, language: 'en' });
    await phone.database.run(sql`DELETE FROM sale_lines WHERE rowid % 7 = 0`);
    const newPhone = await createPhone(server);
    await restorePhone(server, newPhone, await backUpPhone(server, phone));

    expect(await backUpPhone(server, newPhone)).toMatchObject({ uploadedBytes: 0 });
  });

  it('splits long rows into chunks within the size limit', async () => {
    for (let index = 0; index < 80; index++)
      await addChart(phone.database, { body: '髪'.repeat(5000) });

    await backUpPhone(server, phone);

    expect(Math.max(...listUploads().map(({ body }) => body.length))).toBeLessThanOrEqual(
      MAX_CHUNK_BYTES,
    );
  });

  it('resumes without repeating the uploads that succeeded', async () => {
    await addChart(phone.database);
    server.interceptor = (_request, respond) => {
      if (listUploads().length === 2) throw new Error('Connection dropped');
      return respond();
    };
    await expect(backUpPhone(server, phone)).rejects.toMatchObject({ code: 'unreachable' });
    const [{ path: storedPath }] = listUploads();
    server.interceptor = (_request, respond) => respond();

    await backUpPhone(server, phone);

    expect(listUploads().filter(({ path }) => path === storedPath)).toHaveLength(1);
  });

  it('leaves out the search text', async () => {
    await addCustomer(phone.database, { memo: 'Likes Tea' });

    await backUpPhone(server, phone);

    expect(readSentText()).toContain('Likes Tea');
    expect(readSentText()).not.toContain('likestea');
  });

  it('leaves out secrets and device state', async () => {
    await phone.adapters.secureStorage.setItem('passcode', 'private-value');
    await phone.adapters.keyValueStorage.setItem('subscription', 'private-value');

    await backUpPhone(server, phone);

    expect(readSentText()).not.toContain('private-value');
  });

  it('holds the data of its start while the owner goes on writing', async () => {
    await addChart(phone.database);
    const initialData = await readPhoneData(phone);
    runDuringUpload(() => addChart(phone.database));

    const snapshot = await backUpPhone(server, phone);

    await restorePhone(server, phone, snapshot);
    expect(await readPhoneData(phone)).toEqual(initialData);
  });

  it('keeps a photo that is deleted while it runs', async () => {
    const hash = await storePhotoFile(phone, 'photo');
    await addChart(phone.database, { photoHashes: [hash] });
    runDuringUpload(async () => {
      await phone.database.run(sql`DELETE FROM charts`);
      await removePhotosIfUnreferenced(phone, [hash]);
    });

    await backUpPhone(server, phone);

    expect(getOwnerAccount(server).blobs.has(hash)).toBe(true);
  });

  it('reports a photo whose file is missing', async () => {
    await addChart(phone.database, { photoHashes: ['a'.repeat(64)] });

    expect(await backUpPhone(server, phone)).toMatchObject({ missingPhotoCount: 1 });
  });

  it('reports a photo whose file is damaged', async () => {
    const hash = await storePhotoFile(phone, 'photo');
    await addChart(phone.database, { photoHashes: [hash] });
    await phone.adapters.photoStorage.write(hash, new Uint8Array([1]));

    expect(await backUpPhone(server, phone)).toMatchObject({ missingPhotoCount: 1 });
  });

  it('includes a missing photo that the server already has', async () => {
    const hash = await storePhotoFile(phone, 'photo');
    await addChart(phone.database, { photoHashes: [hash] });
    await backUpPhone(server, phone);
    await phone.adapters.photoStorage.delete(hash);

    expect(await backUpPhone(server, phone)).toMatchObject({ missingPhotoCount: 0 });
  });

  it('stores no snapshot when it is cancelled', async () => {
    await addChart(phone.database);
    const controller = new AbortController();
    runDuringUpload(() => controller.abort());

    await expect(backUpPhone(server, phone, { signal: controller.signal })).rejects.toThrow();

    expect(getOwnerAccount(server).snapshots.size).toBe(0);
  });

  it('deletes its copy of the database', async () => {
    const deleteDatabase = jest.spyOn(phone.adapters.sqlDriver, 'delete');
    let temporaryNames;
    await addChart(phone.database);
    runDuringUpload(async () => (temporaryNames = await listTemporaryNames(phone.catalog)));

    await backUpPhone(server, phone);

    expect(deleteDatabase).toHaveBeenLastCalledWith(temporaryNames[0]);
  });
});
