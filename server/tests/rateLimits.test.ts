import { describe, expect } from 'vitest';

import { DAY_MS, HOUR_MS } from '../src/time.js';
import {
  countOutcomes,
  createApiClient,
  EMAIL,
  getWrongCode,
  obtainCode,
  OTHER_EMAIL,
  runConcurrently,
  signIn,
} from './support/apiClient.js';
import { advanceClock, it } from './support/fixtures.js';

function createForwardedClient(url: string, forwardedFor: string) {
  return createApiClient(url, { 'X-Forwarded-For': forwardedFor });
}

describe('POST /auth/code', () => {
  it('returns 429 and mails nothing past 10 requests for one address', async ({
    server,
    mailbox,
  }) => {
    const responses = await runConcurrently(12, (index) =>
      server.client.requestCode(index % 2 === 0 ? EMAIL : EMAIL.toUpperCase()),
    );

    expect(countOutcomes(responses)).toEqual({ 204: 10, rate_limited: 2 });
    expect(mailbox.mails).toHaveLength(10);
  });

  it('returns 429 past the limit for one IP, whatever the address', async ({ startInstance }) => {
    const { client } = await startInstance({ DAILY_CODE_REQUESTS_PER_IP: '2' });

    const responses = await runConcurrently(3, (index) => client.requestCode(`${index}${EMAIL}`));

    expect(countOutcomes(responses)).toEqual({ 204: 2, rate_limited: 1 });
  });

  it('gives the remaining time with a 429', async ({ startInstance }) => {
    const { client } = await startInstance({ DAILY_CODE_REQUESTS_PER_EMAIL: '1' });
    advanceClock(0);
    await client.requestCode().expect(204);
    advanceClock(23 * HOUR_MS);

    const { body, headers } = await client.requestCode().expect(429);

    expect([body.retryAfterSeconds, headers['retry-after']]).toEqual([3600, '3600']);
  });

  it('returns 204 again after a day', async ({ startInstance }) => {
    const { client } = await startInstance({ DAILY_CODE_REQUESTS_PER_EMAIL: '1' });
    await client.requestCode().expect(204);

    advanceClock(DAY_MS);

    expect((await client.requestCode()).status).toBe(204);
  });
});

describe('POST /auth/verify', () => {
  it("returns 429 for a new code past the address's failures", async ({ startInstance }) => {
    const server = await startInstance({ DAILY_CODE_FAILURES_PER_EMAIL: '2' });
    const oldCode = await obtainCode(server);
    await runConcurrently(2, () => server.client.verifyCode(getWrongCode(oldCode)));

    const response = await server.client.verifyCode(await obtainCode(server));

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  it('keeps concurrent guesses within the daily failures', async ({ startInstance }) => {
    const server = await startInstance({ DAILY_CODE_FAILURES_PER_EMAIL: '2' });
    const wrongCode = getWrongCode(await obtainCode(server));

    const responses = await runConcurrently(5, () => server.client.verifyCode(wrongCode));

    expect(countOutcomes(responses)).toEqual({ wrong_code: 2, rate_limited: 3 });
  });

  it("returns 429 for any address past the IP's failures", async ({ startInstance }) => {
    const server = await startInstance({ DAILY_CODE_FAILURES_PER_IP: '1' });
    await server.client.verifyCode('000000', OTHER_EMAIL).expect(400);

    const response = await server.client.verifyCode(await obtainCode(server));

    expect(response.status).toBe(429);
  });

  it('does not count a success as a failure', async ({ startInstance }) => {
    const server = await startInstance({
      DAILY_CODE_FAILURES_PER_EMAIL: '1',
      DAILY_CODE_FAILURES_PER_IP: '1',
    });
    await signIn(server);

    const response = await server.client.verifyCode(await obtainCode(server));

    expect(response.status).toBe(200);
  });
});

describe('X-Forwarded-For', () => {
  it.for([
    { trustProxy: '', second: '192.0.2.2', status: 429, condition: 'no proxy is trusted' },
    { trustProxy: '1', second: '192.0.2.2', status: 204, condition: 'one hop is trusted' },
    { trustProxy: 'loopback', second: '192.0.2.2', status: 204, condition: 'the peer is trusted' },
    { trustProxy: '10.0.0.0/8', second: '192.0.2.2', status: 429, condition: 'another is trusted' },
    { trustProxy: '1', second: '192.0.2.2, 192.0.2.1', status: 429, condition: 'it is prefixed' },
  ])('gives a second client $status when $condition', async (row, { startInstance }) => {
    const { url } = await startInstance({
      TRUST_PROXY: row.trustProxy,
      DAILY_CODE_REQUESTS_PER_IP: '1',
    });
    await createForwardedClient(url, '192.0.2.1').requestCode().expect(204);

    const response = await createForwardedClient(url, row.second).requestCode();

    expect(response.status).toBe(row.status);
  });
});
