import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import type { CameraHandle } from '@/services/camera';

import { createCamera } from './camera';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: false }),
    requestCameraPermissionsAsync: async () => ({ granted: true }),
  },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = mockTakePicture;
    render = () => null;
  },
}));

const camera = createCamera();

function renderPreview() {
  const ref = createRef<CameraHandle>();
  render(<camera.Preview ref={ref} isFlashOn onReady={jest.fn()} onError={jest.fn()} />);
  return ref;
}

test('reads the permission without a prompt', async () => {
  expect(await camera.hasPermission()).toBe(false);
});

test('resolves the answer to the prompt', async () => {
  expect(await camera.requestPermission()).toBe(true);
});

test('uses the back camera with the chosen flash', () => {
  renderPreview();

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({ facing: 'back', flash: 'on' });
});

test('resolves the URI of the picture', async () => {
  mockTakePicture.mockResolvedValue({ uri: 'file:///cache/Camera/1.jpg' });

  expect(await renderPreview().current?.takePicture()).toBe('file:///cache/Camera/1.jpg');
});

test('rejects when the camera returns no picture', async () => {
  mockTakePicture.mockResolvedValue(undefined);

  await expect(renderPreview().current?.takePicture()).rejects.toThrow('no picture');
});
