import sharp from 'sharp';

import { FULL_CROP, limitLongEdge, rotateSize, toPixelRectangle } from '@/domain/imageGeometry';
import type { FileStore } from '@/services/fileStore';
import { type ImageEditor, JPEG_QUALITY } from '@/services/imageEditor';

/** Edits real pixels with sharp, in any file store. */
export function createNodeImageEditor(fileStore: FileStore): ImageEditor {
  return {
    async edit(uri, { rotation = 0, crop = FULL_CROP, maxLongEdge, format = 'jpeg' } = {}) {
      const upright = await sharp(await fileStore.readBytes(uri))
        .autoOrient()
        .raw()
        .toBuffer({ resolveWithObject: true });
      const { x, y, width, height } = toPixelRectangle(crop, rotateSize(upright.info, rotation));
      const outputSize = limitLongEdge({ width, height }, maxLongEdge);

      const image = sharp(upright.data, { raw: upright.info })
        .rotate(rotation)
        .extract({ left: x, top: y, width, height })
        .resize({ ...outputSize, fit: 'fill' });
      const encoded =
        format === 'png'
          ? image.png()
          : image.flatten({ background: 'white' }).jpeg({ quality: JPEG_QUALITY * 100 });

      const outputUri = fileStore.createTemporaryUri(`edited.${format}`);
      await fileStore.write(outputUri, await encoded.toBuffer());
      return { uri: outputUri, ...outputSize };
    },
  };
}
