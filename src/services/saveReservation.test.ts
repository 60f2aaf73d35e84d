import { eraseCustomer, findCustomer } from '@/db/customerRepository';
import { countCustomers } from '@/db/customerSearchRepository';
import { findReservation } from '@/db/reservationRepository';
import { series } from '@/db/schema/reservations';
import { createTestContext } from '@tests/support/createTestContext';
import { failWrites } from '@tests/support/failWrites';
import { addCustomer, addProduct, addReservation, addSale, TODAY } from '@tests/support/records';
import { addWeeklyReservations, listStoredReservations } from '@tests/support/reservations';

import { saveReservation } from './saveReservation';

const NEW_CUSTOMER = { name: 'Ito Yui', nameReading: null, phone: null };
const TWICE_WEEKLY = { intervalUnit: 'week', intervalCount: 1, end: { type: 'count', count: 2 } };
const DEFAULT_OPTIONS = {
  repeat: 'unchanged',
  scope: 'single',
  newCustomer: null,
  canAddReminders: true,
};

let context;
let database;

beforeEach(async () => {
  context = await createTestContext();
  ({ database } = context);
});

function saveNew(values = {}, options = {}) {
  const edited = {
    id: 'reservation',
    customerId: 'customer',
    date: TODAY,
    start: 600,
    end: 660,
    itemIds: [],
    memo: null,
    status: 'booked',
    reminderMinutes: null,
    ...values,
  };
  return saveReservation(context, {
    ...DEFAULT_OPTIONS,
    edited,
    isNew: true,
    newCustomer: NEW_CUSTOMER,
    ...options,
  });
}

async function saveChanges(id, changes, options = {}) {
  const edited = { ...(await findReservation(database, id)), ...changes };
  return saveReservation(context, { ...DEFAULT_OPTIONS, edited, isNew: false, ...options });
}

async function listStoredValues(key) {
  return (await listStoredReservations(database)).map((reservation) => reservation[key]);
}

describe('saveReservation', () => {
  it('keeps the order and repetition of the items', async () => {
    const { id: cutId } = await addProduct(database);
    const { id: permId } = await addProduct(database, { name: 'Perm' });

    await saveNew({ itemIds: [permId, cutId, cutId] });

    expect((await findReservation(database, 'reservation')).itemIds).toEqual([
      permId,
      cutId,
      cutId,
    ]);
  });

  it('registers no customer when the reservation cannot be written', async () => {
    await failWrites(database, 'reservations');

    await expect(saveNew()).rejects.toThrow();

    expect(await countCustomers(database, [])).toBe(0);
  });

  it('refuses a customer who was deleted while the form was open', async () => {
    await addCustomer(database, { id: 'customer' });
    await database.transaction((transaction) => eraseCustomer(transaction, 'customer'));

    await expect(saveNew({}, { newCustomer: null })).rejects.toMatchObject({ code: 'notFound' });
  });

  it('does not recreate a reservation that was deleted while the form was open', async () => {
    await expect(saveNew({}, { isNew: false })).rejects.toMatchObject({ code: 'notFound' });
  });

  it('refuses the completed status without a sale', async () => {
    await expect(saveNew({ status: 'completed' })).rejects.toThrow(/only by saving its sale/);
  });

  it('recomputes the last visit when a completed reservation takes another status', async () => {
    const { id, customerId } = await addReservation(database, { status: 'completed' });
    await addSale(database, { reservationId: id, customerId });

    await saveChanges(id, { status: 'booked' });

    expect((await findCustomer(database, customerId)).lastVisitDate).toBeNull();
  });

  it('reports no overlap for a cancelled reservation', async () => {
    await addReservation(database);

    expect((await saveNew({ status: 'cancelled' })).overlaps).toEqual([]);
  });
});

describe('saveReservation with a new rule', () => {
  it('adds no duplicates when the request is sent twice', async () => {
    await saveNew({}, { repeat: TWICE_WEEKLY });
    await saveNew({}, { repeat: TWICE_WEEKLY });

    expect(await listStoredValues('date')).toEqual([TODAY, '2027-01-21']);
  });

  it('reports the overlap of an added date', async () => {
    await addReservation(database, { date: '2027-01-21' });

    expect((await saveNew({}, { repeat: TWICE_WEEKLY })).overlaps).toMatchObject([
      { date: '2027-01-21' },
    ]);
  });

  it('adds booked dates after a completed reservation', async () => {
    const { id, customerId } = await addReservation(database, { status: 'completed' });
    await addSale(database, { reservationId: id, customerId });

    await saveChanges(id, {}, { repeat: TWICE_WEEKLY });

    expect(await listStoredValues('status')).toEqual(['completed', 'booked']);
  });

  it.each([
    [true, [60, 60]],
    [false, [60, null]],
  ])('with canAddReminders %s stores the reminders %j', async (canAddReminders, expected) => {
    await saveNew({ reminderMinutes: 60 }, { repeat: TWICE_WEEKLY, canAddReminders });

    expect(await listStoredValues('reminderMinutes')).toEqual(expected);
  });
});

describe('saveReservation for the following occurrences', () => {
  const options = { scope: 'following' };

  it.each(['completed', 'cancelled', 'noshow'])(
    'leaves a %s occurrence as it is',
    async (status) => {
      await addWeeklyReservations(database, { 2: { status } });

      await saveChanges('reservation-1', { end: 720 }, options);

      expect(await listStoredValues('end')).toEqual([660, 720, 660, 720]);
    },
  );

  it('keeps the memo of a following occurrence when only the time changes', async () => {
    await addWeeklyReservations(database, { 2: { memo: 'Recital piece' } });

    await saveChanges('reservation-1', { end: 720 }, options);

    expect(await listStoredValues('memo')).toEqual([null, null, 'Recital piece', null]);
  });

  it('moves them to a new series when the date changes', async () => {
    await addWeeklyReservations(database);

    await saveChanges('reservation-2', { date: '2027-02-05' }, options);

    const { seriesId } = await findReservation(database, 'reservation-2');
    expect(seriesId).not.toBe('series');
    expect(await listStoredReservations(database)).toMatchObject([
      { date: '2027-01-21', seriesId: 'series' },
      { date: '2027-01-28', seriesId: 'series' },
      { date: '2027-02-05', seriesId },
      { date: '2027-02-12', seriesId },
    ]);
  });

  it('removes a series that every occurrence has left', async () => {
    await addWeeklyReservations(database);

    await saveChanges('reservation-0', { date: '2027-01-22' }, options);

    expect(await database.select().from(series)).toMatchObject([{ anchorDate: '2027-01-22' }]);
  });
});
