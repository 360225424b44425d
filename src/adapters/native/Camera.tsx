import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraProps } from '../camera';

export function NativeCamera({ ref, facing, onReady, onError }: CameraProps) {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!view.current) throw new Error('the camera view is not mounted');
      return (await view.current.takePictureAsync()).uri;
    },
  }));
  return (
    <CameraView
      ref={view}
      facing={facing}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
