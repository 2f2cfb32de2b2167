import type { Rectangle, Rotation, Size } from '@/domain/imageGeometry';

export const JPEG_QUALITY = 0.85;

/** Applied in this order, after the EXIF orientation. */
export interface ImageEdits {
  rotation?: Rotation;
  /** In fractions (0 to 1) of the rotated image. */
  crop?: Rectangle;
  /** In pixels. A smaller image is not enlarged. */
  maxLongEdge?: number;
  /** Defaults to `jpeg`, which has no transparency. */
  format?: 'jpeg' | 'png';
}

export interface EditedImage extends Size {
  /** A temporary file with an ASCII name, which the caller moves or removes. */
  uri: string;
}

export interface ImageEditor {
  /** Writes an upright copy of the image at `uri` without its metadata. Rejects if it cannot be decoded. */
  edit(uri: string, edits?: ImageEdits): Promise<EditedImage>;
}
