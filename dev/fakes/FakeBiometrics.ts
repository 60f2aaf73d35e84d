import type { Biometrics, BiometricsKind } from '@/adapters/biometrics';

export class FakeBiometrics implements Biometrics {
  kind: BiometricsKind | null = 'faceId';
  isRecognized = true;

  async getKind() {
    return this.kind;
  }

  async authenticate() {
    return this.kind !== null && this.isRecognized;
  }
}
