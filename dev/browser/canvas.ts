import type { Size } from '@/domain/imageGeometry';
import { JPEG_QUALITY } from '@/services/imageEditor';

export function createCanvasContext({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2d context for a canvas of ${width} x ${height}`);
  return context;
}

/** Returns the image as base64. */
export function encodeCanvas(canvas: HTMLCanvasElement, mimeType: string): string {
  const dataUri = canvas.toDataURL(mimeType, JPEG_QUALITY);
  return dataUri.slice(dataUri.indexOf(',') + 1);
}
