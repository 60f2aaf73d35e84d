import { screen } from '@testing-library/react-native';

import { pickDateTime, tap } from '@tests/support/actions';
import { pickNewCustomer } from '@tests/support/customerPicker';
import { renderApp } from '@tests/support/renderApp';
import { listStoredReservations } from '@tests/support/reservations';

it('blocks saving a reservation that ends before it starts', async () => {
  const { database } = await renderApp();
  await tap('New reservation');
  await pickNewCustomer('Sato Hana');
  await pickDateTime('Start', '10:00');
  await pickDateTime('End', '09:00');

  await tap('Save');

  expect(screen.getByText('End must be after start')).toBeOnTheScreen();
  expect(await listStoredReservations(database)).toEqual([]);
});
