import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { tap } from '@tests/support/actions';
import { addVisits } from '@tests/support/customers';
import { addChart, addCustomer, addCustomItem, addReservation } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

const customerId = 'sato';

function renderDetail(values = {}, addRecords) {
  return renderApp({
    url: `/customer?id=${customerId}`,
    arrange: async ({ database }) => {
      await addCustomer(database, { id: customerId, ...values });
      await addRecords?.(database);
    },
  });
}

describe('Customer detail', () => {
  it('opens with the alert note, the figures and the next visit', async () => {
    await renderDetail({ alertNote: 'Diamine allergy' }, async (database) => {
      await addVisits(database, customerId, ['2026-10-29', '2026-12-10']);
      await addReservation(database, { customerId, date: '2026-11-20', status: 'noshow' });
      await addReservation(database, { customerId, date: '2027-01-21' });
    });

    for (const text of ['Diamine allergy', '¥10,000', '6 weeks', 'No-shows', 'Thu, Jan 21 10:00']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('lists charts newest first', async () => {
    await renderDetail({}, async (database) => {
      await addChart(database, { customerId, date: '2026-12-02', body: 'Earlier note' });
      await addChart(database, { customerId, date: '2027-01-05', body: 'Later note' });
    });

    const [first, second] = screen.getAllByText(/ note$/);
    expect(first).toHaveTextContent('Later note');
    expect(second).toHaveTextContent('Earlier note');
  });

  it('opens a sale from the history', async () => {
    const { getPathname } = await renderDetail({}, (database) =>
      addVisits(database, customerId, ['2027-01-05']),
    );

    await tap('History 1', 'radio');
    await tap('Tue, Jan 5');

    expect(getPathname()).toBe('/sale');
  });

  it('shows the age and only the active custom items in the profile', async () => {
    await renderDetail({}, async (database) => {
      const active = await addCustomItem(database, { label: 'Member', type: 'yesno' });
      const inactive = await addCustomItem(database, { active: false });
      const custom = { [active.id]: false, [inactive.id]: 'curly' };
      await addCustomer(database, { id: customerId, birthday: '1985-03-05', custom });
    });

    await tap('Profile', 'radio');

    expect(screen.getByText('Mar 5, 1985 (age 41)')).toBeOnTheScreen();
    expect(screen.getByText('No')).toBeOnTheScreen();
    expect(screen.queryByText('curly')).not.toBeOnTheScreen();
  });

  it('opens the merge screen from the profile', async () => {
    const { getPathname } = await renderDetail();

    await tap('Profile', 'radio');
    await tap('Merge with another customer');

    expect(getPathname()).toBe('/customer/merge');
  });

  it('says so when the customer does not exist', async () => {
    await renderApp({ url: '/customer?id=unknown' });

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('Contact actions', () => {
  it('opens the dialer', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    await renderDetail({ phone: '090-0000-1234' });

    await tap('Call: Sato Hana');

    expect(openUrl).toHaveBeenCalledWith('tel:09000001234');
  });

  it('says so when no app can open the address', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));
    await renderDetail({ email: 'hana@example.com' });

    await tap('Email: Sato Hana');

    expect(screen.getByText('No app on this phone can open hana@example.com.')).toBeOnTheScreen();
  });

  it('offers to add a missing phone number', async () => {
    const { getPathname } = await renderDetail();

    await tap('Message: Sato Hana');
    await tap('Add');

    expect(getPathname()).toBe('/customer/edit');
  });
});
