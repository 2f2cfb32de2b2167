import { clamp, type Rectangle, type Rotation } from '@/domain/imageGeometry';
import type { PageEdits } from '@/domain/scanPage';

/** The smallest width or height of a crop, as a fraction of the image. */
export const MIN_CROP_FRACTION = 0.15;

export type CropEdge = 'top' | 'right' | 'bottom' | 'left';

export interface Offset {
  x: number;
  y: number;
}

/** Moves `edges` by `offset`. All values are fractions of the image, and the crop stays inside it. */
export function moveCropEdges(
  crop: Rectangle,
  edges: readonly CropEdge[],
  offset: Offset,
): Rectangle {
  let left = crop.x;
  let top = crop.y;
  let right = crop.x + crop.width;
  let bottom = crop.y + crop.height;

  if (edges.includes('left'))
    left = clamp(left + offset.x, 0, Math.max(0, right - MIN_CROP_FRACTION));
  if (edges.includes('top'))
    top = clamp(top + offset.y, 0, Math.max(0, bottom - MIN_CROP_FRACTION));
  if (edges.includes('right')) right = clamp(right + offset.x, left + MIN_CROP_FRACTION, 1);
  if (edges.includes('bottom')) bottom = clamp(bottom + offset.y, top + MIN_CROP_FRACTION, 1);

  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Moves the whole crop by `offset`, as far as the image allows. */
export function translateCrop(crop: Rectangle, offset: Offset): Rectangle {
  return {
    ...crop,
    x: clamp(crop.x + offset.x, 0, 1 - crop.width),
    y: clamp(crop.y + offset.y, 0, 1 - crop.height),
  };
}

const NEXT_ROTATION: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };

/** Adds a quarter turn clockwise. The crop keeps covering the same part of the page. */
export function rotateClockwise({ rotation, crop }: PageEdits): PageEdits {
  return {
    rotation: NEXT_ROTATION[rotation],
    crop: {
      x: Math.max(0, 1 - crop.y - crop.height),
      y: crop.x,
      width: crop.height,
      height: crop.width,
    },
  };
}
