import { sql } from 'drizzle-orm';

import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import { calculatePercent } from '@/domain/transferProgress';
import { InMemoryServer } from '@dev/fakes/inMemoryServer';
import { readMigrations } from '@dev/readMigrations';
import { SHOP_SIZES, seedDatabase } from '@dev/sampleData/seedDatabase';
import {
  backUpPhone,
  createPhone,
  getOwnerAccount,
  queryRows,
  readPhoneData,
  restartPhone,
  restorePhone,
  storePhotoFile,
} from '@tests/support/backup';
import { addBlockedTime, addChart, addCustomer } from '@tests/support/records';

import { storedPreferences } from '../storedPreferences';

let server;
let oldPhone;
let newPhone;

beforeEach(async () => {
  server = new InMemoryServer();
  oldPhone = await createPhone(server);
  newPhone = await createPhone(server);
});

async function transferData(source = oldPhone, destination = newPhone) {
  return restorePhone(server, destination, await backUpPhone(server, source));
}

async function addChartWithPhoto(phone) {
  const hash = await storePhotoFile(phone, 'photo');
  await addChart(phone.database, { photoHashes: [hash] });
  return hash;
}

describe('restoreSnapshot', () => {
  it('brings every row, search text, photo and preference to a new phone', async () => {
    await seedDatabase(oldPhone.database, { ...SHOP_SIZES.sample, language: 'ja' });
    await addBlockedTime(oldPhone.database);
    await addChartWithPhoto(oldPhone);
    await addCustomer(oldPhone.database, { photoHash: await storePhotoFile(oldPhone, 'portrait') });
    await storedPreferences.write(oldPhone.adapters.keyValueStorage, {
      ...DEFAULT_PREFERENCES,
      rokuyoOn: false,
    });

    await transferData();

    expect(await readPhoneData(await restartPhone(newPhone))).toEqual(
      await readPhoneData(oldPhone),
    );
  });

  it.each(['"\'\\%_', '𠮷田 💇‍♀️', 'a\u0000b', 'line\r\n\u2028', '007', 'null', '{"a": [1]}'])(
    'preserves the text %j',
    async (memo) => {
      await addCustomer(oldPhone.database, { memo });

      await transferData();

      expect(await queryRows(newPhone, 'SELECT memo FROM customers')).toEqual([[memo]]);
    },
  );

  it('keeps the indexes and constraints of the schema', async () => {
    const schemaQuery = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

    await transferData();

    expect(await queryRows(newPhone, schemaQuery)).toEqual(await queryRows(oldPhone, schemaQuery));
    expect(await queryRows(newPhone, 'PRAGMA foreign_keys')).toEqual([[1]]);
  });

  it('gives a deleted customer no search text', async () => {
    await addCustomer(oldPhone.database);
    await oldPhone.database.run(sql`UPDATE customers SET deleted = 1`);

    await transferData();

    expect(await queryRows(newPhone, 'SELECT * FROM customer_search')).toEqual([]);
  });

  it('leaves the passcode, session and subscription as they were', async () => {
    const { secureStorage, keyValueStorage } = newPhone.adapters;
    await secureStorage.setItem('passcode', 'a');
    await secureStorage.setItem('session', 'b');
    await keyValueStorage.setItem('subscription', 'c');

    await transferData();

    const reads = [
      secureStorage.getItem('passcode'),
      secureStorage.getItem('session'),
      keyValueStorage.getItem('subscription'),
    ];
    expect(await Promise.all(reads)).toEqual(['a', 'b', 'c']);
  });

  it('migrates a snapshot with an older schemaVersion', async () => {
    await addCustomer(oldPhone.database, { name: 'Sato Hana' });
    const addInitial =
      'ALTER TABLE customers ADD initial TEXT; UPDATE customers SET initial = substr(name, 1, 1)';
    const upgradedPhone = await createPhone(server, [...readMigrations(), addInitial]);

    await transferData(oldPhone, upgradedPhone);

    expect(await queryRows(upgradedPhone, 'SELECT name, initial FROM customers')).toEqual([
      ['Sato Hana', 'S'],
    ]);
  });

  it('carries a table that a later migration adds and fills', async () => {
    const migrations = [
      ...readMigrations(),
      "CREATE TABLE rooms (name TEXT, area REAL); INSERT INTO rooms VALUES ('Main', 1)",
    ];
    const [source, destination] = [
      await createPhone(server, migrations),
      await createPhone(server, migrations),
    ];
    await source.database.run(sql`UPDATE rooms SET area = 0.1 + 0.2`);

    await transferData(source, destination);

    expect(await queryRows(destination, 'SELECT * FROM rooms')).toEqual([['Main', 0.1 + 0.2]]);
  });

  it('does not download a photo that the phone has', async () => {
    const hash = await addChartWithPhoto(oldPhone);
    await storePhotoFile(newPhone, 'photo');

    await transferData();

    expect(server.requests).not.toContainEqual(
      expect.objectContaining({ method: 'GET', path: `/blobs/${hash}` }),
    );
  });

  it('repairs a damaged photo file', async () => {
    const hash = await addChartWithPhoto(oldPhone);
    await newPhone.adapters.photoStorage.write(hash, new Uint8Array([1]));

    await transferData();

    expect(Buffer.from(await newPhone.adapters.photoStorage.read(hash)).toString()).toBe('photo');
  });

  it('reports a photo that was lost before the backup', async () => {
    await addChart(oldPhone.database, { photoHashes: ['a'.repeat(64)] });

    expect(await transferData()).toMatchObject({ missingPhotoCount: 1 });
  });

  it('reports progress that never decreases', async () => {
    await addChartWithPhoto(oldPhone);
    const percents = [];

    await restorePhone(server, newPhone, await backUpPhone(server, oldPhone), {
      onProgress: (progress) => percents.push(calculatePercent(progress)),
    });

    expect(percents).toEqual([...percents].sort((first, second) => first - second));
    expect(percents.at(-1)).toBeGreaterThan(90);
  });
});

