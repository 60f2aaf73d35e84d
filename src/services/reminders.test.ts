import { eq } from 'drizzle-orm';

import { listUpcomingReminders } from '@/db/reminderRepository';
import { reservations } from '@/db/schema/reservations';
import { shiftDateByDays } from '@/domain/date';
import { createI18n } from '@/i18n/i18n';
import { createTestContext } from '@tests/support/createTestContext';
import { addCustomer, addReservation, TODAY, toMinutes } from '@tests/support/records';

import { reconcileReminders } from './reminders';

let database;
let notifier;

async function reconcileFromDatabase({ language = 'en', isNameHidden = false } = {}) {
  const reminders = await listUpcomingReminders(database, new Date());
  const { t } = createI18n(language);
  await reconcileReminders(notifier, reminders, { t, language, isNameHidden });
}

/** Defaults to tomorrow from 10:00 to 11:00, with a reminder one hour before. */
function addReminder(values = {}) {
  return addReservation(database, { date: '2027-01-15', reminderMinutes: 60, ...values });
}

function updateReservation({ id }, values) {
  return database.update(reservations).set(values).where(eq(reservations.id, id));
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 14, 12, 0) });
  ({
    database,
    adapters: { notifier },
  } = await createTestContext());
});

describe('the notification of a reminder', () => {
  it.each([
    [0, new Date(2027, 0, 20, 10), 'Starting now · 10:00–11:00'],
    [60, new Date(2027, 0, 20, 9), 'In 1 hour · 10:00–11:00'],
    [1440, new Date(2027, 0, 19, 10), 'Tomorrow · Wed, Jan 20, 10:00–11:00'],
    [2880, new Date(2027, 0, 18, 10), 'In 2 days · Wed, Jan 20, 10:00–11:00'],
  ])('is due %i minutes before the start', async (reminderMinutes, triggerAt, body) => {
    const { id } = await addReminder({ date: '2027-01-20', reminderMinutes });

    await reconcileFromDatabase();

    expect(notifier.getPending()).toEqual([
      { reservationId: id, triggerAt, title: 'Sato Hana', body },
    ]);
  });

  it('is written in Japanese for that language', async () => {
    await addReminder();

    await reconcileFromDatabase({ language: 'ja' });

    expect(notifier.getPending()).toMatchObject([
      { title: 'Sato Hana 様のご予約', body: '1時間後・10:00–11:00' },
    ]);
  });

  it('omits the name when isNameHidden is set', async () => {
    await addReminder();

    await reconcileFromDatabase({ isNameHidden: true });

    expect(JSON.stringify(notifier.getPending())).not.toContain('Sato');
    expect(notifier.getPending()).toMatchObject([{ title: 'Upcoming reservation' }]);
  });
});

describe('reconcileReminders', () => {
  it.each([
    ['cancelled', { status: 'cancelled' }],
    ['a no-show', { status: 'noshow' }],
    ['completed', { status: 'completed' }],
    ['without a reminder', { reminderMinutes: null }],
    ['due for its reminder already', { date: TODAY, start: toMinutes('13:00'), end: 840 }],
  ])('cancels the notification of a reservation that is now %s', async (_condition, values) => {
    const reservation = await addReminder();
    await reconcileFromDatabase();

    await updateReservation(reservation, values);
    await reconcileFromDatabase();

    expect(notifier.cancelledIds).toEqual([reservation.id]);
  });

  it('moves the notification with its reservation', async () => {
    const reservation = await addReminder();
    await reconcileFromDatabase();

    await updateReservation(reservation, { date: '2027-01-16' });
    await reconcileFromDatabase();

    expect(notifier.getPending()).toMatchObject([{ triggerAt: new Date(2027, 0, 16, 9) }]);
  });

  it('skips a reminder whose time passed after it was read', async () => {
    await addReminder();
    const reminders = await listUpcomingReminders(database, new Date());
    jest.setSystemTime(new Date(2027, 0, 15, 9, 0));

    await reconcileReminders(notifier, reminders, { t: createI18n('en').t, language: 'en' });

    expect(notifier.getDelivered()).toEqual([]);
  });

  it('schedules nothing without permission', async () => {
    await addReminder();
    notifier.permission = 'denied';

    await reconcileFromDatabase();

    expect(notifier.getPending()).toEqual([]);
  });

  it('schedules the others, then rejects, when one notification fails', async () => {
    await addReminder();
    const { id } = await addReminder({ date: '2027-01-16' });
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Invalid trigger'));

    await expect(reconcileFromDatabase()).rejects.toThrow('Notifier.schedule failed');
    expect(await notifier.listScheduledIds()).toEqual([id]);
  });
});

describe('with 200 reminders on consecutive days', () => {
  let reservationIds;

  beforeEach(async () => {
    const { id: customerId } = await addCustomer(database);
    reservationIds = [];
    for (let dayCount = 1; dayCount <= 200; dayCount++) {
      const { id } = await addReminder({ customerId, date: shiftDateByDays(TODAY, dayCount) });
      reservationIds.push(id);
    }
    await reconcileFromDatabase();
  });

  it('the first 60 are scheduled', async () => {
    expect(await notifier.listScheduledIds()).toEqual(reservationIds.slice(0, 60));
  });

  it('later ones follow as earlier ones are delivered', async () => {
    jest.setSystemTime(new Date(2027, 0, 24, 12, 0));

    await reconcileFromDatabase();

    expect(await notifier.listScheduledIds()).toEqual(reservationIds.slice(10, 70));
  });

  it('a later reservation with an earlier reminder replaces the 60th', async () => {
    const { id } = await addReminder({ date: shiftDateByDays(TODAY, 61), reminderMinutes: 2880 });

    await reconcileFromDatabase();

    expect(await notifier.listScheduledIds()).toEqual([...reservationIds.slice(0, 59), id]);
  });
});
