import { describe, expect, vi } from 'vitest';

import { OTHER_EMAIL, signIn } from './support/apiClient.js';
import { advanceClock, it } from './support/fixtures.js';

describe('POST /snapshots', () => {
  it('keeps the latest 10 and the last of each of the previous 12 months', async ({
    startInstance,
  }) => {
    vi.setSystemTime('2030-01-01T00:00:00Z');
    const owner = await signIn(await startInstance({ TOKEN_LIFETIME_DAYS: '1000' }));
    const createSnapshotAt = (monthIndex: number, day: number) => {
      vi.setSystemTime(Date.UTC(2030, monthIndex, day));
      return owner.createSnapshot().expect(201);
    };
    for (let monthIndex = 0; monthIndex < 14; monthIndex += 1) {
      await createSnapshotAt(monthIndex, 10);
      await createSnapshotAt(monthIndex, 20);
    }
    for (let day = 1; day <= 11; day += 1) await createSnapshotAt(14, day);

    const { body } = await owner.listSnapshots();

    const dates = body.map(({ createdAt }) => createdAt.slice(0, 10));
    expect(dates).toHaveLength(22);
    expect([dates[0], dates[9], dates[10], dates[21]]).toEqual([
      '2031-03-11',
      '2031-03-02',
      '2031-02-20',
      '2030-03-20',
    ]);
  });

  it("deletes none of another user's snapshots", async ({ startInstance }) => {
    const server = await startInstance({ RETAINED_SNAPSHOT_COUNT: '1' });
    const otherUser = await signIn(server, OTHER_EMAIL);
    await otherUser.createSnapshot().expect(201);

    await (await signIn(server)).createSnapshot().expect(201);

    expect((await otherUser.listSnapshots()).body).toHaveLength(1);
  });

  it('returns 201 in a full account if retention frees the space', async ({ startInstance }) => {
    advanceClock(0);
    const server = await startInstance({ RETAINED_SNAPSHOT_COUNT: '1', MAX_USER_BYTES: '2' });
    const owner = await signIn(server);
    await owner.createSnapshot({ payload: {} }).expect(201);

    expect((await owner.createSnapshot({ payload: [] })).status).toBe(201);
  });

  it('keeps the old snapshot when the new one returns 403', async ({ startInstance }) => {
    const server = await startInstance({ RETAINED_SNAPSHOT_COUNT: '1', MAX_USER_BYTES: '2' });
    const owner = await signIn(server);
    const { body } = await owner.createSnapshot({ payload: {} }).expect(201);

    await owner.createSnapshot({ payload: 'too long' }).expect(403);

    expect((await owner.listSnapshots()).body).toMatchObject([{ id: body.id }]);
  });
});
