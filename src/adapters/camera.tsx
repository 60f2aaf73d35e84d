import { Camera as CameraModule } from 'expo-camera';

export interface Camera {
  requestPermission(): Promise<boolean>;
}

export const deviceCamera: Camera = {
  requestPermission: async () => (await CameraModule.requestCameraPermissionsAsync()).granted,
};
