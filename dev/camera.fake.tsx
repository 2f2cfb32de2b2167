import { useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from '@/services/camera';
import type { FileStore } from '@/services/fileStore';

import { decodeBase64, encodeBase64 } from './base64';
import { createModeControl, type ModeControl } from './modeControl';
import { SAMPLE_JPEG } from './sampleJpeg';

type FakeCamera = Camera & ModeControl<'granted' | 'denied' | 'unavailable'>;

/** `renderFrame` returns the base64 JPEG that the preview shows before picture `pictureIndex`. */
export function createFakeCamera(
  fileStore: FileStore,
  renderFrame: (pictureIndex: number) => string = () => encodeBase64(SAMPLE_JPEG),
): FakeCamera {
  const modeControl = createModeControl(['granted', 'denied', 'unavailable']);
  let pictureCount = 0;
  const renderNextFrame = () => renderFrame(pictureCount);

  async function savePicture(frame: string): Promise<string> {
    const uri = fileStore.createTemporaryUri('picture.jpg');
    await fileStore.write(uri, decodeBase64(frame));
    pictureCount += 1;
    return uri;
  }

  function FakeCameraPreview({ ref, onReady, onError }: CameraPreviewProps) {
    const [frame, setFrame] = useState(renderNextFrame);

    useEffect(
      () => (modeControl.getMode() === 'unavailable' ? onError() : onReady()),
      [onError, onReady],
    );
    useImperativeHandle(ref, () => ({
      async takePicture() {
        const uri = await savePicture(frame);
        setFrame(renderNextFrame());
        return uri;
      },
    }));

    return (
      <Image source={{ uri: `data:image/jpeg;base64,${frame}` }} style={StyleSheet.absoluteFill} />
    );
  }

  return {
    ...modeControl,
    hasPermission: async () => modeControl.getMode() !== 'denied',
    requestPermission: async () => modeControl.getMode() !== 'denied',
    Preview: FakeCameraPreview,
  };
}
