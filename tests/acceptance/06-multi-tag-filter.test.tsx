import { screen } from '@testing-library/react-native';

import { tap } from '@tests/support/actions';
import { addTaggedCustomers } from '@tests/support/customers';
import { renderApp } from '@tests/support/renderApp';

it('lists only the customers with both tags for a subscriber', async () => {
  await renderApp({
    url: '/customers',
    arrange: async ({ database, adapters }) => {
      await adapters.billing.setState('subscribed');
      await addTaggedCustomers(database);
    },
  });

  await tap('A', 'checkbox');
  await tap('B', 'checkbox');

  expect(screen.getByText('Both tags')).toBeOnTheScreen();
  expect(screen.queryByText(/^Only/)).not.toBeOnTheScreen();
});
