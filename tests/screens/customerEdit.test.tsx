import { fireEvent, screen } from '@testing-library/react-native';

import { findCustomer } from '@/db/customerRepository';
import { countCustomers } from '@/db/customerSearchRepository';
import { answerDialog, enterText, tap, waitUntilIdle } from '@tests/support/actions';
import { failWrites } from '@tests/support/failWrites';
import {
  addChart,
  addCustomer,
  addCustomItem,
  addReservation,
  addTag,
} from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

const customerId = 'sato';

async function openNewCustomer(arrange) {
  const app = await renderApp({ url: '/customers', arrange });
  await tap('Add');
  await enterText('Name', 'Ito Yui');
  return app;
}

async function openExistingCustomer(arrange, values) {
  const app = await renderApp({
    url: '/customers',
    arrange: async (context) => {
      await addCustomer(context.database, { id: customerId, ...values });
      await arrange?.(context);
    },
  });
  await tap('Sato Hana');
  await tap('Edit');
  return app;
}

describe('New customer', () => {
  it('opens the saved customer, who is then in the list', async () => {
    const { getPathname } = await openNewCustomer(({ database }) => addTag(database));
    await tap('VIP', 'checkbox');

    await tap('Save');

    expect(getPathname()).toBe('/customer');
    await tap('Back');
    expect(screen.getByRole('button', { name: 'Ito Yui' })).toHaveTextContent(/VIP/);
  });

  it('saves once after a double tap', async () => {
    const { database } = await openNewCustomer();

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilIdle();

    expect(await countCustomers(database, [])).toBe(1);
  });

  it('shows the error of every invalid field together', async () => {
    await openNewCustomer(({ database }) =>
      addCustomItem(database, { label: 'Height', type: 'number' }),
    );
    await enterText('Name', '　');
    await enterText('Birthday, Month', '13');
    await enterText('Height', 'tall');

    await tap('Save');

    for (const message of [
      'This is required',
      'Enter a month and a day that exist',
      /^Enter a number/,
    ]) {
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
  });

  it('keeps the form open when the disk is full', async () => {
    await openNewCustomer(({ database }) => failWrites(database, 'customers'));

    await tap('Save');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ito Yui');
  });

  it('asks before leaving a changed form', async () => {
    await openNewCustomer();

    await tap('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Existing customer', () => {
  it('completes a birth year from a Japanese era year', async () => {
    const { database } = await openExistingCustomer(undefined, { birthday: '--03-05' });

    await enterText('Birthday, Year', '23');
    await tap('Showa 23 (1948)');
    await tap('Save');

    expect((await findCustomer(database, customerId)).birthday).toBe('1948-03-05');
  });

  it('keeps inactive custom values and the imported last visit', async () => {
    const hiddenValues = { custom: { hairType: 'curly' }, importedLastVisitDate: '2026-12-18' };
    const { database } = await openExistingCustomer(async ({ database }) => {
      await addCustomItem(database, { id: 'hairType', active: false });
      await addCustomer(database, { id: customerId, ...hiddenValues });
    });

    await enterText('Name', 'Ito Hana');
    await tap('Save');

    expect(screen.getByRole('heading', { name: 'Ito Hana' })).toBeOnTheScreen();
    expect(await findCustomer(database, customerId)).toMatchObject(hiddenValues);
  });

  it('keeps a chosen photo after a restart', async () => {
    const { adapters, restartApp } = await openExistingCustomer();
    adapters.photoPicker.libraryUris = ['portrait.jpg'];
    await tap('Add photo');
    await tap('Choose from library');
    await tap('Save');

    await restartApp(`/customer?id=${customerId}`);

    expect(screen.getByRole('button', { name: 'View photo' })).toBeOnTheScreen();
    expect(await adapters.photoStorage.list()).toHaveLength(1);
  });
});

describe('Deleting a customer', () => {
  it('says how many records it erases', async () => {
    await openExistingCustomer(async ({ database }) => {
      await addChart(database, { customerId, photoHashes: ['result'] });
      await addChart(database, { customerId });
      await addReservation(database, { customerId, date: '2027-01-20' });
    });

    await tap('Delete');

    expect(screen.getByText(/2 charts, 1 photo, 1 upcoming reservation/)).toBeOnTheScreen();
  });

  it('deletes nothing when cancelled', async () => {
    const { database } = await openExistingCustomer();

    await tap('Delete');
    await answerDialog('Cancel');

    expect(await countCustomers(database, [])).toBe(1);
  });

  it('returns to the list without the customer, even from a changed form', async () => {
    const { getPathname } = await openExistingCustomer();
    await enterText('Memo', 'Moved away');

    await tap('Delete');
    await answerDialog('Delete');

    expect(getPathname()).toBe('/customers');
    expect(screen.getByText('No customers yet')).toBeOnTheScreen();
  });

  it('removes the profile photo that the form is showing', async () => {
    const { adapters } = await openExistingCustomer(
      ({ adapters }) => adapters.photoStorage.write('portrait', new Uint8Array(1)),
      { photoHash: 'portrait' },
    );

    await tap('Delete');
    await answerDialog('Delete');

    expect(await adapters.photoStorage.list()).toEqual([]);
  });

  it('cancels the reminder of an upcoming reservation', async () => {
    const { adapters } = await openExistingCustomer(({ database }) =>
      addReservation(database, { customerId, date: '2027-01-20', reminderMinutes: 60 }),
    );
    expect(adapters.notifier.getPending()).toHaveLength(1);

    await tap('Delete');
    await answerDialog('Delete');

    expect(adapters.notifier.getPending()).toEqual([]);
  });
});
