import { screen } from '@testing-library/react-native';

import { findReservation } from '@/db/reservationRepository';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import { storedPreferences } from '@/services/storedPreferences';
import { advanceTime, countTaps, tap } from '@tests/support/actions';
import { swipePager } from '@tests/support/gestures';
import { addBlockedTime, addProduct, addReservation } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import { toRange } from '@tests/support/scheduleEntries';

function getSelectedDay() {
  return screen.getByRole('button', { selected: true });
}

function getDay(dateText) {
  return screen.getByLabelText(new RegExp(`^${dateText},`));
}

async function addCutReservation(database, values) {
  const cut = await addProduct(database);
  return addReservation(database, { itemIds: [cut.id], ...values });
}

describe('the month grid', () => {
  it('describes a day with its holiday, rokuyo and count', async () => {
    await renderApp({
      arrange: ({ database }) => addReservation(database, { date: '2027-01-11' }),
    });

    expect(getDay('Mon, Jan 11')).toHaveAccessibleName(
      'Mon, Jan 11, Coming of Age Day, Senbu, 1 reservation',
    );
  });

  it('shows no rokuyo when it is turned off', async () => {
    await renderApp({
      arrange: ({ adapters }) =>
        storedPreferences.write(adapters.keyValueStorage, {
          ...DEFAULT_PREFERENCES,
          rokuyoOn: false,
        }),
    });

    expect(getDay('Fri, Jan 15')).toHaveTextContent('15');
  });

  it('shows the title of a day off', async () => {
    await renderApp({
      arrange: ({ database }) =>
        addBlockedTime(database, {
          date: '2027-01-19',
          title: 'Day off',
          ...toRange('00:00-24:00'),
        }),
    });

    expect(getDay('Tue, Jan 19')).toHaveTextContent(/Day off/);
  });
});

describe('the selected date', () => {
  it('is today at first', async () => {
    await renderApp();

    expect(getSelectedDay()).toHaveAccessibleName(/^Thu, Jan 14, Today/);
  });

  it('follows today past midnight', async () => {
    await renderApp({ now: new Date(2027, 0, 31, 23, 59, 50) });

    await advanceTime(30_000);

    expect(getSelectedDay()).toHaveAccessibleName(/^Mon, Feb 1, Today/);
  });

  it('is the day last opened', async () => {
    await renderApp();
    await tap(/^Wed, Jan 20/);
    await tap('Fri, Jan 22', 'tab');

    await tap('Back');

    expect(getSelectedDay()).toHaveAccessibleName(/^Fri, Jan 22/);
  });

  it('is February 1 after a swipe forward from January 31', async () => {
    await renderApp({ now: new Date(2027, 0, 31, 12) });

    await swipePager('month-swipe', 1);

    expect(getSelectedDay()).toHaveAccessibleName(/^Mon, Feb 1,/);
  });

  it('is today after a swipe back to the current month', async () => {
    await renderApp();
    await swipePager('month-swipe', 1);

    await swipePager('month-swipe', -1);

    expect(getSelectedDay()).toHaveAccessibleName(/^Thu, Jan 14/);
  });

  it('stays after a short swipe', async () => {
    await renderApp();

    await swipePager('month-swipe', 0.1);

    expect(getSelectedDay()).toHaveAccessibleName(/^Thu, Jan 14/);
  });

  it('returns from a chosen month with Today', async () => {
    await renderApp();
    await tap('January 2027');
    await tap('August 2027', 'radio');

    await tap('Today');

    expect(getSelectedDay()).toHaveAccessibleName(/^Thu, Jan 14/);
  });

  it('is the date of a new reservation', async () => {
    await renderApp();
    await swipePager('month-swipe', 1);

    await tap('New reservation');
    await tap('Close');

    expect(screen.getByLabelText('Date, Mon, Feb 1')).toBeOnTheScreen();
  });
});

describe('the agenda', () => {
  it('offers to add a reservation on an empty day', async () => {
    const { getPathname } = await renderApp();

    await tap('Add a reservation');

    expect(getPathname()).toBe('/reservation');
  });

  it('shows the count and the expected total', async () => {
    await renderApp({ arrange: ({ database }) => addCutReservation(database) });

    expect(screen.getByText('1 reservation · ¥5,000 expected')).toBeOnTheScreen();
  });

  it('opens a blocked time in its own form', async () => {
    const { getPathname } = await renderApp({
      arrange: ({ database }) => addBlockedTime(database),
    });

    await tap(/^Lunch/);

    expect(getPathname()).toBe('/blocked-time');
  });

  it('checks a reservation out in 2 taps', async () => {
    const { database } = await renderApp({
      arrange: ({ database }) => addCutReservation(database, { id: 'visit' }),
    });

    const tapCount = await countTaps(async () => {
      await tap('Check out');
      await tap('Save ¥5,000');
    });

    expect(tapCount).toBe(2);
    expect(await findReservation(database, 'visit')).toMatchObject({ status: 'completed' });
  });
});

describe('past reservations that are still booked', () => {
  async function openPastReservations() {
    const app = await renderApp({
      arrange: ({ database }) => addCutReservation(database, { id: 'visit', date: '2027-01-12' }),
    });
    await tap('Review');
    return app;
  }

  it('are announced on the calendar', async () => {
    await renderApp({
      arrange: ({ database }) => addReservation(database, { date: '2027-01-12' }),
    });

    expect(screen.getByText('1 past reservation is still booked')).toBeOnTheScreen();
  });

  it('leave the list once checked out', async () => {
    await openPastReservations();

    await tap('Check out');
    await tap('Save ¥5,000');

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  it.each([
    ['No-show', 'noshow'],
    ['Cancelled', 'cancelled'],
  ])('can be marked %s', async (label, status) => {
    const { database } = await openPastReservations();

    await tap(label);

    expect(await findReservation(database, 'visit')).toMatchObject({ status });
  });

  it('return to the list with Undo', async () => {
    await openPastReservations();
    await tap('No-show');

    await tap('Undo');

    expect(screen.getByRole('button', { name: 'Sato Hana' })).toBeOnTheScreen();
  });
});
