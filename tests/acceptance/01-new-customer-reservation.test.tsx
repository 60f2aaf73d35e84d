import { screen } from '@testing-library/react-native';

import { pickDateTime, tap } from '@tests/support/actions';
import { pickNewCustomer } from '@tests/support/customerPicker';
import { renderApp } from '@tests/support/renderApp';

it('registers a typed name as a customer and counts the reservation on the calendar', async () => {
  await renderApp();

  await tap('New reservation');
  await pickNewCustomer('Sato Hana');
  await pickDateTime('Date', '2027-01-15');
  await pickDateTime('Start', '10:00');
  await pickDateTime('End', '11:00');
  await tap('Save');

  expect(screen.getByRole('button', { name: /^Fri, Jan 15.*\b1 reservation\b/ })).toBeOnTheScreen();
  await tap('Customers', 'tab');
  expect(screen.getByRole('button', { name: /Sato Hana/ })).toBeOnTheScreen();
});
