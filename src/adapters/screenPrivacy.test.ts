import { Platform } from 'react-native';

import { deviceScreenPrivacy } from './screenPrivacy';

const mockWindow = { blurIntensity: 0, isCaptureBlocked: false };

jest.mock('expo-screen-capture', () => {
  function setBlurIntensity(blurIntensity) {
    if (require('react-native').Platform.OS !== 'ios') throw new Error('Available only on iOS');
    mockWindow.blurIntensity = blurIntensity;
  }

  return {
    enableAppSwitcherProtectionAsync: async (intensity = 0.5) => setBlurIntensity(intensity),
    disableAppSwitcherProtectionAsync: async () => setBlurIntensity(0),
    preventScreenCaptureAsync: async () => (mockWindow.isCaptureBlocked = true),
    allowScreenCaptureAsync: async () => (mockWindow.isCaptureBlocked = false),
  };
});

describe('deviceScreenPrivacy', () => {
  it('blurs fully on iOS and blocks capture on Android', async () => {
    await deviceScreenPrivacy.setEnabled(true);

    expect(mockWindow).toEqual(
      Platform.OS === 'ios'
        ? { blurIntensity: 1, isCaptureBlocked: false }
        : { blurIntensity: 0, isCaptureBlocked: true },
    );
  });

  it('removes the protection when disabled', async () => {
    await deviceScreenPrivacy.setEnabled(true);

    await deviceScreenPrivacy.setEnabled(false);

    expect(mockWindow).toEqual({ blurIntensity: 0, isCaptureBlocked: false });
  });
});
