import { describe, expect } from 'vitest';

import { computeSha256 } from '../src/sha256.js';
import { DAY_MS } from '../src/time.js';
import { buildBlob, EMAIL, obtainCode, OTHER_EMAIL, signIn } from './support/apiClient.js';
import { advanceClock, dumpRows, it, lockUsers } from './support/fixtures.js';

describe('POST /auth/code', () => {
  it('mails the code from MAIL_FROM to that address alone', async ({ server, mailbox }) => {
    await server.client.requestCode(' Owner@Example.com ').expect(204);

    expect(mailbox.mails).toMatchObject([
      {
        recipients: [EMAIL],
        from: { value: [{ name: 'Najimi', address: 'no-reply@example.com' }] },
      },
    ]);
  });

  it.for([
    { language: 'ja', expected: '有効期限は10分' },
    { language: 'ja-JP,en;q=0.5', expected: '有効期限は10分' },
    { language: 'en-US,ja;q=0.5', expected: 'expires in 10 minutes' },
    { language: 'fr', expected: 'expires in 10 minutes' },
  ])('writes $expected for Accept-Language $language', async (row, { server, mailbox }) => {
    await server.client.requestCode().set('Accept-Language', row.language).expect(204);

    expect(mailbox.mails[0].text).toContain(row.expected);
  });

  it('answers alike for a known and an unknown address', async ({ server }) => {
    await signIn(server, EMAIL);

    const known = await server.client.requestCode(EMAIL);
    const unknown = await server.client.requestCode(OTHER_EMAIL);

    expect([known.status, known.text, Object.keys(known.headers)]).toEqual([
      unknown.status,
      unknown.text,
      Object.keys(unknown.headers),
    ]);
  });

  it('creates no account before the code is verified', async ({ server, connection }) => {
    await obtainCode(server);

    expect((await dumpRows(connection)).users).toEqual([]);
  });

  it('invalidates the previous code', async ({ server }) => {
    const oldCode = await obtainCode(server);
    // Two random codes are equal once in a million.
    while ((await obtainCode(server)) === oldCode);

    const response = await server.client.verifyCode(oldCode);

    expect(response.body.code).toBe('wrong_code');
  });

  it('stores neither the code nor its plain SHA-256', async ({ server, connection }) => {
    const code = await obtainCode(server);

    const [row] = (await dumpRows(connection)).sign_in_codes;

    expect(row).not.toMatch(new RegExp(`\\b${code}\\b`));
    expect(row).not.toContain(Buffer.from(code).toString('hex'));
    expect(row).not.toContain(computeSha256(code));
  });

  it('returns 503 when the SMTP server refuses the mail', async ({ server, mailbox }) => {
    mailbox.isRefusing = true;

    const response = await server.client.requestCode();

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });
});

describe('a token', () => {
  it('is stored only as its hash', async ({ owner, connection }) => {
    const rows = JSON.stringify(await dumpRows(connection));

    expect(rows).toContain(computeSha256(owner.token));
    expect(rows).not.toContain(owner.token);
  });

  it.for([
    { dayCount: 89, status: 200 },
    { dayCount: 90, status: 401 },
  ])('returns $status after $dayCount days', async ({ dayCount, status }, { owner }) => {
    advanceClock(dayCount * DAY_MS);

    expect((await owner.listSnapshots()).status).toBe(status);
  });
});

describe('DELETE /account', () => {
  it('leaves no row but the hashed rate-limit counters', async ({ server, owner, connection }) => {
    const [referenced, unreferenced] = ['referenced', 'unreferenced'].map(buildBlob);
    await owner.uploadBlob(referenced).expect(204);
    await owner.uploadBlob(unreferenced).expect(204);
    await owner.createSnapshot({ blobHashes: [referenced.hash] }).expect(201);
    await obtainCode(server);

    await owner.deleteAccount().expect(204);

    const { rate_limit_counters: counters, ...otherTables } = await dumpRows(connection);
    expect(Object.values(otherTables).flat()).toEqual([]);
    expect(counters.join()).not.toContain(EMAIL);
  });

  it('makes an upload that waited for it return 401', async ({ owner, connection }) => {
    const lock = await lockUsers(connection);
    const deletion = Promise.resolve(owner.deleteAccount().expect(204));
    await lock.waitUntilQueueLength(1);
    const upload = Promise.resolve(owner.uploadBlob(buildBlob()));
    await lock.waitUntilQueueLength(2);

    await lock.release();

    await deletion;
    expect((await upload).status).toBe(401);
  });
});
