import { fireEvent, screen } from '@testing-library/react-native';

import { findReservation } from '@/db/reservationRepository';
import { findSale } from '@/db/saleRepository';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import { storedPreferences } from '@/services/storedPreferences';
import {
  answerDialog,
  countTaps,
  enterText,
  pickDateTime,
  tap,
  waitUntilIdle,
} from '@tests/support/actions';
import { failWrites } from '@tests/support/failWrites';
import { addCustomer, addProduct, addReservation, addSale } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import { listStoredReservations } from '@tests/support/reservations';

const TOMORROW = '2027-01-15';

/** Opens a new reservation for Sato Hana, tomorrow from 10:00 to 11:00. */
function renderNewReservation(arrange) {
  return renderApp({
    url: `/reservation?customerId=customer&date=${TOMORROW}&start=600`,
    arrange: async (context) => {
      await addCustomer(context.database, { id: 'customer' });
      await addProduct(context.database, { name: 'Perm', durationMin: 90 });
      await arrange?.(context);
    },
  });
}

/** Opens Sato Hana's stored reservation for a cut from 10:00 to 11:00, today by default. */
function renderStoredReservation(values = {}, arrange = undefined) {
  return renderApp({
    url: '/reservation?id=reservation',
    arrange: async (context) => {
      const { database } = context;
      const { id: productId } = await addProduct(database);
      const { customerId, status } = await addReservation(database, {
        id: 'reservation',
        itemIds: [productId],
        ...values,
      });
      if (status === 'completed') {
        await addSale(database, { id: 'sale', reservationId: 'reservation', customerId });
      }
      await arrange?.(context);
    },
  });
}

