import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { deviceCamera } from './camera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends require('react').Component {
    takePictureAsync = async () => ({
      uri: 'file:///cache/picture.jpg',
      width: 3024,
      height: 4032,
    });
    render = () => null;
  },
}));

function renderViewfinder() {
  const props = { ref: createRef(), facing: 'back', onReady: jest.fn(), onError: jest.fn() };
  render(<deviceCamera.Viewfinder {...props} />);
  return props;
}

describe('the device camera', () => {
  it.each([
    ['granted', true],
    ['denied', false],
  ])('reports a %s permission', async (status, granted) => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ status, granted });

    expect(await deviceCamera.requestPermission()).toBe(granted);
  });

  it.each([
    ['cameraReady', 'onReady'],
    ['mountError', 'onError'],
  ])('forwards %s to %s', (eventName, handlerName) => {
    const props = renderViewfinder();

    fireEvent(screen.UNSAFE_getByType(CameraView), eventName);

    expect(props[handlerName]).toHaveBeenCalledTimes(1);
  });

  it("resolves to the picture's URI", async () => {
    const { ref } = renderViewfinder();

    expect(await ref.current.takePicture()).toBe('file:///cache/picture.jpg');
  });
});
