import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { setBiometricsEnabled } from '@/services/passcode';
import { advanceTime, enterText, tap, waitUntilIdle } from '@tests/support/actions';
import { setAppState, suspendApp } from '@tests/support/appState';
import { enterPasscode, enterWrongPasscodes } from '@tests/support/passcode';
import { addProduct, addReservation } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import { addPasscode } from '@tests/support/secureItems';

function renderLockedApp({ url, arrange } = {}) {
  return renderApp({
    url,
    arrange: async (context) => {
      await addPasscode(context.adapters, '1234');
      await arrange?.(context);
    },
  });
}

async function renderUnlockedApp(options) {
  const app = await renderLockedApp(options);
  await enterPasscode('1234');
  return app;
}

const queryLockScreen = () => screen.queryByRole('heading', { name: 'Enter your passcode' });

describe('the lock at launch', () => {
  const productLink = { url: '/products', arrange: ({ database }) => addProduct(database) };

  it('renders nothing of a linked screen', async () => {
    await renderLockedApp(productLink);

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(screen.queryByText('Cut', { includeHiddenElements: true })).toBeNull();
  });

  it('opens the linked screen after the right passcode', async () => {
    await renderLockedApp(productLink);

    await enterPasscode('1234');

    expect(screen.getByText('Cut')).toBeOnTheScreen();
  });

  it('shows the tries left after a wrong passcode', async () => {
    await renderLockedApp();

    await enterPasscode('0000');

    expect(screen.getByText('Wrong passcode. 4 tries left.')).toBeOnTheScreen();
  });

  it('deletes a mistyped digit', async () => {
    await renderLockedApp();

    await enterPasscode('129');
    await tap('Delete last digit');
    await enterPasscode('34');

    expect(queryLockScreen()).toBeNull();
  });

  it('accepts full-width digits from a keyboard', async () => {
    await renderLockedApp();

    await enterText('Enter your passcode', '１２３４');

    expect(queryLockScreen()).toBeNull();
  });

  it('explains what to do about a forgotten passcode', async () => {
    await renderLockedApp();

    await tap('Forgot your passcode?');

    expect(screen.getByText(/Delete Najimi and install it again/)).toBeOnTheScreen();
  });

  it('does not open the app when secure storage cannot be read', async () => {
    console.error.mockImplementation(() => undefined);
    await renderLockedApp({
      arrange: ({ adapters }) =>
        jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValue(new Error('Keychain')),
    });

    expect(screen.getByText('Najimi could not open your data')).toBeOnTheScreen();
  });

  it('is gone after a reinstall, which keeps only the Keychain', async () => {
    await renderLockedApp({
      arrange: ({ adapters }) => adapters.keyValueStorage.removeItem('isInstalled'),
    });

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeOnTheScreen();
  });
});

describe('the wait after five wrong passcodes', () => {
  it('continues its countdown after a restart', async () => {
    const { restartApp } = await renderLockedApp();
    await enterWrongPasscodes(5);
    await advanceTime(10_000);

    await restartApp();

    expect(screen.getByText('Too many tries. Try again in 20 s.')).toBeOnTheScreen();
  });

  it('ends after 30 s', async () => {
    await renderLockedApp();
    await enterWrongPasscodes(5);

    await advanceTime(30_500);
    await enterPasscode('1234');

    expect(queryLockScreen()).toBeNull();
  });
});

describe('the lock after the background', () => {
  it('does not appear after 59 s', async () => {
    await renderUnlockedApp();

    await suspendApp(59_000);

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeOnTheScreen();
  });

  it('does not appear without a passcode', async () => {
    await renderApp();

    await suspendApp(90_000);

    expect(screen.getByRole('tab', { name: 'Calendar' })).toBeOnTheScreen();
  });

  it('hides the screen while the app is still in the background', async () => {
    await renderUnlockedApp();

    await setAppState('background');

    expect(screen.queryByRole('tab', { name: 'Calendar' })).toBeNull();
  });

  it('hides an open dialog', async () => {
    await renderUnlockedApp({ url: '/products/edit' });
    await enterText('Name', 'Head spa');
    await tap('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();

    await suspendApp(60_000);

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('dismisses the keyboard', async () => {
    await renderUnlockedApp({ url: '/products/edit' });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await suspendApp(60_000);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('keeps a draft', async () => {
    await renderUnlockedApp({ url: '/products' });
    await tap('Add product or service');
    await enterText('Name', 'Head spa');
    await enterText('Price (tax included)', '5000');

    await suspendApp(60_000);
    await enterPasscode('1234');
    await tap('Save');

    expect(screen.getByRole('button', { name: 'Head spa' })).toBeOnTheScreen();
  });

  it('defers a deep link until the app is unlocked', async () => {
    await renderUnlockedApp();
    await suspendApp(60_000);
    const openLink = jest.fn();

    Promise.resolve(redirectSystemPath({ path: '/customers', initial: false })).then(openLink);
    await waitUntilIdle();
    expect(openLink).not.toHaveBeenCalled();

    await enterPasscode('1234');
    expect(openLink).toHaveBeenCalledWith('/customers');
  });

  if (Platform.OS === 'android') {
    it('closes the native date picker, which would stay in front of it', async () => {
      const arrange = ({ database }) => addReservation(database, { id: 'reservation-1' });
      await renderUnlockedApp({ url: '/reservation?id=reservation-1', arrange });
      await tap(/^Date, /);
      expect(screen.getByTestId('date-time-picker')).toBeOnTheScreen();

      await suspendApp(60_000);

      expect(screen.queryByTestId('date-time-picker', { includeHiddenElements: true })).toBeNull();
    });

    it('leaves the app on the back button', async () => {
      await renderUnlockedApp();
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
      await suspendApp(60_000);

      const [, latestListener] = addListener.mock.lastCall;
      act(() => void latestListener());

      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  }
});

describe('biometric unlock', () => {
  function renderWithBiometrics({ isRecognized }) {
    return renderLockedApp({
      arrange: async ({ adapters }) => {
        await setBiometricsEnabled(adapters, true);
        adapters.biometrics.isRecognized = isRecognized;
      },
    });
  }

  it('unlocks without a tap when the owner is recognized', async () => {
    await renderWithBiometrics({ isRecognized: true });

    expect(await screen.findByRole('tab', { name: 'Calendar' })).toBeOnTheScreen();
  });

  it('stays locked when the owner is not recognized', async () => {
    await renderWithBiometrics({ isRecognized: false });

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  it('prompts again from the keypad', async () => {
    const { adapters } = await renderWithBiometrics({ isRecognized: false });
    adapters.biometrics.isRecognized = true;

    await tap('Unlock with Face ID');

    expect(queryLockScreen()).toBeNull();
  });

  it('is not offered until the owner turns it on', async () => {
    await renderLockedApp();

    expect(screen.queryByRole('button', { name: 'Unlock with Face ID' })).toBeNull();
  });
});
