import { useImperativeHandle, type CSSProperties } from 'react';

import type { Camera, CameraFacing, ViewfinderProps } from '../../src/interfaces/Camera';
import backSceneUrl from './cameraScenes/back.svg';
import frontSceneUrl from './cameraScenes/front.svg';
import { encodeJpeg } from './encodeJpeg';

const SCENE_URLS: Record<CameraFacing, string> = { back: backSceneUrl, front: frontSceneUrl };
const PHOTO_SIZE = { width: 1800, height: 2400 };

async function captureScene(facing: CameraFacing): Promise<string> {
  const image = new Image();
  image.src = SCENE_URLS[facing];
  await image.decode();
  return URL.createObjectURL(await encodeJpeg(image, PHOTO_SIZE));
}

function Viewfinder({ ref, facing, onReady }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ capturePhoto: () => captureScene(facing) }), [facing]);

  return (
    <img
      alt=""
      src={SCENE_URLS[facing]}
      onLoad={() => onReady({ hasFlash: facing === 'back', canFlip: true })}
      style={VIEWFINDER_STYLE}
    />
  );
}

/** Shows a drawn scene for each facing, and captures it as a real JPEG. */
export function createBrowserCamera(isPermissionGranted: boolean): Camera {
  return { requestPermission: () => Promise.resolve(isPermissionGranted), Viewfinder };
}

const VIEWFINDER_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
