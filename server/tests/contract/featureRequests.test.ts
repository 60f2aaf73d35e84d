import { describe, expect } from 'vitest';

import { createApiClient } from '../support/apiClient.js';
import { CONTRACT_SERVERS } from '../support/contractServers.js';

describe.each(CONTRACT_SERVERS)('$name: POST /feature-requests', ({ it }) => {
  it.for([
    { status: 204, condition: 'a message alone', body: { message: 'Staff accounts' } },
    { status: 204, condition: '2,000 code points', body: { message: '𠮷'.repeat(2000) } },
    { status: 400, condition: '2,001 code points', body: { message: '要'.repeat(2001) } },
    { status: 400, condition: 'a blank message', body: { message: ' \n' } },
    { status: 400, condition: 'U+0000', body: { message: 'a\u0000b' } },
    { status: 400, condition: 'a long contact', body: { message: 'a', contact: 'x'.repeat(255) } },
  ])('returns $status for $condition', async ({ status, body }, { api }) => {
    const response = await createApiClient(api.url).sendFeatureRequest(body);

    expect(response.status).toBe(status);
  });
});
