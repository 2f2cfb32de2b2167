import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Resolves the URI of a temporary JPEG. Call it only after `onReady`. */
  takePicture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isFlashOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it, and resolves whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
