import { isEnrolledAsync } from 'expo-local-authentication';

export interface Biometrics {
  isAvailable(): Promise<boolean>;
}

export const deviceBiometrics: Biometrics = { isAvailable: isEnrolledAsync };
