import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '@/services/camera';

function CameraPreview({ ref, isFlashOn, onReady, onError }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await viewRef.current?.takePictureAsync({ exif: false });
      if (!picture) throw new Error('takePictureAsync resolved no picture');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      flash={isFlashOn ? 'on' : 'off'}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export function createCamera(): Camera {
  return {
    hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
    Preview: CameraPreview,
  };
}
