import { screen } from '@testing-library/react-native';

import { enterText, tap } from '@tests/support/actions';
import { renderApp } from '@tests/support/renderApp';
import { renderBackupApp } from '@tests/support/renderBackupApp';

async function openForm() {
  const app = await renderBackupApp({ url: '/other', billingState: 'free', isSignedIn: false });
  await tap(/Feature request/);
  return app;
}

describe('Feature request', () => {
  it('sends the text and the contact without sign-in', async () => {
    const { server } = await openForm();

    await enterText('Your request', 'A nail chart');
    await enterText('Email or phone (optional)', 'hana@example.com');
    await tap('Send');

    expect(server.featureRequests).toEqual([
      { message: 'A nail chart', contact: 'hana@example.com' },
    ]);
  });

  it('requires text', async () => {
    await openForm();

    await tap('Send');

    expect(screen.getByText('This is required')).toBeOnTheScreen();
  });

  it('keeps the draft across a restart when offline', async () => {
    const { adapters, restartApp } = await openForm();
    adapters.network.isConnected = false;
    await enterText('Your request', 'A nail chart');
    await tap('Send');
    expect(screen.getByText('Offline – try again later')).toBeOnTheScreen();

    await restartApp('/feature-request');

    expect(screen.getByLabelText('Your request')).toHaveDisplayValue('A nail chart');
  });

  it('starts empty after a request was sent', async () => {
    await openForm();
    await enterText('Your request', 'A nail chart');
    await tap('Send');

    await tap(/Feature request/);

    expect(screen.getByLabelText('Your request')).toHaveDisplayValue('');
  });

  it('is replaced by an explanation in a build without a server', async () => {
    await renderApp({ url: '/feature-request' });

    expect(screen.getByText('Requests cannot be sent')).toBeOnTheScreen();
  });
});
