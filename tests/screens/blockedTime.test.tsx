import { fireEvent, screen } from '@testing-library/react-native';

import { countCustomers } from '@/db/customerSearchRepository';
import { answerDialog, enterText, tap, waitUntilIdle } from '@tests/support/actions';
import { searchCustomerPicker } from '@tests/support/customerPicker';
import { addBlockedTime, addReservation } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import {
  addWeeklyBlockedTimes,
  listStoredBlockedTimes,
  WEEKLY_DATES,
} from '@tests/support/reservations';

const NEW_BLOCKED_TIME_URL = '/blocked-time?date=2027-01-21&start=720';

describe('Blocked time', () => {
  it('is created from the customer picker without registering a customer', async () => {
    const { database } = await renderApp({ url: '/reservation?date=2027-01-21&start=720' });

    await searchCustomerPicker('Lunch');
    await tap('Block time for “Lunch”');
    await tap('Save');

    expect(await listStoredBlockedTimes(database)).toMatchObject([
      { title: 'Lunch', date: '2027-01-21', start: 720, end: 780 },
    ]);
    expect(await countCustomers(database, [])).toBe(0);
  });

  it('requires a title', async () => {
    await renderApp({ url: NEW_BLOCKED_TIME_URL });

    await tap('Save');

    expect(screen.getByText('This is required')).toBeOnTheScreen();
  });

  it('covers the whole day for a day off', async () => {
    const { database } = await renderApp({ url: NEW_BLOCKED_TIME_URL });

    await tap('Day off');
    await tap('Save');

    expect(await listStoredBlockedTimes(database)).toMatchObject([
      { title: 'Day off', start: 0, end: 1440 },
    ]);
  });

  it('returns to its times when "All day" is turned off', async () => {
    await renderApp({ url: NEW_BLOCKED_TIME_URL });
    await tap('Day off');

    fireEvent(screen.getByLabelText('All day'), 'valueChange', false);
    await waitUntilIdle();

    expect(screen.getByRole('button', { name: 'Start, 12:00' })).toBeOnTheScreen();
  });

  it('warns after saving over a reservation', async () => {
    await renderApp({
      url: NEW_BLOCKED_TIME_URL,
      arrange: ({ database }) => addReservation(database, { date: '2027-01-21', end: 750 }),
    });

    await tap('Lunch');
    await tap('Save');

    expect(screen.getByText(/Saved\sOverlaps Sato Hana, 10:00–12:30/)).toBeOnTheScreen();
  });

  it('repeats weekly', async () => {
    const { database } = await renderApp({ url: NEW_BLOCKED_TIME_URL });

    await tap('Lunch');
    await tap('Repeat');
    await tap('Weekly', 'radio');
    await tap('Done');
    await tap('Save');

    expect((await listStoredBlockedTimes(database)).map(({ date }) => date)).toEqual(WEEKLY_DATES);
  });

  it('renames this and the following ones', async () => {
    const { database } = await renderApp({
      url: '/blocked-time?id=blocked-time-2',
      arrange: ({ database }) => addWeeklyBlockedTimes(database),
    });

    await enterText('Title', 'Bank');
    await tap('Save');
    await answerDialog('This and following');

    const titles = (await listStoredBlockedTimes(database)).map(({ title }) => title);
    expect(titles).toEqual(['Lunch', 'Lunch', 'Bank', 'Bank']);
  });

  it('is deleted after a confirmation', async () => {
    const { database } = await renderApp({
      url: '/blocked-time?id=lunch',
      arrange: ({ database }) => addBlockedTime(database, { id: 'lunch' }),
    });

    await tap('Delete');
    await answerDialog('Delete');

    expect(await listStoredBlockedTimes(database)).toEqual([]);
  });
});