describe('restoreSnapshot leaves the local data unchanged', () => {
  let snapshot;
  let photoHash;
  let localData;

  beforeEach(async () => {
    photoHash = await addChartWithPhoto(oldPhone);
    snapshot = await backUpPhone(server, oldPhone);
    await addCustomer(newPhone.database, { name: 'Local' });
    localData = await readPhoneData(newPhone);
  });

  function editManifest(edit) {
    const stored = getOwnerAccount(server).snapshots.get(snapshot.id);
    const manifest = JSON.parse(Buffer.from(stored.payload).toString());
    edit(
      manifest,
      manifest.tables.find(({ name }) => name === 'customers'),
    );
    stored.payload = Buffer.from(JSON.stringify(manifest));
  }

  const getBlobs = () => getOwnerAccount(server).blobs;
  const getChunkHash = () => [...getBlobs().keys()].find((hash) => hash !== photoHash);

  it.each([
    ['a newer schemaVersion', 'snapshotNewer', () => (snapshot.schemaVersion += 1)],
    [
      'a newer formatVersion',
      'snapshotNewer',
      () => editManifest((manifest) => (manifest.formatVersion += 1)),
    ],
    ['a missing chunk', 'snapshotDamaged', () => getBlobs().delete(getChunkHash())],
    ['a damaged chunk', 'snapshotDamaged', () => getBlobs().set(getChunkHash(), Buffer.from('[]'))],
    ['a missing photo', 'snapshotDamaged', () => getBlobs().delete(photoHash)],
    ['a damaged photo', 'snapshotDamaged', () => getBlobs().set(photoHash, Buffer.from('other'))],
    [
      'a malformed manifest',
      'snapshotDamaged',
      () => editManifest((manifest) => delete manifest.tables),
    ],
    ['a missing table', 'snapshotDamaged', () => editManifest((manifest) => manifest.tables.pop())],
    [
      'an unknown column',
      'snapshotDamaged',
      () => editManifest((_, table) => table.columns.push('extra')),
    ],
    [
      'a wrong row count',
      'snapshotDamaged',
      () => editManifest((_, table) => (table.rowCount += 1)),
    ],
    [
      'a broken reference',
      'snapshotDamaged',
      () => editManifest((_, table) => Object.assign(table, { rowCount: 0, chunkHashes: [] })),
    ],
    ['a deleted snapshot', 'notFound', () => getOwnerAccount(server).snapshots.clear()],
  ])('for %s, and rejects with %s', async (_title, code, arrange) => {
    arrange();

    await expect(restorePhone(server, newPhone, snapshot)).rejects.toMatchObject({ code });

    expect(await readPhoneData(newPhone)).toEqual(localData);
  });

  it.each(['records', 'checking', 'photos'])(
    'when cancelled in the stage %s',
    async (cancelledStage) => {
      const controller = new AbortController();
      const onProgress = ({ stage }) => stage === cancelledStage && controller.abort();

      await expect(
        restorePhone(server, newPhone, snapshot, { signal: controller.signal, onProgress }),
      ).rejects.toThrow();

      expect(await readPhoneData(newPhone)).toEqual(localData);
    },
  );
});
