import { randomBytes, randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { createOpenApiDocument } from '../src/openApiDocument.js';
import { computeSha256 } from '../src/sha256.js';
import { buildBlob, openRequest } from './support/apiClient.js';
import { it } from './support/fixtures.js';

const MEGABYTE = 1024 ** 2;
const BLOB_PATH = `/blobs/${buildBlob().hash}`;

const DOCUMENTED_ROUTES = Object.entries(createOpenApiDocument().paths).flatMap(([path, item]) =>
  Object.entries(item).map(([method, operation]) => ({ method, path, ...operation })),
);

const UPLOADS = [
  { method: 'POST', path: '/snapshots', limitBytes: 8 * MEGABYTE },
  { method: 'PUT', path: BLOB_PATH, limitBytes: 4 * MEGABYTE },
];

describe('a route in openapi.json, called without a token or a body', () => {
  it.for(DOCUMENTED_ROUTES)('$method $path answers as documented', async (route, { server }) => {
    const path = route.path.replace('{id}', randomUUID()).replace('{sha256}', buildBlob().hash);
    const publicStatus = route.requestBody ? 400 : 200;

    const { status } = await server.client.agent[route.method](path);

    expect(status).toBe(route.security ? 401 : publicStatus);
    expect(route.responses).toHaveProperty(String(status));
  });
});

describe.each(UPLOADS)('$method with a limit of $limitBytes bytes', (upload) => {
  const { method, path, limitBytes } = upload;

  function openUpload(url: string, token: string, headers = {}) {
    return openRequest(url + path, method, {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      ...headers,
    });
  }

  it('returns 401 before any of the body arrives', async ({ server }) => {
    const { response } = openUpload(server.url, 'unknown', { 'Content-Length': limitBytes });

    expect((await response).statusCode).toBe(401);
  });

  it('returns 413 for Content-Length alone', async ({ server, owner }) => {
    const { response } = openUpload(server.url, owner.token, { 'Content-Length': limitBytes + 1 });

    expect((await response).statusCode).toBe(413);
  });

  it('returns 413 before a chunked body ends', async ({ server, owner }) => {
    const { request, response } = openUpload(server.url, owner.token);

    request.write(Buffer.alloc(limitBytes + 1));

    expect((await response).statusCode).toBe(413);
  });
});

describe('a request at the default limits', () => {
  it('stores a blob of 4 MB', async ({ owner }) => {
    const blob = buildBlob(randomBytes(4 * MEGABYTE));

    await owner.uploadBlob(blob).expect(204);

    expect(computeSha256((await owner.downloadBlob(blob.hash)).body)).toBe(blob.hash);
  });

  it('stores a snapshot body of 8 MB', async ({ owner }) => {
    const payload = 'x'.repeat(8 * MEGABYTE - '{"schemaVersion":1,"payload":""}'.length);

    const { body } = await owner.createSnapshot({ payload }).expect(201);

    expect((await owner.getPayload(body.id)).body).toHaveLength(payload.length);
  });

  it('references more blobs than a statement has parameters', async ({ owner, connection }) => {
    const { rows } = await connection.query(
      `insert into blobs (user_id, sha256, size_bytes, content)
       select $1, encode(sha256(int4send(n)), 'hex'), 4, int4send(n) from generate_series(1, 66000) n
       returning sha256`,
      [owner.userId],
    );

    const response = await owner.createSnapshot({ blobHashes: rows.map((row) => row.sha256) });

    expect(response).toMatchObject({ status: 201, body: { sizeBytes: 4 * 66_000 + 2 } });
  });
});

describe('a payload', () => {
  it.for([
    { kind: 'numbers beyond a double', source: '[12345678901234567890, 1e400, -0]' },
    { kind: 'a __proto__ key', source: '{"__proto__": {"a": 1}}' },
    { kind: '100,000 nested arrays', source: '['.repeat(100_000) + ']'.repeat(100_000) },
  ])('with $kind returns unchanged', async ({ source }, { owner }) => {
    const requestText = `{"payload": ${source}, "schemaVersion": 1}`;
    const { body } = await owner.agent.post('/snapshots').type('json').send(requestText);

    const { text } = await owner.getPayload(body.id);

    expect(text).toBe(source);
  });
});

describe('malformed input', () => {
  it.for([
    { condition: 'truncated JSON', type: 'json', body: '{"email":', expected: 'not JSON' },
    { condition: 'an array', type: 'json', body: '[]', expected: 'body: ' },
    { condition: 'a wrong type', type: 'json', body: '{"email":1}', expected: 'email: ' },
    { condition: 'a form', type: 'form', body: 'email=a', expected: 'application/json' },
  ])('returns 400 and the reason for $condition', async (row, { server }) => {
    const { body } = await server.client.agent
      .post('/auth/code')
      .type(row.type)
      .send(row.body)
      .expect(400);

    expect(body.message).toContain(row.expected);
  });

  it.for(['/snapshots/1', '/snapshots/%E0', '/blobs/abc'])(
    'returns 400 for GET %s',
    async (path, { owner }) => {
      expect((await owner.agent.get(path)).body.code).toBe('invalid_request');
    },
  );

  it('returns 413 for a large body on a route without sign-in', async ({ server }) => {
    expect((await server.client.requestCode('x'.repeat(20_000))).status).toBe(413);
  });

  it('returns 404 as JSON for an unknown route', async ({ server }) => {
    const response = await server.client.agent.get('/users');

    expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
  });
});

describe('response headers', () => {
  it('forbid caching', async ({ owner }) => {
    expect((await owner.listSnapshots()).headers['cache-control']).toBe('no-store');
  });

  it.for([
    { setting: '', expected: undefined },
    { setting: 'https://other.example', expected: undefined },
    { setting: 'https://other.example, https://app.example', expected: 'https://app.example' },
    { setting: '*', expected: '*' },
  ])('allow origin $expected for CORS_ORIGINS $setting', async (row, { startInstance }) => {
    const { client } = await startInstance({ CORS_ORIGINS: row.setting });

    const { headers } = await client.agent
      .options(BLOB_PATH)
      .set({ Origin: 'https://app.example', 'Access-Control-Request-Method': 'PUT' });

    expect(headers['access-control-allow-origin']).toBe(row.expected);
  });
});
