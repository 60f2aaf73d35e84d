import { describe, expect } from 'vitest';

import { queryServer } from '../scripts/localDatabase.js';
import {
  buildBlob,
  countOutcomes,
  createBearerClient,
  getWrongCode,
  obtainCode,
  openRequest,
  runConcurrently,
  signIn,
} from './support/apiClient.js';
import { it, lockUsers } from './support/fixtures.js';

const DISCONNECT_INSTANCES = `select pg_terminate_backend(pid, 10000) from pg_stat_activity
  where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`;

describe('two instances on one database', () => {
  it("accept each other's codes", async ({ server, startInstance }) => {
    const { client } = await startInstance();

    const response = await client.verifyCode(await obtainCode(server));

    expect(response.status).toBe(200);
  });

  it("accept each other's tokens and blobs", async ({ owner, startInstance }) => {
    const secondClient = createBearerClient((await startInstance()).url, owner.token);
    const blob = buildBlob();
    await owner.uploadBlob(blob).expect(204);

    const response = await secondClient.createSnapshot({ blobHashes: [blob.hash] });

    expect(response.status).toBe(201);
  });

  it('charge each of many concurrent uploads once', async ({
    owner,
    startInstance,
    connection,
  }) => {
    const clients = [owner, createBearerClient((await startInstance()).url, owner.token)];

    await runConcurrently(90, (index) =>
      clients[index % 2].uploadBlob(buildBlob(Buffer.alloc(10, Math.floor(index / 2)))).expect(204),
    );

    const { rows } = await connection.query('select used_bytes::int from users');
    expect(rows).toEqual([{ used_bytes: 450 }]);
  });

  it('share the 5 attempts of a code', async ({ server, startInstance }) => {
    const clients = [server.client, (await startInstance()).client];
    const wrongCode = getWrongCode(await obtainCode(server));

    const responses = await runConcurrently(12, (index) =>
      clients[index % 2].verifyCode(wrongCode),
    );

    expect(countOutcomes(responses)).toEqual({ wrong_code: 5, expired_code: 7 });
  });

  it('share the rate limits', async ({ server, startInstance }) => {
    const clients = [server.client, (await startInstance()).client];

    const responses = await runConcurrently(12, (index) => clients[index % 2].requestCode());

    expect(countOutcomes(responses)).toEqual({ 204: 10, rate_limited: 2 });
  });
});

describe('GET /health', () => {
  it('returns 200 while the database answers', async ({ server }) => {
    const { body } = await server.client.agent.get('/health').expect(200);

    expect(body).toEqual({ status: 'ok' });
  });

  it('returns 503 while the database refuses connections', async ({
    server,
    connection,
    temporaryDatabase,
  }) => {
    await queryServer(`alter database ${temporaryDatabase.name} allow_connections false`);
    await connection.query(DISCONNECT_INSTANCES);

    const response = await server.client.agent.get('/health');

    await queryServer(`alter database ${temporaryDatabase.name} allow_connections true`);
    expect(response).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
  });
});

describe('a connection lost in a transaction', () => {
  it('returns 500, and the retry returns 204', async ({ startInstance, connection }) => {
    const owner = await signIn(await startInstance({ DATABASE_POOL_SIZE: '1' }));
    const lock = await lockUsers(connection);
    const upload = Promise.resolve(owner.uploadBlob(buildBlob()));
    await lock.waitUntilQueueLength(1);

    await connection.query(DISCONNECT_INSTANCES);
    await lock.release();

    expect((await upload).status).toBe(500);
    expect((await owner.uploadBlob(buildBlob())).status).toBe(204);
  });
});

describe('stopping an instance', () => {
  it('finishes the request in progress', async ({ server, owner, connection }) => {
    const lock = await lockUsers(connection);
    const upload = Promise.resolve(owner.uploadBlob(buildBlob()));
    await lock.waitUntilQueueLength(1);

    await Promise.all([server.stop(), lock.release()]);

    expect((await upload).status).toBe(204);
  });

  it('refuses new connections', async ({ server }) => {
    await server.stop();

    await expect(server.client.agent.get('/health')).rejects.toThrow('ECONNREFUSED');
  });

  it('closes a stalled upload after SHUTDOWN_TIMEOUT_MS', async ({ startInstance }) => {
    const server = await startInstance({ SHUTDOWN_TIMEOUT_MS: '1' });
    const { request, response } = openRequest(`${server.url}/auth/code`, 'POST', {
      'Content-Type': 'application/json',
      'Content-Length': 100,
      Expect: '100-continue',
    });
    await new Promise((resolve) => request.on('continue', resolve));

    await Promise.all([server.stop(), expect(response).rejects.toThrow('socket hang up')]);
  });
});
