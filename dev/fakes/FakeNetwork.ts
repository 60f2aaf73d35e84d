import type { Network } from '@/adapters/network';

export class FakeNetwork implements Network {
  isConnected = true;

  async isOffline() {
    return !this.isConnected;
  }
}
