import { screen } from '@testing-library/react-native';

import { advanceTime, answerDialog, tap, waitUntilIdle } from '@tests/support/actions';
import { getOwnerAccount } from '@tests/support/backup';
import { addChart, addCustomer } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import { renderBackupApp } from '@tests/support/renderBackupApp';

const arrangeBackup = ({ backUp }) => backUp();
const arrangeCustomer = ({ database }) => addCustomer(database);

describe('Back up now', () => {
  it('lists the new backup with its date and size', async () => {
    await renderBackupApp({ arrange: arrangeCustomer });

    await tap('Back up now');

    expect(screen.getByText('Last backup: Today')).toBeOnTheScreen();
    expect(screen.getByText('Jan 14, 12:00')).toBeOnTheScreen();
    expect(screen.getByText(/^\d KB$/)).toBeOnTheScreen();
  });

  it('opens the paywall for a free user', async () => {
    const { getPathname } = await renderBackupApp({ billingState: 'free', isSignedIn: false });

    await tap('Back up now');

    expect(getPathname()).toBe('/paywall');
  });

  it('opens sign-in for a subscriber who is signed out', async () => {
    const { getPathname } = await renderBackupApp({ isSignedIn: false });

    await tap('Back up now');

    expect(getPathname()).toBe('/sign-in');
  });

  it('can be cancelled while a request is pending', async () => {
    const { server } = await renderBackupApp({ arrange: arrangeCustomer });
    server.mode = 'slow';
    await tap('Back up now');
    expect(screen.getByRole('progressbar', { name: 'Backing up…' })).toBeOnTheScreen();

    await tap('Cancel');

    expect(screen.getByRole('button', { name: 'Back up now' })).toBeOnTheScreen();
    expect(screen.queryByText('The backup did not finish')).toBeNull();
  });

  it('shows a timeout after 15 s', async () => {
    const { server } = await renderBackupApp();
    server.mode = 'slow';

    await tap('Back up now');
    await advanceTime(15_000);
    await waitUntilIdle();

    expect(screen.getByText(/The connection is too slow/)).toBeOnTheScreen();
  });

  it('can be retried after a server error', async () => {
    const { server } = await renderBackupApp();
    server.mode = 'refusing';
    await tap('Back up now');
    expect(screen.getByText(/The Najimi service is having trouble/)).toBeOnTheScreen();
    server.mode = 'normal';

    await tap('Back up now');

    expect(screen.getByText('Backup complete')).toBeOnTheScreen();
  });

  it('drops its failure notice when the owner signs out', async () => {
    const { server } = await renderBackupApp();
    server.mode = 'refusing';
    await tap('Back up now');

    await tap('Sign out');
    await answerDialog('Sign out');

    expect(screen.queryByText(/The next backup continues/)).toBeNull();
  });

  it('returns to sign-in after a 401', async () => {
    const { server, adapters, getPathname } = await renderBackupApp();
    server.mode = 'unauthorized';

    await tap('Back up now');

    expect(getPathname()).toBe('/sign-in');
    expect(await adapters.secureStorage.getItem('session')).toBeNull();
  });

  it('reports a photo whose file is missing', async () => {
    await renderBackupApp({
      arrange: ({ database }) => addChart(database, { photoHashes: ['a'.repeat(64)] }),
    });

    await tap('Back up now');

    expect(screen.getByText(/^1 photo is not in the backup/)).toBeOnTheScreen();
  });

  it('is replaced by an explanation in a build without a server', async () => {
    await renderApp({ url: '/backup' });

    expect(screen.getByText('Backup is not available')).toBeOnTheScreen();
  });
});

describe('the list of backups', () => {
  it('loads on a retry after being offline', async () => {
    const { adapters } = await renderBackupApp({
      async arrange({ adapters: { network }, backUp }) {
        await backUp();
        network.isConnected = false;
      },
    });
    expect(screen.getByText('Offline – try again later')).toBeOnTheScreen();
    adapters.network.isConnected = true;

    await tap('Try again');

    expect(screen.getByText('Jan 14, 12:00')).toBeOnTheScreen();
  });

  it('returns to sign-in after a 401', async () => {
    const { getPathname } = await renderBackupApp({
      arrange: ({ server }) => (server.mode = 'unauthorized'),
    });
    await waitUntilIdle();

    expect(getPathname()).toBe('/sign-in');
  });

  it('deletes a backup after a confirmation', async () => {
    await renderBackupApp({ arrange: arrangeBackup });

    await tap('Delete backup, Jan 14, 12:00');
    await answerDialog('Delete');

    expect(screen.getByText('No backups yet')).toBeOnTheScreen();
    expect(screen.queryByText(/Last backup/)).toBeNull();
  });
});

describe('the age of the last backup', () => {
  const renderCalendar = (options) =>
    renderBackupApp({ url: '/', arrange: arrangeCustomer, ...options });

  it('shows in Other', async () => {
    await renderBackupApp({ url: '/other', lastBackupAt: new Date(2027, 0, 11) });

    expect(screen.getByText('3 days ago')).toBeOnTheScreen();
  });

  it('causes no reminder on the calendar at 6 days', async () => {
    await renderCalendar({ lastBackupAt: new Date(2027, 0, 8) });

    expect(screen.queryByText(/Last backup/)).toBeNull();
  });

  it('causes no reminder after a lapse', async () => {
    await renderCalendar({ billingState: 'lapsed', lastBackupAt: new Date(2027, 0, 1) });

    expect(screen.queryByText(/Last backup/)).toBeNull();
  });

  it('causes no reminder on a phone without records', async () => {
    await renderBackupApp({ url: '/', lastBackupAt: new Date(2027, 0, 1) });

    expect(screen.queryByText(/Last backup/)).toBeNull();
  });

  it('makes the calendar offer a one-tap backup at 7 days', async () => {
    const { server } = await renderCalendar({ lastBackupAt: new Date(2027, 0, 7) });

    await tap('Back up now');

    expect(getOwnerAccount(server).snapshots.size).toBe(1);
    expect(screen.queryByText(/Last backup/)).toBeNull();
  });
});
