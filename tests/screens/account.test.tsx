import { screen } from '@testing-library/react-native';

import { advanceTime, answerDialog, enterText, tap } from '@tests/support/actions';
import { getOwnerAccount, OWNER_EMAIL, readPhoneData } from '@tests/support/backup';
import { addCustomer } from '@tests/support/records';
import { renderBackupApp } from '@tests/support/renderBackupApp';

async function requestCode(email = OWNER_EMAIL) {
  const app = await renderBackupApp({ isSignedIn: false });
  await tap('Sign in');
  await enterText('Email', email);
  await tap('Send code');
  return {
    ...app,
    enterLastCode: () => enterText('6-digit code', app.server.getLastCode(OWNER_EMAIL)),
  };
}

describe('sign-in', () => {
  it('stores the session and returns to Backup/Restore', async () => {
    const { adapters, enterLastCode } = await requestCode();

    await enterLastCode();

    expect(screen.getByText('No backups yet')).toBeOnTheScreen();
    expect(JSON.parse(await adapters.secureStorage.getItem('session'))).toMatchObject({
      email: OWNER_EMAIL,
    });
  });

  it('normalizes the width, case and spaces of the address', async () => {
    const { server } = await requestCode(' Ｏwner＠Example.com ');

    expect(server.auth.sentCodes).toMatchObject([{ email: OWNER_EMAIL }]);
  });

  it("asks for the mail in the app's language", async () => {
    const { server } = await requestCode();

    expect(server.requests[0].headers['accept-language']).toBe('en');
  });

  it('rejects an invalid address beside its field', async () => {
    await requestCode('owner@');

    expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  it('explains a wrong code', async () => {
    const { server } = await requestCode();

    await enterText(
      '6-digit code',
      server.getLastCode(OWNER_EMAIL) === '000000' ? '111111' : '000000',
    );

    expect(screen.getByText(/That code is not right/)).toBeOnTheScreen();
  });

  it('explains an expired code', async () => {
    const { enterLastCode } = await requestCode();
    jest.setSystemTime(Date.now() + 10 * 60_000);

    await enterLastCode();

    expect(screen.getByText(/That code has expired/)).toBeOnTheScreen();
  });

  it('keeps the code for a retry when the request fails', async () => {
    const { server, enterLastCode } = await requestCode();
    server.mode = 'unreachable';
    await enterLastCode();
    server.mode = 'normal';

    await tap('Sign in');

    expect(screen.getByText('Signed in')).toBeOnTheScreen();
  });

  it('offers a new code after a countdown of 60 s', async () => {
    const { server } = await requestCode();
    await advanceTime(59_000);
    expect(screen.getByText('You can ask for a new code in 1 s')).toBeOnTheScreen();

    await advanceTime(1000);
    await tap('Send a new code');

    expect(server.auth.sentCodes).toHaveLength(2);
  });

  it('keeps the address for correction', async () => {
    await requestCode();

    await tap('Use another address');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(OWNER_EMAIL);
  });
});

describe('the account after a lapse', () => {
  it('signs out and revokes the token', async () => {
    const { server, adapters } = await renderBackupApp({ billingState: 'lapsed' });

    await tap('Sign out');
    await answerDialog('Sign out');

    expect(await adapters.secureStorage.getItem('session')).toBeNull();
    expect(server.requests.at(-1).path).toBe('/auth/sign-out');
  });

  it('signs out while offline', async () => {
    const { adapters } = await renderBackupApp({ billingState: 'lapsed' });
    adapters.network.isConnected = false;

    await tap('Sign out');
    await answerDialog('Sign out');

    expect(screen.getByText('Sign in to see your backups')).toBeOnTheScreen();
  });

  it('is deleted on the server while the local data stays', async () => {
    const app = await renderBackupApp({
      billingState: 'lapsed',
      arrange: ({ database }) => addCustomer(database),
    });
    const initialData = await readPhoneData(app);

    await tap('Delete account');
    await answerDialog('Delete');

    expect(getOwnerAccount(app.server)).toBeUndefined();
    expect(await readPhoneData(app)).toEqual(initialData);
  });

  it('stays signed in when its deletion fails', async () => {
    const { server } = await renderBackupApp({ billingState: 'lapsed' });
    server.mode = 'refusing';

    await tap('Delete account');
    await answerDialog('Delete');

    expect(screen.getByText(/The Najimi service is having trouble/)).toBeOnTheScreen();
    expect(screen.getByText(OWNER_EMAIL)).toBeOnTheScreen();
  });
});
