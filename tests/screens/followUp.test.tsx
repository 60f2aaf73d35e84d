import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { countTaps, tap } from '@tests/support/actions';
import { addVisits } from '@tests/support/customers';
import { addCustomer } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

function renderShop() {
  return renderApp({
    url: '/customers',
    arrange: async ({ database }) => {
      const { id } = await addCustomer(database, { name: 'Sato Hana' });
      await addVisits(database, id, ['2026-11-12', '2026-12-10']);
      await addCustomer(database, {
        name: 'Ito Yui',
        birthday: '1990-01-20',
        phone: '090-0000-1234',
      });
    },
  });
}

describe('Follow-up', () => {
  it('is summarized on the Customers tab', async () => {
    await renderShop();

    expect(screen.getByText('Due back: 1 · Birthdays: 1')).toBeOnTheScreen();
  });

  it('says how overdue a customer is', async () => {
    await renderShop();

    await tap('Follow-up');

    expect(screen.getByRole('button', { name: 'Sato Hana' })).toHaveTextContent(
      /1 week over.*Last visit Dec 10, 2026 Usual interval 4 weeks/,
    );
  });

  it('drops a customer who is booked from it, in 3 taps from the Customers tab', async () => {
    await renderShop();

    const tapCount = await countTaps(async () => {
      await tap('Follow-up');
      await tap('Book: Sato Hana');
      await tap('Save');
    });

    expect(tapCount).toBe(3);
    expect(screen.getByText('No one is overdue')).toBeOnTheScreen();
  });

  it('messages a customer whose birthday is this month', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await renderShop();
    await tap('Follow-up');
    await tap('Birthdays 1', 'radio');

    await tap('Message: Ito Yui');

    expect(screen.getByText('Jan 20 · turns 37')).toBeOnTheScreen();
    expect(openUrl).toHaveBeenCalledWith('sms:09000001234');
  });
});
