import { screen } from '@testing-library/react-native';

import { tap } from '@tests/support/actions';
import { addTaggedCustomers } from '@tests/support/customers';
import { renderApp } from '@tests/support/renderApp';

it('shows the paywall for a free user who selects a second tag, and keeps only the first', async () => {
  const { getPathname } = await renderApp({
    url: '/customers',
    arrange: ({ database }) => addTaggedCustomers(database),
  });

  await tap('A', 'checkbox');
  await tap('B', 'checkbox');

  expect(getPathname()).toBe('/paywall');
  await tap('Close');
  expect(screen.getByRole('checkbox', { name: 'A' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'B' })).not.toBeChecked();
});
