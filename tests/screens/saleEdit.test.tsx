import { fireEvent, screen } from '@testing-library/react-native';

import { findReservation } from '@/db/reservationRepository';
import { sales } from '@/db/schema/sales';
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

/** Opens the check-out of Sato Hana's ¥5,000 cut. She last paid by card. */
function renderCheckOut(arrange) {
  return renderApp({
    url: '/sale?reservationId=reservation',
    arrange: async ({ database }) => {
      const product = await addProduct(database);
      const { customerId } = await addReservation(database, {
        id: 'reservation',
        itemIds: [product.id],
      });
      await addSale(database, { customerId, date: '2026-12-17', payMethod: 'card' });
      await arrange?.(database);
    },
  });
}

function renderSavedSale() {
  return renderApp({
    url: '/sale?id=sale',
    arrange: async ({ database }) => {
      const { id, customerId } = await addReservation(database, {
        id: 'reservation',
        status: 'completed',
      });
      await addSale(database, { id: 'sale', reservationId: id, customerId });
    },
  });
}

async function renderWalkIn() {
  const app = await renderApp({
    url: '/sales',
    arrange: async ({ database }) => {
      await addProduct(database);
      const customer = await addCustomer(database);
      await addSale(database, { customerId: customer.id, date: '2026-12-17', payMethod: 'card' });
    },
  });
  await tap('Add sale');
  return app;
}

async function addCut() {
  await tap('Add item');
  await tap('Cut');
}

async function findLatestSale(database) {
  return (await database.select().from(sales).orderBy(sales.date)).at(-1);
}

describe('Checking out a reservation', () => {
  it("takes one tap, with the customer's last payment method", async () => {
    const { database } = await renderCheckOut();

    const tapCount = await countTaps(() => tap('Save ¥5,000'));

    expect(tapCount).toBe(1);
    expect(await findLatestSale(database)).toMatchObject({
      reservationId: 'reservation',
      payMethod: 'card',
      time: 660,
    });
  });

  it('offers to book the next visit', async () => {
    const { getPathname } = await renderCheckOut();
    await tap('Save ¥5,000');

    await tap('Book next visit');

    expect(getPathname()).toBe('/reservation');
  });

  it('saves once after a double tap', async () => {
    const { database } = await renderCheckOut();

    const saveButton = screen.getByRole('button', { name: 'Save ¥5,000' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilIdle();

    expect(await database.select().from(sales)).toHaveLength(2);
  });

  it('keeps the form open when the disk is full', async () => {
    await renderCheckOut((database) => failWrites(database, 'sales'));
    await enterText('Discount', '500');

    await tap('Save ¥4,500');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Discount')).toHaveDisplayValue('500');
  });

  it('stores a percentage discount in yen', async () => {
    const { database } = await renderCheckOut();

    await tap('One more Cut');
    await tap('%', 'radio');
    await enterText('Discount', '15');
    await tap('Save ¥8,500');

    expect(await findLatestSale(database)).toMatchObject({ discount: 1500, total: 8500 });
  });

  it('shows the error of an invalid discount', async () => {
    await renderCheckOut();

    await tap('%', 'radio');
    await enterText('Discount', '150');
    await tap(/^Save/);

    expect(screen.getByText('Enter a whole number from 0 to 100')).toBeOnTheScreen();
  });

  it('applies an edited unit price', async () => {
    await renderCheckOut();

    await tap('Edit Cut, ¥5,000');
    await enterText('Unit price', '４，０００');
    await tap('Done');

    expect(screen.getByRole('button', { name: 'Save ¥4,000' })).toBeOnTheScreen();
  });

  it('stores the chosen date and time', async () => {
    const { database } = await renderCheckOut();

    await pickDateTime('Date', '2027-01-13');
    await pickDateTime('Time', '18:30');
    await tap(/^Save/);

    expect(await findLatestSale(database)).toMatchObject({ date: '2027-01-13', time: 1110 });
  });
});

describe('A walk-in sale', () => {
  it('appears in the list with a free-text line', async () => {
    await renderWalkIn();

    await tap('Add item');
    await tap('Type a one-off item');
    await enterText('Name', 'Gift wrap');
    await enterText('Unit price', '300');
    await tap('Add');
    await tap('Save ¥300');

    expect(screen.getByRole('button', { name: 'Walk-in' })).toHaveTextContent(/12:00 · Gift wrap/);
  });

  it('moves the Sales tab to its date', async () => {
    await renderWalkIn();
    await addCut();
    await pickDateTime('Date', '2027-01-12');

    await tap('Save ¥5,000');

    expect(screen.getByRole('button', { name: 'Go to a day, Tue, Jan 12' })).toBeOnTheScreen();
  });

  it('needs an item', async () => {
    await renderWalkIn();
    await addCut();

    await tap('Remove Cut');
    await tap('Save ¥0');

    expect(screen.getByText('Add at least one item')).toBeOnTheScreen();
  });

  it("preselects the chosen customer's last payment method", async () => {
    await renderWalkIn();

    await tap('Walk-in');
    await tap('Sato Hana');

    expect(screen.getByRole('radio', { name: 'Card' })).toBeChecked();
  });

  it('keeps a payment method that was tapped before choosing the customer', async () => {
    await renderWalkIn();
    await tap('Cash', 'radio');

    await tap('Walk-in');
    await tap('Sato Hana');

    expect(screen.getByRole('radio', { name: 'Cash' })).toBeChecked();
  });

  it('asks before discarding an added item', async () => {
    await renderWalkIn();
    await addCut();

    await tap('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('A saved sale', () => {
  it('returns its reservation to booked when it is deleted', async () => {
    const { database } = await renderSavedSale();

    await tap('Delete');
    await answerDialog('Delete');

    expect((await findReservation(database, 'reservation')).status).toBe('booked');
  });

  it('offers to book the next visit', async () => {
    const { getPathname } = await renderSavedSale();

    await tap('Book next visit');

    expect(getPathname()).toBe('/reservation');
  });

  it('shares a receipt with the shop details that were entered on the way', async () => {
    const { adapters } = await renderSavedSale();

    await tap('Receipt');
    await tap('Shop details');
    await enterText('Shop name', 'Salon Aoi');
    await tap('Save');
    await tap('Share PDF');

    expect(adapters.sharing.sharedItems).toMatchObject([
      { content: expect.stringMatching(/Sato Hana.*¥5,000.*Salon Aoi/s) },
    ]);
  });

  it('asks to save changes before issuing a receipt', async () => {
    await renderSavedSale();
    await enterText('Discount', '500');

    await tap('Receipt');

    expect(screen.getByText('Save your changes first')).toBeOnTheScreen();
  });
});