async function addOverlappingReservation({ database }) {
  const { id: customerId } = await addCustomer(database, { name: 'Suzuki Ken' });
  await addReservation(database, { customerId, date: TOMORROW, start: 630, end: 720 });
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('Reservation times', () => {
  it('keeps the length when the start changes', async () => {
    await renderStoredReservation({ end: 645 });

    await pickDateTime('Start', '13:00');

    expect(getButton('End, 13:45')).toBeOnTheScreen();
  });

  it('sets the end from the durations of the services', async () => {
    await renderNewReservation();

    await tap('Add Perm');

    expect(getButton('End, 11:30')).toBeOnTheScreen();
  });

  it('keeps an edited end when the start and the services change', async () => {
    await renderNewReservation();
    await pickDateTime('End', '15:00');

    await pickDateTime('Start', '12:00');
    await tap('Add Perm');

    expect(getButton('End, 15:00')).toBeOnTheScreen();
  });

  it('restores the length after the end was limited to 24:00', async () => {
    await renderNewReservation();
    await pickDateTime('Start', '23:30');

    await pickDateTime('Start', '09:00');

    expect(getButton('End, 10:00')).toBeOnTheScreen();
  });

  it('names an overlapping reservation in the form', async () => {
    await renderNewReservation(addOverlappingReservation);

    expect(screen.getByText('Overlaps Suzuki Ken, 10:30–12:00')).toBeOnTheScreen();
  });

  it('truncates a long name in the overlap warning', async () => {
    await renderNewReservation(async ({ database }) => {
      const { id: customerId } = await addCustomer(database, { name: 'a'.repeat(60) });
      await addReservation(database, { customerId, date: TOMORROW });
    });

    expect(screen.getByText(`Overlaps ${'a'.repeat(23)}…, 10:00–11:00`)).toBeOnTheScreen();
  });
});

describe('Saving a reservation', () => {
  it('names the upcoming reservation that the customer already has', async () => {
    await renderNewReservation(({ database }) =>
      addReservation(database, { customerId: 'customer', date: '2027-01-21' }),
    );

    expect(screen.getByText('Already booked for Thu, Jan 21 at 10:00')).toBeOnTheScreen();
  });

  it('adds a service that is created from the form', async () => {
    await renderNewReservation();

    await tap('All services and products');
    await tap('New product or service');
    await enterText('Name', 'Head spa');
    await enterText('Price (tax included)', '5000');
    await tap('Add');

    expect(getButton('Remove Head spa')).toBeOnTheScreen();
  });

  it('saves once after a double tap', async () => {
    const { database } = await renderNewReservation();

    const saveButton = getButton('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilIdle();

    expect(await listStoredReservations(database)).toHaveLength(1);
  });

  it('keeps the form open when the disk is full', async () => {
    await renderNewReservation(({ database }) => failWrites(database, 'reservations'));
    await enterText('Memo', 'Prefers unscented oil');

    await tap('Save');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Prefers unscented oil');
  });

  it('closes an unchanged form without asking', async () => {
    const { getPathname } = await renderStoredReservation();

    await tap('Close');

    expect(getPathname()).toBe('/');
  });

  it('asks before closing a changed form', async () => {
    await renderStoredReservation();
    await pickDateTime('Start', '13:00');

    await tap('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the overlap together with the notification hint', async () => {
    await renderNewReservation(async (context) => {
      await context.adapters.billing.setState('subscribed');
      context.adapters.notifier.permission = 'denied';
      await addOverlappingReservation(context);
    });
    await tap('Reminder');
    await tap('1 h before', 'radio');

    await tap('Save');

    expect(
      screen.getByText(
        /Overlaps Suzuki Ken, 10:30–12:00\sNotifications are off in system settings/,
      ),
    ).toBeOnTheScreen();
  });
});

describe('A reservation that is edited through its customer while its form is open', () => {
  async function editThroughProfile(edit) {
    await tap('Profile');
    await tap(/Jan 15/);
    await edit();
    await tap('Save');
    await tap('Back');
  }

  it('shows the new time', async () => {
    await renderStoredReservation({ date: TOMORROW });

    await editThroughProfile(() => pickDateTime('Start', '13:00'));

    expect(getButton('Start, 13:00')).toBeOnTheScreen();
  });

  it('shows the new memo', async () => {
    await renderStoredReservation({ date: TOMORROW });

    await editThroughProfile(() => enterText('Memo', 'Bring the score'));

    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Bring the score');
  });

  it('keeps its unsaved edit of another field', async () => {
    await renderStoredReservation({ date: TOMORROW });
    await pickDateTime('Start', '13:00');

    await editThroughProfile(() => enterText('Memo', 'Bring the score'));

    expect(getButton('Start, 13:00')).toBeOnTheScreen();
  });
});

describe('Reservation status', () => {
  it('saves pending edits before opening the sale', async () => {
    const { database, getPathname } = await renderStoredReservation();
    await enterText('Memo', 'Arrived early');

    await tap('Mark completed');

    expect(getPathname()).toBe('/sale');
    expect(await findReservation(database, 'reservation')).toMatchObject({
      memo: 'Arrived early',
      status: 'booked',
    });
  });

  it('opens the sale when the completed status is chosen', async () => {
    const { getPathname } = await renderNewReservation();

    await tap('Completed', 'radio');

    expect(getPathname()).toBe('/sale');
  });

  it('removes the sale of a completed reservation that takes another status', async () => {
    const { database } = await renderStoredReservation({ status: 'completed' });

    await tap('No-show', 'radio');
    await tap('Save');
    await answerDialog('Remove sale');

    expect(await findReservation(database, 'reservation')).toMatchObject({
      status: 'noshow',
      saleId: null,
    });
  });

  it('keeps the sale when its removal is declined', async () => {
    const { database } = await renderStoredReservation({ status: 'completed' });

    await tap('Cancelled', 'radio');
    await tap('Save');
    await answerDialog('Cancel');

    expect(await findReservation(database, 'reservation')).toMatchObject({
      status: 'completed',
      saleId: 'sale',
    });
  });

  it('returns to booked after its sale is deleted from the form', async () => {
    await renderStoredReservation({ status: 'completed' });

    await tap('View sale');
    await tap('Delete');
    await answerDialog('Delete');

    expect(screen.getByRole('radio', { name: 'Booked' })).toBeChecked();
  });

  it('keeps the sale of a deleted reservation', async () => {
    const { database } = await renderStoredReservation({ status: 'completed' });

    await tap('Delete');
    await answerDialog('Delete');

    expect(await findSale(database, 'sale')).toMatchObject({ reservationId: null });
  });
});

describe('Book next visit', () => {
  it('takes 2 taps from a saved sale', async () => {
    const { database } = await renderStoredReservation();
    await tap('Mark completed');
    await tap(/^Save ¥/);

    const tapCount = await countTaps(async () => {
      await tap('Book next visit');
      await tap('Save');
    });

    expect(tapCount).toBe(2);
    expect((await listStoredReservations(database))[1]).toMatchObject({
      date: '2027-02-11',
      start: 600,
      end: 660,
    });
  });

  it('opens from a past reservation with its services and without the picker', async () => {
    await renderStoredReservation({ date: '2027-01-07' });

    await tap('Book next visit');

    expect(getButton('Date, Thu, Feb 4')).toBeOnTheScreen();
    expect(getButton('Remove Cut')).toBeOnTheScreen();
    expect(screen.queryByRole('searchbox')).not.toBeOnTheScreen();
  });
});

describe('Confirmation text', () => {
  it('names the shop, the customer, the time and the services', async () => {
    const { adapters } = await renderStoredReservation(
      { date: TOMORROW, memo: 'Private' },
      ({ adapters }) =>
        storedPreferences.write(adapters.keyValueStorage, {
          ...DEFAULT_PREFERENCES,
          shop: { name: 'Komorebi', address: '', phone: '03-0000-1234' },
        }),
    );

    await tap('Send confirmation');

    expect(adapters.sharing.sharedItems[0].content.split('\n')).toEqual([
      'Hello Sato Hana,',
      'Your reservation at Komorebi is confirmed.',
      '',
      'When: Fri, Jan 15, 10:00–11:00',
      'What: Cut',
      '',
      'If your plans change, please let us know. We look forward to seeing you.',
      '03-0000-1234',
    ]);
  });

  it('is offered after saving', async () => {
    const { adapters } = await renderNewReservation();
    await tap('Save');

    await tap('Send confirmation');

    expect(adapters.sharing.sharedItems[0].content).toContain('Your reservation is confirmed.');
  });

  it('is not shared while the form has unsaved changes', async () => {
    const { adapters } = await renderStoredReservation({ date: TOMORROW });
    await pickDateTime('Start', '13:00');

    await tap('Send confirmation');

    expect(screen.getByText(/Save your changes first/)).toBeOnTheScreen();
    expect(adapters.sharing.sharedItems).toEqual([]);
  });
});
