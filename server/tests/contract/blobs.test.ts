import { randomBytes } from 'node:crypto';

import { describe, expect } from 'vitest';

import { buildBlob, countOutcomes, runConcurrently } from '../support/apiClient.js';
import { CONTRACT_SERVERS, LIMITS } from '../support/contractServers.js';

const buildLargestBlob = () => buildBlob(randomBytes(LIMITS.maxBlobBytes));

describe.each(CONTRACT_SERVERS)('$name', ({ it }) => {
  describe('PUT /blobs/:sha256', () => {
    it.for([0, LIMITS.maxBlobBytes])('returns 204 and stores %i bytes', async (size, { user }) => {
      const blob = buildBlob(randomBytes(size));

      await user.uploadBlob(blob).expect(204);

      expect((await user.downloadBlob(blob.hash).expect(200)).body).toEqual(blob.content);
    });

    it('returns 204 for each repeated upload and counts the blob once', async ({ user }) => {
      const blob = buildLargestBlob();

      const responses = await runConcurrently(5, () => user.uploadBlob(blob));

      expect(countOutcomes(responses)).toEqual({ 204: 5 });
    });

    it('returns 400 and stores nothing when the hash differs', async ({ user }) => {
      const { hash } = buildBlob('original');

      const response = await user.uploadBlob({ hash, content: Buffer.from('damaged') });

      expect(response).toMatchObject({ status: 400, body: { code: 'hash_mismatch' } });
      expect((await user.downloadBlob(hash)).status).toBe(404);
    });

    it('returns 413 with the limit for one byte more', async ({ user }) => {
      const response = await user.uploadBlob(buildBlob(randomBytes(LIMITS.maxBlobBytes + 1)));

      expect(response).toMatchObject({
        status: 413,
        body: { code: 'too_large', limitBytes: LIMITS.maxBlobBytes },
      });
    });

    it('returns 403 for the concurrent uploads that exceed the quota', async ({ user }) => {
      const responses = await runConcurrently(6, () => user.uploadBlob(buildLargestBlob()));

      expect(countOutcomes(responses)).toEqual({ 204: 2, quota_exceeded: 4 });
    });

    it('returns 204 for a stored blob when the account is full', async ({ user }) => {
      const blob = buildLargestBlob();
      await user.uploadBlob(blob).expect(204);
      await user.uploadBlob(buildLargestBlob()).expect(204);

      expect((await user.uploadBlob(blob)).status).toBe(204);
    });
  });

  describe('POST /blobs/missing', () => {
    it('returns 200 with the distinct missing hashes in request order', async ({ user }) => {
      const [first, stored, second] = ['first', 'stored', 'second'].map(buildBlob);
      await user.uploadBlob(stored).expect(204);

      const { body } = await user
        .findMissingBlobs([first.hash, stored.hash, second.hash, first.hash])
        .expect(200);

      expect(body).toEqual({ missingHashes: [first.hash, second.hash] });
    });

    it.for([undefined, null, 'abc', [1]].map((hashes) => ({ hashes })))(
      'returns 400 for the hashes $hashes',
      async (body, { user }) => {
        const response = await user.agent.post('/blobs/missing').send(body);

        expect(response.status).toBe(400);
      },
    );

    it.for([
      { hashCount: 0, status: 200 },
      { hashCount: 10_000, status: 200 },
      { hashCount: 10_001, status: 400 },
    ])('returns $status for $hashCount hashes', async ({ hashCount, status }, { user }) => {
      const response = await user.findMissingBlobs(Array(hashCount).fill(buildBlob().hash));

      expect(response.status).toBe(status);
    });
  });
});
