import { FULL_CROP, limitLongEdge, rotateSize, toPixelRectangle } from '@/domain/imageGeometry';
import type { FileStore } from '@/services/fileStore';
import type { ImageEditor } from '@/services/imageEditor';

import { decodeBase64 } from '../base64';
import { createCanvasContext, encodeCanvas } from './canvas';

/** Edits real pixels on a canvas. Chromium cannot decode HEIC. */
export function createBrowserImageEditor(fileStore: FileStore): ImageEditor {
  return {
    async edit(uri, { rotation = 0, crop = FULL_CROP, maxLongEdge, format = 'jpeg' } = {}) {
      const bytes = await fileStore.readBytes(uri);
      const bitmap = await createImageBitmap(new Blob([bytes.slice()]));
      const rotatedSize = rotateSize(bitmap, rotation);
      const area = toPixelRectangle(crop, rotatedSize);
      const outputSize = limitLongEdge(area, maxLongEdge);

      const context = createCanvasContext(outputSize);
      context.imageSmoothingQuality = 'high';
      context.scale(outputSize.width / area.width, outputSize.height / area.height);
      context.translate(rotatedSize.width / 2 - area.x, rotatedSize.height / 2 - area.y);
      context.rotate((rotation * Math.PI) / 180);
      context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
      bitmap.close();

      const outputUri = fileStore.createTemporaryUri(`edited.${format}`);
      await fileStore.write(
        outputUri,
        decodeBase64(encodeCanvas(context.canvas, `image/${format}`)),
      );
      return { uri: outputUri, ...outputSize };
    },
  };
}
