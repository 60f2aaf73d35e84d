import { fireEvent, screen, within } from '@testing-library/react-native';

import { eraseCustomer, findCustomer } from '@/db/customerRepository';
import { countCustomers } from '@/db/customerSearchRepository';
import { countTaps, enterText, tap, waitUntilIdle } from '@tests/support/actions';
import { pickNewCustomer, searchCustomerPicker } from '@tests/support/customerPicker';
import {
  addChart,
  addCustomer,
  addProduct,
  addReservation,
  addSale,
  buildSaleLine,
} from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import { listStoredReservations } from '@tests/support/reservations';

async function addReturningCustomer({ database }) {
  const perm = await addProduct(database, { name: 'Perm', durationMin: 90 });
  await addCustomer(database, { id: 'customer', name: 'Tanaka Misaki' });
  const lines = [buildSaleLine({ productId: perm.id })];
  await addSale(database, { customerId: 'customer', date: '2026-12-03', lines });
}

async function openSlotFromCalendar() {
  await tap(/^Fri, Jan 15/);
  await tap('Add a reservation at 14:00');
}

async function submitSearch() {
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await waitUntilIdle();
}

describe('Booking from the calendar', () => {
  it('takes 4 taps for a returning customer', async () => {
    const { database } = await renderApp({ arrange: addReturningCustomer });

    const tapCount = await countTaps(async () => {
      await openSlotFromCalendar();
      await tap('Tanaka Misaki');
      await tap('Save');
    });

    expect(tapCount).toBe(4);
    expect(await listStoredReservations(database)).toMatchObject([
      { customerId: 'customer', date: '2027-01-15', start: 840, end: 930 },
    ]);
  });

  it('takes 5 taps for a new customer with a service', async () => {
    await renderApp({ arrange: ({ database }) => addProduct(database) });

    const tapCount = await countTaps(async () => {
      await openSlotFromCalendar();
      await pickNewCustomer('Sato Hana');
      await tap('Add Cut');
      await tap('Save');
    });

    expect(tapCount).toBe(5);
    expect(screen.getByRole('button', { name: /Sato Hana/ })).toHaveTextContent(/Cut/);
  });
});

