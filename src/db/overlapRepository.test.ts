import { createTestContext } from '@tests/support/createTestContext';
import { addBlockedTime, addReservation, TODAY } from '@tests/support/records';

import { listOverlaps } from './overlapRepository';

const SLOT = { date: TODAY, start: 630, end: 750 };

describe('listOverlaps', () => {
  let database;

  beforeEach(async () => {
    ({ database } = await createTestContext());
  });

  it('returns reservations and blocked times in chronological order', async () => {
    await addReservation(database, { start: 730, end: 800 });
    await addBlockedTime(database);

    expect(await listOverlaps(database, [SLOT], [])).toMatchObject([
      { title: 'Lunch' },
      { title: 'Sato Hana' },
    ]);
  });

  it.each([
    ['a reservation that ends at the start', { end: 630 }],
    ['a reservation that starts at the end', { start: 750, end: 810 }],
    ['a cancelled reservation', { status: 'cancelled' }],
    ['a no-show', { status: 'noshow' }],
    ['an excluded reservation', { id: 'excluded' }],
  ])('leaves out %s', async (_description, values) => {
    await addReservation(database, values);

    expect(await listOverlaps(database, [SLOT], ['excluded'])).toEqual([]);
  });

  it('compares each slot only with its own date', async () => {
    await addReservation(database, { date: '2027-01-21' });

    expect(
      await listOverlaps(database, [SLOT, { date: '2027-01-21', start: 900, end: 960 }], []),
    ).toEqual([]);
  });
});
