import { describe, expect } from 'vitest';

import { buildBlob, OTHER_EMAIL, signIn } from '../support/apiClient.js';
import { CONTRACT_SERVERS } from '../support/contractServers.js';

const blob = buildBlob();

describe.each(CONTRACT_SERVERS)("$name, asked for another user's data", ({ it: baseIt }) => {
  const it = baseIt.extend({
    otherUser: async ({ api }, use) => {
      const client = await signIn(api, OTHER_EMAIL);
      await client.uploadBlob(blob).expect(204);
      const { body } = await client.createSnapshot({ blobHashes: [blob.hash] }).expect(201);
      await use({ ...client, snapshotId: body.id });
    },
  });

  it('lists none of their snapshots', async ({ user, otherUser }) => {
    expect((await otherUser.listSnapshots()).body).toHaveLength(1);
    expect((await user.listSnapshots()).body).toEqual([]);
  });

  it('returns the same 404 for their snapshot as for a deleted one', async ({
    user,
    otherUser,
  }) => {
    const whileStored = await user.getPayload(otherUser.snapshotId).expect(404);
    await otherUser.deleteSnapshot(otherUser.snapshotId).expect(204);

    const afterDeletion = await user.getPayload(otherUser.snapshotId).expect(404);

    expect(whileStored.text).toBe(afterDeletion.text);
  });

  it('returns 404 and deletes nothing for their snapshot id', async ({ user, otherUser }) => {
    await user.deleteSnapshot(otherUser.snapshotId).expect(404);

    expect((await otherUser.getPayload(otherUser.snapshotId)).status).toBe(200);
  });

  it('returns 404 for their blob', async ({ user, otherUser }) => {
    expect((await otherUser.downloadBlob(blob.hash)).status).toBe(200);
    expect((await user.downloadBlob(blob.hash)).status).toBe(404);
  });

  it('reports their blob as missing', async ({ user, otherUser }) => {
    expect((await otherUser.findMissingBlobs([blob.hash])).body.missingHashes).toEqual([]);
    expect((await user.findMissingBlobs([blob.hash])).body.missingHashes).toEqual([blob.hash]);
  });

  it('returns 409 for a snapshot that references their blob', async ({ user, otherUser }) => {
    expect((await otherUser.createSnapshot({ blobHashes: [blob.hash] })).status).toBe(201);
    expect((await user.createSnapshot({ blobHashes: [blob.hash] })).status).toBe(409);
  });

  it('keeps their blob when an account with an equal one is deleted', async ({
    user,
    otherUser,
  }) => {
    await user.uploadBlob(blob).expect(204);

    await user.deleteAccount().expect(204);

    expect((await otherUser.downloadBlob(blob.hash)).body).toEqual(blob.content);
  });
});