describe('Customer picker', () => {
  it('prefills the last services of a returning customer', async () => {
    await renderApp({ url: '/reservation', arrange: addReturningCustomer });

    await tap('Tanaka Misaki');

    expect(screen.getByRole('button', { name: 'Remove Perm' })).toBeOnTheScreen();
  });

  it('drops the prefilled services when the customer is replaced by a new one', async () => {
    await renderApp({ url: '/reservation', arrange: addReturningCustomer });
    await tap('Tanaka Misaki');

    await tap('Tanaka Misaki');
    await pickNewCustomer('Sato Hana');

    expect(screen.queryByRole('button', { name: 'Remove Perm' })).not.toBeOnTheScreen();
  });

  it('keeps the services that the owner chose before the customer', async () => {
    await renderApp({
      url: '/reservation',
      arrange: async (context) => {
        await addReturningCustomer(context);
        await addProduct(context.database, { name: 'Cut' });
      },
    });
    await tap('Close');
    await tap('Add Cut');

    await tap(/Choose a customer/);
    await tap('Tanaka Misaki');

    expect(screen.queryByRole('button', { name: 'Remove Perm' })).not.toBeOnTheScreen();
  });

  it('takes the only customer with the typed name when the search is submitted', async () => {
    const { database } = await renderApp({
      url: '/reservation',
      arrange: ({ database }) => addCustomer(database, { id: 'customer', name: '佐藤　花' }),
    });

    await searchCustomerPicker('佐藤花');
    await submitSearch();
    await tap('Save');

    expect(await listStoredReservations(database)).toMatchObject([{ customerId: 'customer' }]);
  });

  it('leaves the choice among several customers of the typed name to the owner', async () => {
    await renderApp({
      url: '/reservation',
      arrange: async ({ database }) => {
        await addCustomer(database, {
          phone: '090-0000-1111',
          importedLastVisitDate: '2027-01-05',
        });
        await addCustomer(database, { phone: '090-0000-2222' });
      },
    });

    await searchCustomerPicker('sato hana');
    await submitSearch();

    expect(screen.getByText('Last visit Jan 5 · 090-0000-1111')).toBeOnTheScreen();
    expect(screen.getByText('No visits yet · 090-0000-2222')).toBeOnTheScreen();
  });

  it('registers a second customer with an existing name', async () => {
    const { database } = await renderApp({
      url: '/reservation',
      arrange: ({ database }) => addCustomer(database),
    });

    await pickNewCustomer('Sato Hana');
    await tap('Save');

    expect(await countCustomers(database, [])).toBe(2);
  });

  it('registers a new customer with a reading and a phone', async () => {
    const { database } = await renderApp({ url: '/reservation' });

    await searchCustomerPicker('佐藤 花');
    await tap('Add with reading and phone');
    await enterText('Reading (optional)', 'さとう はな');
    await enterText('Phone (optional)', '０９０００００１２３４');
    await tap('Add customer');
    await tap('Save');

    const [{ customerId }] = await listStoredReservations(database);
    expect(await findCustomer(database, customerId)).toMatchObject({
      name: '佐藤 花',
      nameReading: 'さとう はな',
      phone: '09000001234',
    });
  });

  it("asks before closing a new customer's edited details", async () => {
    await renderApp({ url: '/reservation' });
    await pickNewCustomer('Sato Hana');
    await tap('Sato Hana');
    await enterText('Phone (optional)', '09000001234');

    fireEvent.press(within(screen.getByLabelText('New customer')).getByLabelText('Close'));
    await waitUntilIdle();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the error of a typed name that is too long', async () => {
    await renderApp({ url: '/reservation' });

    await pickNewCustomer('a'.repeat(61));

    expect(screen.getByText('Use 60 characters or fewer')).toBeOnTheScreen();
  });

  it('shows why a customer matches when it is not the name', async () => {
    await renderApp({
      url: '/reservation',
      arrange: ({ database }) => addCustomer(database, { memo: 'Has a beagle' }),
    });

    await searchCustomerPicker('beagle');

    expect(screen.getByRole('button', { name: 'Sato Hana' })).toHaveTextContent(/Has a beagle/);
  });

  it('requires a customer', async () => {
    await renderApp({ url: '/reservation' });
    await tap('Close');

    await tap('Save');

    expect(screen.getByText('Choose a customer or type a new name')).toBeOnTheScreen();
  });
});

describe('The customer of a reservation', () => {
  function renderReservation(arrange) {
    return renderApp({
      url: '/reservation?id=reservation',
      arrange: async ({ database }) => {
        await addCustomer(database, { id: 'customer', alertNote: 'Allergic to henna' });
        await addReservation(database, { id: 'reservation', customerId: 'customer' });
        await arrange?.(database);
      },
    });
  }

  it('shows the alert note', async () => {
    await renderReservation();

    expect(screen.getByText('Allergic to henna')).toBeOnTheScreen();
  });

  it('shows the latest chart', async () => {
    await renderReservation((database) =>
      addChart(database, { customerId: 'customer', date: '2026-12-03', body: 'Kept the fringe' }),
    );

    expect(screen.getByText(/Kept the fringe/)).toBeOnTheScreen();
  });

  it('opens the customer detail', async () => {
    const { getPathname } = await renderReservation();

    await tap('Profile');

    expect(getPathname()).toBe('/customer');
  });

  it('shows a deleted customer without a name', async () => {
    await renderReservation((database) =>
      database.transaction((transaction) => eraseCustomer(transaction, 'customer')),
    );

    expect(screen.getByText('Deleted customer')).toBeOnTheScreen();
  });
});
