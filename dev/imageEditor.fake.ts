import { FULL_CROP, limitLongEdge, rotateSize, toPixelRectangle } from '@/domain/imageGeometry';
import type { FileStore } from '@/services/fileStore';
import type { ImageEditor } from '@/services/imageEditor';

const SOURCE_SIZE = { width: 3000, height: 4000 };

/** Copies the bytes unchanged, and reports the size that the edits give a 3000 x 4000 photo. */
export function createFakeImageEditor(fileStore: FileStore): ImageEditor {
  return {
    async edit(uri, { rotation = 0, crop = FULL_CROP, maxLongEdge, format = 'jpeg' } = {}) {
      const outputUri = fileStore.createTemporaryUri(`edited.${format}`);
      await fileStore.copy(uri, outputUri);
      const croppedSize = toPixelRectangle(crop, rotateSize(SOURCE_SIZE, rotation));
      return { uri: outputUri, ...limitLongEdge(croppedSize, maxLongEdge) };
    },
  };
}
