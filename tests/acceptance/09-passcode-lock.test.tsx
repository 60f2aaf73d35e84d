import { screen } from '@testing-library/react-native';

import { suspendApp } from '@tests/support/appState';
import { enterPasscode, enterWrongPasscodes } from '@tests/support/passcode';
import { renderApp } from '@tests/support/renderApp';
import { addPasscode } from '@tests/support/secureItems';

it('locks after 90 s in the background and waits 30 s after five wrong passcodes', async () => {
  await renderApp({
    arrange: async ({ adapters }) => {
      await adapters.billing.setState('subscribed');
      await addPasscode(adapters, '1234');
    },
  });
  await enterPasscode('1234');
  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeOnTheScreen();

  await suspendApp(90_000);
  expect(screen.getByRole('heading', { name: 'Enter your passcode' })).toBeOnTheScreen();

  await enterWrongPasscodes(5);
  expect(screen.getByText('Too many tries. Try again in 30 s.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});
