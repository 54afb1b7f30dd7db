import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import type { ViewfinderHandle } from './camera';
import { nativeCamera } from './nativeCamera';

test('takePhoto returns the URI of the captured picture', async () => {
  const picture = {
    uri: 'file:///cache/camera.jpg',
    width: 4032,
    height: 3024,
    format: 'jpg',
  } as const;
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture);
  const ref = createRef<ViewfinderHandle>();
  render(
    <nativeCamera.Viewfinder ref={ref} facing="back" onReady={jest.fn()} onError={jest.fn()} />,
  );

  expect(await ref.current?.takePhoto()).toBe(picture.uri);
});
