import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

export interface ScreenPrivacy {
  setEnabled(isEnabled: boolean): Promise<void>;
}

export const deviceScreenPrivacy: ScreenPrivacy = {
  setEnabled: (isEnabled) => (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync()),
};
