import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '@/services/types';

import { createPermission } from './permissions';

function CameraPreview({ ref, isFlashOn, onReady, onError }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!viewRef.current) throw new Error('takePicture was called on an unmounted CameraView.');
      return (await viewRef.current.takePictureAsync({ quality: 0.9 })).uri;
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      flash={isFlashOn ? 'on' : 'off'}
      // The app is portrait only; without this, iOS saves a landscape photo on its side.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const deviceCamera: Camera = {
  ...createPermission(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  Preview: CameraPreview,
};
