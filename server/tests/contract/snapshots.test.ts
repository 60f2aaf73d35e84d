import { randomUUID } from 'node:crypto';

import { describe, expect, vi } from 'vitest';

import { buildBlob } from '../support/apiClient.js';
import { CONTRACT_SERVERS, LIMITS } from '../support/contractServers.js';

describe.each(CONTRACT_SERVERS)('$name', ({ it }) => {
  describe('POST /snapshots', () => {
    it('returns 201 with the id, the time and the size in bytes', async ({ user }) => {
      const now = new Date();
      vi.setSystemTime(now);

      const { body } = await user.createSnapshot({ payload: '佐藤' }).expect(201);

      expect(body).toEqual({ id: expect.any(String), createdAt: now.toISOString(), sizeBytes: 8 });
    });

    it('counts each distinct blob once in sizeBytes', async ({ user }) => {
      const blob = buildBlob(Buffer.alloc(100));
      await user.uploadBlob(blob).expect(204);

      const { body } = await user.createSnapshot({ blobHashes: [blob.hash, blob.hash] });

      expect(body.sizeBytes).toBe(102);
    });

    it('returns 409 with the hashes that are not uploaded', async ({ user }) => {
      const [uploaded, missing] = [buildBlob('uploaded'), buildBlob('missing')];
      await user.uploadBlob(uploaded).expect(204);

      const response = await user.createSnapshot({ blobHashes: [uploaded.hash, missing.hash] });

      expect(response).toMatchObject({
        status: 409,
        body: { code: 'missing_blobs', missingHashes: [missing.hash] },
      });
    });

    it.for([
      { condition: 'no payload', fields: { payload: undefined } },
      { condition: 'no schemaVersion', fields: { schemaVersion: undefined } },
      { condition: 'a negative schemaVersion', fields: { schemaVersion: -1 } },
      { condition: 'a fractional schemaVersion', fields: { schemaVersion: 1.5 } },
      { condition: 'a schemaVersion beyond 32 bits', fields: { schemaVersion: 2 ** 31 } },
      { condition: 'a malformed hash', fields: { blobHashes: ['abc'] } },
    ])('returns 400 for $condition', async ({ fields }, { user }) => {
      const response = await user.createSnapshot(fields);

      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    });

    it('returns 413 with the limit for a larger body', async ({ user }) => {
      const response = await user.createSnapshot({ payload: 'x'.repeat(LIMITS.maxSnapshotBytes) });

      expect(response).toMatchObject({
        status: 413,
        body: { code: 'too_large', limitBytes: LIMITS.maxSnapshotBytes },
      });
    });

    it('returns 403 and stores nothing when the quota is exceeded', async ({ user }) => {
      const payload = 'x'.repeat(1500);
      await user.createSnapshot({ payload }).expect(201);

      const response = await user.createSnapshot({ payload });

      expect(response).toMatchObject({ status: 403, body: { code: 'quota_exceeded' } });
      expect((await user.listSnapshots()).body).toHaveLength(1);
    });
  });

  describe('GET /snapshots', () => {
    it('returns 200 with the newest snapshot first', async ({ user }) => {
      const older = await user.createSnapshot({ schemaVersion: 1 });
      const newer = await user.createSnapshot({ schemaVersion: 2 });

      const { body } = await user.listSnapshots().expect(200);

      expect(body).toEqual([
        { ...newer.body, schemaVersion: 2 },
        { ...older.body, schemaVersion: 1 },
      ]);
    });
  });

  describe('GET /snapshots/:id', () => {
    it.for([
      { kind: 'an object', payload: { customers: [{ name: '髙橋 🌸', tags: [] }] } },
      { kind: 'an array', payload: [1, [2], null] },
      { kind: 'null', payload: null },
      { kind: 'false', payload: false },
      { kind: 'zero', payload: 0 },
      { kind: 'an empty string', payload: '' },
      { kind: 'U+0000 and a lone surrogate', payload: '\u0000\ud800' },
      { kind: 'SQL', payload: "'); drop table snapshots; --" },
    ])('returns 200 with the payload itself for $kind', async ({ payload }, { user }) => {
      const { body } = await user.createSnapshot({ payload }).expect(201);

      const response = await user.getPayload(body.id).expect(200).expect('Content-Type', /json/);

      expect(JSON.parse(response.text)).toEqual(payload);
    });

    it('returns 404 for an unknown id', async ({ user }) => {
      const response = await user.getPayload(randomUUID());

      expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
    });
  });

  describe('DELETE /snapshots/:id', () => {
    it('returns 204 and deletes only that snapshot', async ({ user }) => {
      const deleted = await user.createSnapshot();
      const retained = await user.createSnapshot();

      await user.deleteSnapshot(deleted.body.id).expect(204);

      expect((await user.listSnapshots()).body).toMatchObject([{ id: retained.body.id }]);
    });

    it("frees the payload's share of the quota", async ({ user }) => {
      const payload = 'x'.repeat(1500);
      const { body } = await user.createSnapshot({ payload });

      await user.deleteSnapshot(body.id).expect(204);

      expect((await user.createSnapshot({ payload })).status).toBe(201);
    });

    it('returns 404 for an unknown id', async ({ user }) => {
      const response = await user.deleteSnapshot(randomUUID());

      expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
    });
  });
});
