import { useEffect, useImperativeHandle, type ComponentType } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import type { FakeAdapters } from '.';
import type { CameraProps } from '../../src/adapters/camera';

export function createFakeCamera({
  images,
  permissions,
}: FakeAdapters): ComponentType<CameraProps> {
  return function FakeCamera({ ref, onReady }) {
    permissions.assertGranted('camera');
    useEffect(onReady, [onReady]);
    useImperativeHandle(ref, () => ({ takePicture: async () => images.createTemporaryImage() }));
    return (
      <Svg width="100%" height="100%" viewBox="0 0 240 240" aria-hidden>
        <Rect width={240} height={240} fill="#D3E7DF" />
        <Circle cx={120} cy={96} r={48} fill="#9C6644" />
        <Circle cx={120} cy={256} r={102} fill="#0B6B5A" />
      </Svg>
    );
  };
}
