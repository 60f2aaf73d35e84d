import { screen } from '@testing-library/react-native';

import { answerDialog, enterText, pickDateTime, tap } from '@tests/support/actions';
import { addBlockedTime, addCustomer } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import {
  addWeeklyReservations,
  listStoredReservations,
  WEEKLY_DATES,
} from '@tests/support/reservations';

async function openWeeklyRepeat(arrange) {
  const app = await renderApp({
    url: '/reservation?customerId=customer&date=2027-01-21&start=720',
    arrange: async ({ database }) => {
      await addCustomer(database, { id: 'customer' });
      await arrange?.(database);
    },
  });
  await tap('Repeat');
  await tap('Weekly', 'radio');
  return app;
}

function renderSecondOccurrence() {
  return renderApp({
    url: '/reservation?id=reservation-1',
    arrange: ({ database }) => addWeeklyReservations(database),
  });
}

async function listStoredValues(database, key) {
  return (await listStoredReservations(database)).map((reservation) => reservation[key]);
}

describe('A new repeating reservation', () => {
  it('saves the chosen number of dates at the chosen interval', async () => {
    const { database } = await openWeeklyRepeat();

    await tap('2 weeks', 'checkbox');
    await enterText('Number of times', '３');
    await tap('Done');
    await tap('Save');

    expect(await listStoredValues(database, 'date')).toEqual([
      '2027-01-21',
      '2027-02-04',
      '2027-02-18',
    ]);
  });

  it('previews the dates up to the last date', async () => {
    await openWeeklyRepeat();

    await tap('Monthly', 'radio');
    await tap('On a date', 'radio');

    expect(screen.getByText('4 dates, until Apr 21')).toBeOnTheScreen();
  });

  it('names a following date that overlaps', async () => {
    await openWeeklyRepeat((database) => addBlockedTime(database, { date: '2027-02-04' }));

    expect(screen.getByText('Overlaps Lunch, Feb 4 12:00–13:00')).toBeOnTheScreen();
  });

  it('refuses to repeat for more than 2 years', async () => {
    const { database } = await openWeeklyRepeat();

    await enterText('Number of times', '106');
    await tap('Close');
    await tap('Save');

    expect(screen.getByText(/^Repeat 2 to 105 times/)).toBeOnTheScreen();
    expect(await listStoredReservations(database)).toEqual([]);
  });
});

describe('An occurrence of a repeating reservation', () => {
  it.each([
    ['This one', [600, 840, 600, 600]],
    ['This and following', [600, 840, 840, 840]],
  ])('applies a new time to "%s"', async (scopeLabel, expectedStarts) => {
    const { database } = await renderSecondOccurrence();

    await pickDateTime('Start', '14:00');
    await tap('Save');
    await answerDialog(scopeLabel);

    expect(await listStoredValues(database, 'start')).toEqual(expectedStarts);
  });

  it('marks the preview of a moved date as depending on the scope', async () => {
    await renderSecondOccurrence();

    await pickDateTime('Date', '2027-01-29');

    expect(screen.getByText(/^If you choose “This and following”/)).toBeOnTheScreen();
  });

  it('is cancelled with a memo alone, without a question', async () => {
    const { database } = await renderSecondOccurrence();

    await tap('Cancelled', 'radio');
    await enterText('Memo', 'Has a cold');
    await tap('Save');

    expect(await listStoredValues(database, 'status')).toEqual([
      'booked',
      'cancelled',
      'booked',
      'booked',
    ]);
  });

  it('is deleted with the following ones', async () => {
    const { database } = await renderSecondOccurrence();

    await tap('Delete');
    await answerDialog('This and following');

    expect(await listStoredValues(database, 'date')).toEqual(WEEKLY_DATES.slice(0, 1));
  });

  it('ends the series after a confirmation when Never is chosen', async () => {
    const { database } = await renderSecondOccurrence();

    await tap('Repeat');
    await tap('Never', 'radio');
    await tap('Done');
    await tap('Save');
    await answerDialog('Change repeat');

    expect(await listStoredValues(database, 'date')).toEqual(WEEKLY_DATES.slice(0, 2));
  });
});
