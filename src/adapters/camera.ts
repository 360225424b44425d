import type { Ref } from 'react';

export interface CameraHandle {
  /** Returns a temporary URI. Rejects until `onReady` has been called. */
  takePicture: () => Promise<string>;
}

/** A viewfinder that fills its parent. It needs the camera permission. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  onReady: () => void;
  onError: () => void;
}
