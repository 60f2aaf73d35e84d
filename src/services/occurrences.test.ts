import { findReservation } from '@/db/reservationRepository';
import { createTestContext } from '@tests/support/createTestContext';
import { addBlockedTime, addProduct, addReservation } from '@tests/support/records';
import {
  addWeeklyReservations,
  listStoredReservations,
  WEEKLY_DATES,
} from '@tests/support/reservations';

import { deleteOccurrence, rescheduleOccurrence } from './occurrences';

let context;
let database;

beforeEach(async () => {
  context = await createTestContext();
  ({ database } = context);
});

describe('deleteOccurrence', () => {
  it.each([
    ['single', ['reservation-0', 'reservation-2', 'reservation-3']],
    ['following', ['reservation-0', 'reservation-2']],
  ])(
    'with scope %s leaves the earlier and the cancelled occurrence',
    async (scope, expectedIds) => {
      await addWeeklyReservations(database, { 2: { status: 'cancelled' } });

      await deleteOccurrence(context, { kind: 'reservation', id: 'reservation-1', scope });

      expect((await listStoredReservations(database)).map(({ id }) => id)).toEqual(expectedIds);
    },
  );

  it.each([
    ['earlier', 540, ['reservation-0']],
    ['later', 660, ['reservation-0', 'reservation-2']],
  ])(
    'with scope following orders by time an occurrence moved to the next date, %s in the day',
    async (_description, start, expectedIds) => {
      await addWeeklyReservations(database, {
        1: { date: WEEKLY_DATES[2], start, end: start + 60 },
      });

      await deleteOccurrence(context, {
        kind: 'reservation',
        id: 'reservation-1',
        scope: 'following',
      });

      expect((await listStoredReservations(database)).map(({ id }) => id)).toEqual(expectedIds);
    },
  );
});

describe('rescheduleOccurrence', () => {
  it('changes only the time', async () => {
    const { id: productId } = await addProduct(database);
    const { id } = await addReservation(database, { itemIds: [productId], reminderMinutes: 60 });
    const stored = await findReservation(database, id);

    await rescheduleOccurrence(context, { kind: 'reservation', id, start: 840, end: 930 });

    expect(await findReservation(database, id)).toEqual({ ...stored, start: 840, end: 930 });
  });

  it('returns what the new time overlaps', async () => {
    await addReservation(database);
    const { id } = await addBlockedTime(database);

    const overlaps = await rescheduleOccurrence(context, {
      kind: 'blockedTime',
      id,
      start: 630,
      end: 690,
    });

    expect(overlaps).toMatchObject([{ title: 'Sato Hana' }]);
  });

  it('fails for a missing record', async () => {
    const request = { kind: 'reservation', id: 'missing', start: 600, end: 660 };

    await expect(rescheduleOccurrence(context, request)).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});
