import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  usePhotoOutput,
  VisionCamera,
  type CameraDevice,
} from 'react-native-vision-camera';

import type { Camera, ViewfinderProps } from '../interfaces/Camera';
import { convertPathToUri } from './fileUri';

interface CameraSessionProps extends Omit<ViewfinderProps, 'facing'> {
  device: CameraDevice;
  canFlip: boolean;
}

function CameraSession({
  ref,
  device,
  canFlip,
  isActive,
  onReady,
  onUnavailable,
}: CameraSessionProps) {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const { hasFlash } = device;

  useImperativeHandle(ref, () => ({
    async capturePhoto(flashMode) {
      // The library throws when flashMode is 'on' and the device has no flash.
      const settings = { flashMode: hasFlash ? flashMode : 'off' };
      const { filePath } = await photoOutput.capturePhotoToFile(settings, {});
      // Android's resizer ignores the EXIF orientation of a path without a scheme.
      return convertPathToUri(filePath);
    },
  }));

  function handleStarted() {
    onReady({ hasFlash, canFlip });
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // Android's default surface ignores the parent's rounded corners and the screen's fade.
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={handleStarted}
      onError={onUnavailable}
    />
  );
}

/** `useCameraDevice` is unsuitable: it returns undefined both while loading and with no camera. */
async function loadCameraDevices(): Promise<CameraDevice[]> {
  const factory = await VisionCamera.createDeviceFactory();
  const candidates = [factory.getDefaultCamera('back'), factory.getDefaultCamera('front')];
  const devices = candidates.filter(device => device !== undefined);
  if (devices.length === 0) {
    throw new Error('No camera device has position back or front');
  }
  return devices;
}

function Viewfinder({ facing, ...sessionProps }: ViewfinderProps) {
  const [devices, setDevices] = useState<CameraDevice[]>([]);
  const reportUnavailable = useEffectEvent(sessionProps.onUnavailable);

  useEffect(() => {
    loadCameraDevices().then(setDevices, reportUnavailable);
  }, []);

  const device = devices.find(({ position }) => position === facing) ?? devices[0];
  if (device === undefined) {
    return null;
  }
  // The key starts a session for each device, so that onReady reports that device's flash.
  return (
    <CameraSession key={device.id} device={device} canFlip={devices.length > 1} {...sessionProps} />
  );
}

async function requestPermission(): Promise<boolean> {
  return (
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    (await VisionCamera.requestCameraPermission())
  );
}

export const camera: Camera = { requestPermission, Viewfinder };
