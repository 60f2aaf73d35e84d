import { fireEvent, screen } from '@testing-library/react-native';

import { readPasscodeSettings, verifyPasscode } from '@/services/passcode';
import { tap, waitUntilIdle } from '@tests/support/actions';
import { enterPasscode } from '@tests/support/passcode';
import { renderApp } from '@tests/support/renderApp';
import { addPasscode } from '@tests/support/secureItems';

async function startSettingPasscode() {
  const app = await renderApp({
    url: '/passcode',
    arrange: ({ adapters }) => adapters.billing.setState('subscribed'),
  });
  await tap('Set passcode');
  return app;
}

async function openSettingsAfterLapse() {
  const app = await renderApp({
    url: '/passcode',
    arrange: async ({ adapters }) => {
      await adapters.billing.setState('lapsed');
      await addPasscode(adapters, '1234');
    },
  });
  await enterPasscode('1234');
  return app;
}

async function turnOnBiometrics() {
  fireEvent(screen.getByLabelText('Unlock with Face ID'), 'valueChange', true);
  await waitUntilIdle();
}

describe('setting a passcode', () => {
  it('warns about forgetting it', async () => {
    await renderApp({ url: '/passcode' });

    expect(screen.getByText(/loses data that has not been backed up/)).toBeOnTheScreen();
  });

  it('opens the paywall for a free user', async () => {
    await renderApp({ url: '/passcode' });

    await tap('See Najimi Plus');

    expect(screen.getByText('Lock Najimi with a passcode, and more')).toBeOnTheScreen();
  });

  it('locks the next launch after two equal entries', async () => {
    const { restartApp } = await startSettingPasscode();
    await enterPasscode('1234');
    await enterPasscode('1234');

    await restartApp();

    expect(screen.getByRole('heading', { name: 'Enter your passcode' })).toBeOnTheScreen();
  });

  it('hides the app in the app switcher', async () => {
    const { adapters } = await startSettingPasscode();

    await enterPasscode('1234');
    await enterPasscode('1234');

    expect(adapters.screenPrivacy.isEnabled).toBe(true);
  });

  it('starts again when the two entries differ', async () => {
    const { adapters } = await startSettingPasscode();

    await enterPasscode('1234');
    await enterPasscode('4321');

    expect(screen.getByText('The passcodes did not match. Try again.')).toBeOnTheScreen();
    expect((await readPasscodeSettings(adapters)).isEnabled).toBe(false);
  });

  it('shows an error when secure storage refuses the write', async () => {
    const { adapters } = await startSettingPasscode();
    jest.spyOn(adapters.secureStorage, 'setItem').mockRejectedValue(new Error('Keychain'));

    await enterPasscode('1234');
    await enterPasscode('1234');

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });
});

describe('an existing passcode after a lapse', () => {
  it('changes after the current passcode', async () => {
    const { adapters } = await openSettingsAfterLapse();

    await tap('Change passcode');
    for (const passcode of ['1234', '5678', '5678']) await enterPasscode(passcode);

    expect(await verifyPasscode(adapters, '5678')).toBe(true);
  });

  it('is removed after the current passcode', async () => {
    const { adapters } = await openSettingsAfterLapse();

    await tap('Remove passcode');
    await enterPasscode('1234');

    expect(screen.getByText('Passcode removed')).toBeOnTheScreen();
    expect((await readPasscodeSettings(adapters)).isEnabled).toBe(false);
  });

  it.each(['Change passcode', 'Remove passcode'])('refuses "%s" for a wrong one', async (label) => {
    await openSettingsAfterLapse();

    await tap(label);
    await enterPasscode('0000');

    expect(screen.getByRole('heading', { name: 'Enter your current passcode' })).toBeOnTheScreen();
    expect(screen.getByText('Wrong passcode. 4 tries left.')).toBeOnTheScreen();
  });
});

describe('turning on biometric unlock', () => {
  it('is stored once the owner is recognized', async () => {
    const { adapters } = await openSettingsAfterLapse();

    await turnOnBiometrics();

    expect((await readPasscodeSettings(adapters)).isBiometricsEnabled).toBe(true);
  });

  it('is refused when the owner is not recognized', async () => {
    const { adapters } = await openSettingsAfterLapse();
    adapters.biometrics.isRecognized = false;

    await turnOnBiometrics();

    expect(screen.getByText(/^Could not confirm that it is you/)).toBeOnTheScreen();
    expect((await readPasscodeSettings(adapters)).isBiometricsEnabled).toBe(false);
  });
});
