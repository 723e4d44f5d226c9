import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';

import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  usePhotoOutput: jest.fn(),
  VisionCamera: { createDeviceFactory: jest.fn(), requestCameraPermission: jest.fn() },
}));

const BACK_DEVICE = { id: '0', position: 'back', hasFlash: true };
const FRONT_DEVICE = { id: '1', position: 'front', hasFlash: false };
const capturePhotoToFile = jest.fn();

async function renderViewfinder({ devices = [BACK_DEVICE, FRONT_DEVICE], facing = 'back' } = {}) {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: position => devices.find(device => device.position === position),
  });
  const props = {
    ref: createRef(),
    facing,
    isActive: true,
    onReady: jest.fn(),
    onUnavailable: jest.fn(),
  };
  await renderAsync(<camera.Viewfinder {...props} />);
  return props;
}

beforeEach(() => {
  jest.clearAllMocks();
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  capturePhotoToFile.mockResolvedValue({ filePath: '/cache/photo.jpg' });
});

describe('requestPermission', () => {
  test('does not prompt when already authorized', async () => {
    VisionCamera.cameraPermissionStatus = 'authorized';

    await expect(camera.requestPermission()).resolves.toBe(true);

    expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  });

  test.each([true, false])('resolves with the prompt result %s', async isGranted => {
    VisionCamera.cameraPermissionStatus = 'not-determined';
    VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

    await expect(camera.requestPermission()).resolves.toBe(isGranted);
  });
});

describe('Viewfinder', () => {
  test('reports its capabilities when the session starts', async () => {
    const { onReady } = await renderViewfinder();

    fireEvent(screen.UNSAFE_getByType(Camera), 'started');

    expect(onReady.mock.calls).toEqual([[{ hasFlash: true, canFlip: true }]]);
  });

  test('reports the capabilities of the other device after a flip', async () => {
    const props = await renderViewfinder();

    await screen.rerenderAsync(<camera.Viewfinder {...props} facing="front" />);
    fireEvent(screen.UNSAFE_getByType(Camera), 'started');

    expect(props.onReady.mock.calls).toEqual([[{ hasFlash: false, canFlip: true }]]);
  });

  test('uses the front camera when it is the only one', async () => {
    const { onReady } = await renderViewfinder({ devices: [FRONT_DEVICE] });

    fireEvent(screen.UNSAFE_getByType(Camera), 'started');

    expect(onReady.mock.calls).toEqual([[{ hasFlash: false, canFlip: false }]]);
  });

  test('is unavailable without a camera', async () => {
    const { onUnavailable } = await renderViewfinder({ devices: [] });

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('is unavailable after a session error', async () => {
    const { onUnavailable } = await renderViewfinder();

    fireEvent(screen.UNSAFE_getByType(Camera), 'error', new Error('Camera is in use'));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  test('resolves a capture with a file URI', async () => {
    const { ref } = await renderViewfinder();

    await expect(ref.current.capturePhoto('auto')).resolves.toBe('file:///cache/photo.jpg');
  });

  test.each([
    ['back', 'on'],
    ['front', 'off'],
  ])('requests the flash only if the %s camera has one', async (facing, flashMode) => {
    const { ref } = await renderViewfinder({ facing });

    await ref.current.capturePhoto('on');

    expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode }, {});
  });
});
