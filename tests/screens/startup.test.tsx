import { screen } from '@testing-library/react-native';

import * as appConfig from '@/adapters/appConfig';
import { tap } from '@tests/support/actions';
import { renderApp } from '@tests/support/renderApp';

function renderAppWithFailingOpen() {
  console.error.mockImplementation(() => undefined);
  return renderApp({
    arrange: ({ adapters }) =>
      jest
        .spyOn(adapters.sqlDriver, 'open')
        .mockRejectedValueOnce(new Error('unable to open database file')),
  });
}

describe('startup', () => {
  it('shows an error screen when the database fails to open', async () => {
    await renderAppWithFailingOpen();

    expect(screen.getByText('Najimi could not open your data')).toBeOnTheScreen();
  });

  it('opens the app when a retry succeeds', async () => {
    await renderAppWithFailingOpen();

    await tap('Try again');

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeOnTheScreen();
  });

  it('shows the error boundary when a screen throws', async () => {
    console.error.mockImplementation(() => undefined);
    await renderApp();
    const getAppConfig = jest.spyOn(appConfig, 'getAppConfig').mockImplementation(() => {
      throw new Error('Render failure');
    });

    await tap('Other', 'tab');
    getAppConfig.mockRestore();

    expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
  });

  it('shows a not-found screen for an unknown link', async () => {
    await renderApp({ url: '/unknown' });

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});
