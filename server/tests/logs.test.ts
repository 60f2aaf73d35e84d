import { describe, expect } from 'vitest';

import { buildBlob, EMAIL } from './support/apiClient.js';
import { it } from './support/fixtures.js';

const CUSTOMER_NAME = 'Sato Hana';

/** Waits until the instance has logged a response with `statusCode`, and returns that entry. */
async function waitForEntry(logLines: string[], statusCode: number) {
  const findEntry = () =>
    logLines.map((line) => JSON.parse(line)).find((entry) => entry.res?.statusCode === statusCode);
  await expect.poll(findEntry).toBeDefined();
  return findEntry();
}

describe('the log', () => {
  it('has the request id, route, status and error code', async ({ server, owner }) => {
    const { headers } = await owner.downloadBlob(buildBlob().hash);

    expect(await waitForEntry(server.logLines, 404)).toMatchObject({
      req: { id: headers['x-request-id'], method: 'GET' },
      res: { route: '/blobs/:sha256', errorCode: 'not_found' },
    });
  });

  it('has no token, code, address or customer data after a backup', async ({ server, owner }) => {
    const blob = buildBlob(CUSTOMER_NAME);
    await owner.uploadBlob(blob).expect(204);
    await owner.createSnapshot({ payload: CUSTOMER_NAME, blobHashes: [blob.hash] }).expect(201);
    await owner.agent.post('/snapshots').type('json').send(`{${CUSTOMER_NAME}`).expect(400);
    await owner.agent.get(`/${owner.token}?email=${EMAIL}`).expect(404);
    await waitForEntry(server.logLines, 404);

    const log = server.logLines.join('');

    for (const secret of [owner.token, EMAIL, CUSTOMER_NAME, blob.hash]) {
      expect(log).not.toContain(secret);
    }
    expect(log).not.toContain(`"${server.getLastCode(EMAIL)}"`);
  });

  it('has the cause of a failed query without its values', async ({ server, connection }) => {
    await connection.query('alter table feature_requests add constraint failing check (false)');
    try {
      await server.client.sendFeatureRequest({ message: CUSTOMER_NAME }).expect(500);
    } finally {
      await connection.query('alter table feature_requests drop constraint failing');
    }

    const entry = await waitForEntry(server.logLines, 500);

    expect(entry.err.cause.cause).toMatchObject({ code: '23514', constraint: 'failing' });
    expect(JSON.stringify(entry)).not.toContain(CUSTOMER_NAME);
  });

  it('has the SMTP status of a refused mail without its recipient', async ({ server, mailbox }) => {
    mailbox.isRefusing = true;
    await server.client.requestCode().expect(503);

    const entry = await waitForEntry(server.logLines, 503);

    expect(entry.err.cause).toMatchObject({ code: 'EENVELOPE', responseCode: 550 });
    expect(JSON.stringify(entry)).not.toContain(EMAIL);
  });
});
