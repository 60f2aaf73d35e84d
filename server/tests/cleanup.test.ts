import { describe, expect } from 'vitest';

import { runCleanup } from '../src/cleanup.js';
import { DAY_MS } from '../src/time.js';
import { buildBlob, obtainCode, signIn } from './support/apiClient.js';
import { advanceClock, dumpRows, it, lockUsers } from './support/fixtures.js';

const blob = buildBlob();

describe('the cleanup', () => {
  it.for([
    { dayCount: 6, status: 200 },
    { dayCount: 7, status: 404 },
  ])(
    'leaves a blob unreferenced for $dayCount days with $status',
    async (row, { server, owner }) => {
      await owner.uploadBlob(blob).expect(204);
      advanceClock(row.dayCount * DAY_MS);

      await runCleanup(server.context);

      expect((await owner.downloadBlob(blob.hash)).status).toBe(row.status);
    },
  );

  it.for([
    { dayCount: 6, status: 200 },
    { dayCount: 7, status: 404 },
  ])(
    'leaves a blob $dayCount days after its snapshot with $status',
    async (row, { server, owner }) => {
      await owner.uploadBlob(blob).expect(204);
      const { body } = await owner.createSnapshot({ blobHashes: [blob.hash] });
      advanceClock(30 * DAY_MS);
      await owner.deleteSnapshot(body.id).expect(204);
      advanceClock(row.dayCount * DAY_MS);

      await runCleanup(server.context);

      expect((await owner.downloadBlob(blob.hash)).status).toBe(row.status);
    },
  );

  it('keeps a blob that one of two snapshots still references', async ({ server, owner }) => {
    await owner.uploadBlob(blob).expect(204);
    const { body } = await owner.createSnapshot({ blobHashes: [blob.hash] });
    await owner.createSnapshot({ blobHashes: [blob.hash] }).expect(201);
    await owner.deleteSnapshot(body.id).expect(204);
    await owner.findMissingBlobs([blob.hash]).expect(200);
    advanceClock(30 * DAY_MS);

    await runCleanup(server.context);

    expect((await owner.downloadBlob(blob.hash)).status).toBe(200);
  });

  it('removes the blobs of a snapshot that retention deleted', async ({ startInstance }) => {
    advanceClock(0);
    const server = await startInstance({ RETAINED_SNAPSHOT_COUNT: '1' });
    const owner = await signIn(server);
    await owner.uploadBlob(blob).expect(204);
    await owner.createSnapshot({ blobHashes: [blob.hash] }).expect(201);
    await owner.createSnapshot().expect(201);
    advanceClock(7 * DAY_MS);

    await runCleanup(server.context);

    expect((await owner.downloadBlob(blob.hash)).status).toBe(404);
  });

  it.for([
    { action: 'looked up', touchBlob: (owner) => owner.findMissingBlobs([blob.hash]) },
    { action: 'uploaded again', touchBlob: (owner) => owner.uploadBlob(blob) },
  ])('keeps an old blob that a backup just $action', async ({ touchBlob }, { server, owner }) => {
    await owner.uploadBlob(blob).expect(204);
    advanceClock(8 * DAY_MS);
    await touchBlob(owner);

    await runCleanup(server.context);

    expect((await owner.createSnapshot({ blobHashes: [blob.hash] })).status).toBe(201);
  });

  it('keeps the blob of a snapshot created after it chose the user', async ({
    server,
    owner,
    connection,
  }) => {
    await owner.uploadBlob(blob).expect(204);
    advanceClock(8 * DAY_MS);
    const lock = await lockUsers(connection);
    const creation = Promise.resolve(owner.createSnapshot({ blobHashes: [blob.hash] }).expect(201));
    await lock.waitUntilQueueLength(1);
    const cleanup = runCleanup(server.context);
    await lock.waitUntilQueueLength(2);

    await Promise.all([lock.release(), creation, cleanup]);

    expect((await owner.downloadBlob(blob.hash)).status).toBe(200);
  });

  it('makes a snapshot that waited for it return 409', async ({ server, owner, connection }) => {
    await owner.uploadBlob(blob).expect(204);
    advanceClock(8 * DAY_MS);
    const lock = await lockUsers(connection);
    const cleanup = runCleanup(server.context);
    await lock.waitUntilQueueLength(1);
    const creation = Promise.resolve(owner.createSnapshot({ blobHashes: [blob.hash] }));
    await lock.waitUntilQueueLength(2);

    await Promise.all([lock.release(), cleanup]);

    expect((await creation).status).toBe(409);
  });

  it('frees the quota once when two instances run it', async ({
    server,
    owner,
    startInstance,
    connection,
  }) => {
    const secondServer = await startInstance();
    await owner.uploadBlob(blob).expect(204);
    advanceClock(7 * DAY_MS);

    await Promise.all([runCleanup(server.context), runCleanup(secondServer.context)]);

    const { rows } = await connection.query('select used_bytes::int from users');
    expect(rows).toEqual([{ used_bytes: 0 }]);
  });

  it('deletes expired codes, tokens and counters', async ({ server, connection }) => {
    await signIn(server);
    await obtainCode(server);
    advanceClock(90 * DAY_MS);

    await runCleanup(server.context);

    expect(await dumpRows(connection)).toMatchObject({
      sign_in_codes: [],
      sessions: [],
      rate_limit_counters: [],
    });
  });

  it('keeps the codes, tokens and counters that are valid', async ({ server, connection }) => {
    await signIn(server);
    await obtainCode(server);
    const rowsBefore = await dumpRows(connection);

    await runCleanup(server.context);

    expect(await dumpRows(connection)).toEqual(rowsBefore);
  });

  it('runs when an instance starts', async ({ owner, startInstance }) => {
    await owner.uploadBlob(blob).expect(204);
    advanceClock(7 * DAY_MS);

    await startInstance();

    await expect.poll(async () => (await owner.downloadBlob(blob.hash)).status).toBe(404);
  });
});
