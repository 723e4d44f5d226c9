import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type {
  Camera,
  CameraCapabilities,
  CameraFacing,
  FlashMode,
  ViewfinderProps,
} from '../../src/interfaces/Camera';

/** Captures resolve with `fake://camera/1.jpg`, `fake://camera/2.jpg` and so on. */
export class FakeCamera implements Camera {
  isPermissionGranted = true;
  isAvailable = true;
  capabilities: CameraCapabilities = { hasFlash: true, canFlip: true };
  readonly captures: { facing: CameraFacing; flashMode: FlashMode }[] = [];
  readonly Viewfinder = createViewfinder(this);

  async requestPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async capturePhoto(facing: CameraFacing, flashMode: FlashMode): Promise<string> {
    this.captures.push({ facing, flashMode });
    return `fake://camera/${this.captures.length}.jpg`;
  }
}

function createViewfinder(camera: FakeCamera) {
  return function FakeViewfinder({ ref, facing, onReady, onUnavailable }: ViewfinderProps): null {
    const reportStatus = useEffectEvent(() =>
      camera.isAvailable
        ? onReady(camera.capabilities)
        : onUnavailable(new Error('isAvailable is false')),
    );

    useEffect(() => {
      reportStatus();
    }, [facing]);
    useImperativeHandle(ref, () => ({
      capturePhoto: flashMode => camera.capturePhoto(facing, flashMode),
    }));

    return null;
  };
}
