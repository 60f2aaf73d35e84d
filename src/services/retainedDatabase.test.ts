import { listRetainedEntries } from '@/db/catalog';
import { InMemoryServer } from '@dev/fakes/inMemoryServer';
import {
  backUpPhone,
  createPhone,
  queryRows,
  restartPhone,
  restorePhone,
  storePhotoFile,
} from '@tests/support/backup';
import { addCustomer } from '@tests/support/records';

import { runLaunchMaintenance } from './launchMaintenance';
import { deleteRetainedDatabase, listRetainedPhotoHashes, undoRestore } from './retainedDatabase';

const DAY_MS = 24 * 60 * 60 * 1000;

let server;
let phone;
let snapshot;
let localPhotoHash;

// The phone had the customer "Local", and has restored a snapshot with the customer "Remote".
beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 14, 12) });
  server = new InMemoryServer();
  const sourcePhone = await createPhone(server);
  await addCustomer(sourcePhone.database, { name: 'Remote' });
  snapshot = await backUpPhone(server, sourcePhone);
  phone = await createPhone(server);
  localPhotoHash = await storePhotoFile(phone, 'portrait');
  await addCustomer(phone.database, { name: 'Local', photoHash: localPhotoHash });
  await restorePhone(server, phone, snapshot);
});

async function listCustomerNames() {
  return (await queryRows(phone, 'SELECT name FROM customers ORDER BY name')).flat();
}

async function getOldestName() {
  return (await listRetainedEntries(phone.catalog)).at(-1).name;
}

async function launchAfter(elapsedMs) {
  jest.advanceTimersByTime(elapsedMs);
  phone = await restartPhone(phone);
  await runLaunchMaintenance(phone);
}

describe('undoRestore', () => {
  it('brings back the replaced data', async () => {
    await undoRestore(phone, await getOldestName());

    expect(await listCustomerNames()).toEqual(['Local']);
  });

  it('retains the work done since the restore', async () => {
    await addCustomer(phone.database, { name: 'Later' });
    await undoRestore(phone, await getOldestName());

    await undoRestore(phone, await getOldestName());

    expect(await listCustomerNames()).toEqual(['Later', 'Remote']);
  });

  it('reaches the original data after a second restore', async () => {
    jest.advanceTimersByTime(1000);
    await restorePhone(server, phone, snapshot);

    await undoRestore(phone, await getOldestName());

    expect(await listCustomerNames()).toEqual(['Local']);
  });

  it('migrates the replaced data after an app update', async () => {
    phone = await restartPhone(phone, [
      ...phone.migrations,
      'ALTER TABLE customers ADD rank DEFAULT 1',
    ]);

    await undoRestore(phone, await getOldestName());

    expect(await queryRows(phone, 'SELECT name, rank FROM customers')).toEqual([['Local', 1]]);
  });

  it('rejects a name that is not retained', async () => {
    await expect(undoRestore(phone, 'unknown.db')).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('deleteRetainedDatabase', () => {
  it('releases the photos of the database', async () => {
    await deleteRetainedDatabase(phone, await getOldestName());

    expect(await listRetainedPhotoHashes(phone)).toEqual(new Set());
  });

  it('spares a database that has become live', async () => {
    const name = await getOldestName();
    await undoRestore(phone, name);

    await deleteRetainedDatabase(phone, name);

    await launchAfter(0);
    expect(await listCustomerNames()).toEqual(['Local']);
  });
});

describe('runLaunchMaintenance', () => {
  it('keeps the replaced database and its photos for 7 days', async () => {
    await launchAfter(7 * DAY_MS - 1);

    expect(await listRetainedEntries(phone.catalog)).toHaveLength(1);
    expect(await phone.adapters.photoStorage.read(localPhotoHash)).not.toBeNull();
  });

  it('deletes the replaced database and its photos after 7 days', async () => {
    await launchAfter(7 * DAY_MS);

    expect(await listRetainedEntries(phone.catalog)).toEqual([]);
    expect(await phone.adapters.photoStorage.read(localPhotoHash)).toBeNull();
  });
});
