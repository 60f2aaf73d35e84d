import { describe, expect } from 'vitest';

import { MINUTE_MS } from '../../src/time.js';
import {
  buildBlob,
  countOutcomes,
  createApiClient,
  createBearerClient,
  EMAIL,
  getWrongCode,
  obtainCode,
  OTHER_EMAIL,
  runConcurrently,
  signIn,
} from '../support/apiClient.js';
import { CONTRACT_SERVERS } from '../support/contractServers.js';
import { advanceClock } from '../support/fixtures.js';

describe.each(CONTRACT_SERVERS)('$name', ({ it }) => {
  describe('POST /auth/code', () => {
    it('returns 204 and sends six digits', async ({ api }) => {
      await createApiClient(api.url).requestCode().expect(204);

      expect(api.getLastCode(EMAIL)).toMatch(/^\d{6}$/);
    });

    it.for([
      '',
      'owner',
      'a@example.com, b@example.com',
      'a@example.com\r\nBcc: b@example.com',
      `${'a'.repeat(250)}@example.com`,
    ])('returns 400 for the address %j', async (email, { api }) => {
      const response = await createApiClient(api.url).requestCode(email);

      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    });
  });

  describe('POST /auth/verify', () => {
    it('returns 200 with a token and a user id for the right code', async ({ api }) => {
      const code = await obtainCode(api);

      const { body } = await createApiClient(api.url).verifyCode(code).expect(200);

      expect(body).toEqual({ token: expect.any(String), userId: expect.any(String) });
    });

    it('returns the same user id whatever the letter case', async ({ api, user }) => {
      const { userId } = await signIn(api, EMAIL.toUpperCase());

      expect(userId).toBe(user.userId);
    });

    it('returns 400 wrong_code for another code', async ({ api }) => {
      const code = await obtainCode(api);

      const response = await createApiClient(api.url).verifyCode(getWrongCode(code));

      expect(response).toMatchObject({ status: 400, body: { code: 'wrong_code' } });
    });

    it('returns 400 invalid_request for five digits', async ({ api }) => {
      const response = await createApiClient(api.url).verifyCode('12345');

      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
    });

    it("returns 400 expired_code for another address's code", async ({ api }) => {
      const code = await obtainCode(api, OTHER_EMAIL);

      const response = await createApiClient(api.url).verifyCode(code, EMAIL);

      expect(response).toMatchObject({ status: 400, body: { code: 'expired_code' } });
    });

    it.for([
      { elapsedMs: 10 * MINUTE_MS - 1, outcome: '200' },
      { elapsedMs: 10 * MINUTE_MS, outcome: 'expired_code' },
    ])('returns $outcome after $elapsedMs ms', async ({ elapsedMs, outcome }, { api }) => {
      advanceClock(0);
      const code = await obtainCode(api);
      advanceClock(elapsedMs);

      const response = await createApiClient(api.url).verifyCode(code);

      expect(countOutcomes([response])).toEqual({ [outcome]: 1 });
    });

    it.for([
      { guessCount: 4, outcome: '200' },
      { guessCount: 5, outcome: 'expired_code' },
    ])('returns $outcome after $guessCount guesses', async ({ guessCount, outcome }, { api }) => {
      const client = createApiClient(api.url);
      const code = await obtainCode(api);
      await runConcurrently(guessCount, () => client.verifyCode(getWrongCode(code)));

      const response = await client.verifyCode(code);

      expect(countOutcomes([response])).toEqual({ [outcome]: 1 });
    });

    it('compares only 5 of 15 concurrent guesses', async ({ api }) => {
      const client = createApiClient(api.url);
      const code = await obtainCode(api);

      const responses = await runConcurrently(15, () => client.verifyCode(getWrongCode(code)));

      expect(countOutcomes(responses)).toEqual({ wrong_code: 5, expired_code: 10 });
    });

    it('returns 200 once when the right code arrives concurrently', async ({ api }) => {
      const client = createApiClient(api.url);
      const code = await obtainCode(api);

      const responses = await runConcurrently(5, () => client.verifyCode(code));

      expect(countOutcomes(responses)).toEqual({ 200: 1, expired_code: 4 });
    });

    it('returns 200 for a new code after the old one ran out of attempts', async ({ api }) => {
      const client = createApiClient(api.url);
      const oldCode = await obtainCode(api);
      await runConcurrently(5, () => client.verifyCode(getWrongCode(oldCode)));

      const response = await client.verifyCode(await obtainCode(api));

      expect(response.status).toBe(200);
    });
  });

  it('returns 401 unauthorized for an unknown token', async ({ api }) => {
    const response = await createBearerClient(api.url, 'unknown').listSnapshots();

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  describe('POST /auth/sign-out', () => {
    it('returns 204 and revokes the token', async ({ user }) => {
      await user.signOut().expect(204);

      expect((await user.listSnapshots()).status).toBe(401);
    });

    it("keeps the user's other tokens valid", async ({ api, user }) => {
      const secondPhone = await signIn(api);

      await user.signOut().expect(204);

      expect((await secondPhone.listSnapshots()).status).toBe(200);
    });
  });

  describe('DELETE /account', () => {
    it("returns 204 and revokes all of the user's tokens", async ({ api, user }) => {
      const secondPhone = await signIn(api);

      await user.deleteAccount().expect(204);

      expect((await secondPhone.listSnapshots()).status).toBe(401);
    });

    it('gives the next sign-in an empty account', async ({ api, user }) => {
      const blob = buildBlob();
      await user.uploadBlob(blob).expect(204);
      await user.createSnapshot({ blobHashes: [blob.hash] }).expect(201);

      await user.deleteAccount().expect(204);

      const newUser = await signIn(api);
      expect((await newUser.listSnapshots()).body).toEqual([]);
      expect((await newUser.downloadBlob(blob.hash)).status).toBe(404);
    });
  });
});
