import { screen } from '@testing-library/react-native';

import { enterText, tap } from '@tests/support/actions';
import { addCustomer, addCustomItem } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

it('finds a customer by the value of a custom item', async () => {
  await renderApp({
    url: '/customers',
    arrange: async ({ database }) => {
      await addCustomItem(database, { label: 'Hair type' });
      await addCustomer(database, { name: 'Ito Yui' });
    },
  });
  await tap('Add customer');
  await enterText('Name', 'Sato Hana');
  await enterText('Hair type', 'curly');
  await tap('Save');
  await tap('Back');

  await enterText('Search customers', 'curly');

  expect(screen.getByRole('button', { name: 'Sato Hana' })).toHaveTextContent(/Hair type.*curly/);
  expect(screen.queryByText('Ito Yui')).not.toBeOnTheScreen();
});
