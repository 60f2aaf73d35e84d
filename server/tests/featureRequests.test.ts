import { describe, expect } from 'vitest';

import { countOutcomes, runConcurrently } from './support/apiClient.js';
import { it } from './support/fixtures.js';

const OPERATOR_EMAIL = 'operator@example.com';
const SELECT_REQUESTS = 'select message, contact from feature_requests';

describe('POST /feature-requests', () => {
  it('stores the message and the contact as text', async ({ server, connection }) => {
    const request = { message: "回数券'); drop table users; --", contact: '090-0000-0000' };

    await server.client.sendFeatureRequest(request).expect(204);

    expect((await connection.query(SELECT_REQUESTS)).rows).toEqual([request]);
  });

  it('mails nothing without OPERATOR_EMAIL', async ({ server, mailbox }) => {
    await server.client.sendFeatureRequest({ message: 'Staff accounts' }).expect(204);

    expect(mailbox.mails).toEqual([]);
  });

  it('mails the operator alone, in plain text', async ({ startInstance, mailbox }) => {
    const { client } = await startInstance({ OPERATOR_EMAIL });
    const request = { message: '<b>回数券</b>', contact: 'a@example.com\nBcc: b@example.com' };

    await client.sendFeatureRequest(request).expect(204);

    expect(mailbox.mails).toMatchObject([
      {
        recipients: [OPERATOR_EMAIL],
        html: false,
        text: `${request.message}\n\nContact: ${request.contact}\n`,
      },
    ]);
  });

  it('returns 204 and stores it when the mail fails', async ({
    startInstance,
    mailbox,
    connection,
  }) => {
    const { client } = await startInstance({ OPERATOR_EMAIL });
    mailbox.isRefusing = true;

    await client.sendFeatureRequest({ message: 'Staff accounts' }).expect(204);

    expect((await connection.query(SELECT_REQUESTS)).rows).toHaveLength(1);
  });

  it('returns 429 past 10 requests from one IP', async ({ server }) => {
    const responses = await runConcurrently(11, () =>
      server.client.sendFeatureRequest({ message: 'Staff accounts' }),
    );

    expect(countOutcomes(responses)).toEqual({ 204: 10, rate_limited: 1 });
  });
});
