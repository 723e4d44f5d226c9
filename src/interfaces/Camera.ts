import type { ComponentType, Ref } from 'react';

export type CameraFacing = 'back' | 'front';
export type FlashMode = 'off' | 'auto' | 'on';

export interface CameraCapabilities {
  hasFlash: boolean;
  /** Whether the device also has a camera that faces the other way. */
  canFlip: boolean;
}

export interface ViewfinderHandle {
  /** Resolves with the URI of a temporary JPEG file. Valid only after `onReady`. */
  capturePhoto(flashMode: FlashMode): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: CameraFacing;
  isActive: boolean;
  onReady: (capabilities: CameraCapabilities) => void;
  /** Called when the device has no camera or the camera fails to start. */
  onUnavailable: (error: unknown) => void;
}

export interface Camera {
  /** Prompts if the system still allows it, and resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** The live image. It fills its parent and has no controls. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
