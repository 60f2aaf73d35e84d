import type { ScreenPrivacy } from '@/adapters/screenPrivacy';

export class FakeScreenPrivacy implements ScreenPrivacy {
  isEnabled = false;

  async setEnabled(isEnabled: boolean) {
    this.isEnabled = isEnabled;
  }
}
