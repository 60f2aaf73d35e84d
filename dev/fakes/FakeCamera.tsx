import type { Camera } from '@/adapters/camera';

export class FakeCamera implements Camera {
  isPermissionGranted = true;

  async requestPermission() {
    return this.isPermissionGranted;
  }
}
