import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { FULL_CROP, limitLongEdge, toPixelRectangle } from '@/domain/imageGeometry';
import { type ImageEditor, JPEG_QUALITY } from '@/services/imageEditor';

export function createImageEditor(): ImageEditor {
  return {
    async edit(uri, { rotation = 0, crop = FULL_CROP, maxLongEdge, format = 'jpeg' } = {}) {
      // Each shared object holds a decoded bitmap, too large to leave to the garbage collector.
      const sharedObjects: { release(): void }[] = [];
      try {
        const context = ImageManipulator.manipulate(uri);
        sharedObjects.push(context);
        if (rotation !== 0) context.rotate(rotation);

        // The library does not check a crop against the image, so it is clamped to the rendered size.
        const rotatedImage = await context.renderAsync();
        sharedObjects.push(rotatedImage);
        const { x, y, width, height } = toPixelRectangle(crop, rotatedImage);
        context.crop({ originX: x, originY: y, width, height });

        const outputSize = limitLongEdge({ width, height }, maxLongEdge);
        if (width >= height && outputSize.width < width)
          context.resize({ width: outputSize.width });
        if (width < height && outputSize.height < height)
          context.resize({ height: outputSize.height });

        const outputImage = await context.renderAsync();
        sharedObjects.push(outputImage);
        return await outputImage.saveAsync({
          format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
          compress: JPEG_QUALITY,
        });
      } finally {
        sharedObjects.forEach((sharedObject) => sharedObject.release());
      }
    },
  };
}
