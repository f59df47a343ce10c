import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import type { CameraHandle } from '@/services/types';

import { deviceCamera } from './camera';

function renderPreview(isFlashOn = false) {
  const props = { ref: createRef<CameraHandle>(), onReady: jest.fn(), onError: jest.fn() };
  render(<deviceCamera.Preview isFlashOn={isFlashOn} {...props} />);
  return { ...props, view: screen.UNSAFE_getByType(CameraView) };
}

test('takePicture resolves to the URI of the capture', async () => {
  const { ref, view } = renderPreview();
  jest.spyOn(view.instance, 'takePictureAsync').mockResolvedValue({ uri: 'file:///cache/a.jpg' });

  expect(await ref.current.takePicture()).toBe('file:///cache/a.jpg');
});

test('takePicture rejects after the preview has unmounted', async () => {
  const handle = renderPreview().ref.current;
  screen.unmount();

  await expect(handle.takePicture()).rejects.toThrow('unmounted');
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('isFlashOn %s sets the flash mode %s', (isFlashOn, flash) => {
  expect(renderPreview(isFlashOn).view.props.flash).toBe(flash);
});

test('a capture follows the phone’s orientation', () => {
  expect(renderPreview().view.props.responsiveOrientationWhenOrientationLocked).toBe(true);
});

test('a native mount error reaches onError', () => {
  const { view, onError } = renderPreview();

  view.props.onMountError({ message: 'Camera in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});
