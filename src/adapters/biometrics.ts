import {
  authenticateAsync,
  AuthenticationType,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

/** Android does not tell which of its sensors is enrolled, so its kind is `generic`. */
export type BiometricsKind = 'faceId' | 'touchId' | 'generic';

export interface Biometrics {
  /** Resolves to null without a sensor or without an enrolled face or finger. */
  getKind(): Promise<BiometricsKind | null>;
  /** Resolves to false when the user cancels or is not recognized. */
  authenticate(texts: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
}

export const deviceBiometrics: Biometrics = {
  async getKind() {
    if (!(await isEnrolledAsync())) return null;
    if (Platform.OS === 'android') return 'generic';
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  },

  async authenticate(texts) {
    // The fallback is the app's passcode, not the phone's. An empty label hides iOS's button for it.
    const options = { ...texts, disableDeviceFallback: true, fallbackLabel: '' };
    return (await authenticateAsync(options)).success;
  },
};
