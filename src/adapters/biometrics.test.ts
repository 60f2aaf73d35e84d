import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import { deviceBiometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: jest.requireActual('expo-local-authentication').AuthenticationType,
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

const { FACIAL_RECOGNITION, FINGERPRINT } = LocalAuthentication.AuthenticationType;
const TEXTS = { promptMessage: 'Unlock Najimi', cancelLabel: 'Cancel' };

describe('deviceBiometrics', () => {
  it('has no kind when nothing is enrolled', async () => {
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(false);

    expect(await deviceBiometrics.getKind()).toBeNull();
  });

  it.each([
    ['faceId', FACIAL_RECOGNITION],
    ['touchId', FINGERPRINT],
  ])('reports %s on iOS and a generic kind on Android', async (iosKind, type) => {
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(true);
    LocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue([type]);

    expect(await deviceBiometrics.getKind()).toBe(Platform.OS === 'ios' ? iosKind : 'generic');
  });

  it.each([
    [true, { success: true }],
    [false, { success: false, error: 'user_cancel' }],
    [false, { success: false, error: 'lockout' }],
  ])('resolves to %s for %j', async (isAuthenticated, result) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue(result);

    expect(await deviceBiometrics.authenticate(TEXTS)).toBe(isAuthenticated);
  });

  it('does not accept the passcode of the phone', async () => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });

    await deviceBiometrics.authenticate(TEXTS);

    expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ ...TEXTS, disableDeviceFallback: true }),
    );
  });
});
