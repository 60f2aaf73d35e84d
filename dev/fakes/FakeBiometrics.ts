import type { Biometrics } from '@/adapters/biometrics';

export class FakeBiometrics implements Biometrics {
  isEnrolled = false;

  async isAvailable() {
    return this.isEnrolled;
  }
}
