import { Camera as CameraModule, CameraView, type CameraType } from 'expo-camera';
import { useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';

export interface ViewfinderHandle {
  /** Resolves to a temporary URI. Call it only after `onReady`. */
  takePicture(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: CameraType;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  requestPermission(): Promise<boolean>;
  /** Fills its parent with the live image. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

function DeviceViewfinder({ ref, facing, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraRef.current?.takePictureAsync({ exif: false });
      if (!picture) throw new Error('takePicture requires a mounted CameraView');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing={facing}
      // The app is locked to portrait; without this, iOS saves a landscape shot sideways.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={{ flex: 1 }}
    />
  );
}

export const deviceCamera: Camera = {
  requestPermission: async () => (await CameraModule.requestCameraPermissionsAsync()).granted,
  Viewfinder: DeviceViewfinder,
};
