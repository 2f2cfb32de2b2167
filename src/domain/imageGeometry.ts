export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** Degrees clockwise. */
export type Rotation = 0 | 90 | 180 | 270;

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function rotateSize(size: Size, rotation: Rotation): Size {
  const isSideways = rotation === 90 || rotation === 270;
  return isSideways
    ? { width: size.height, height: size.width }
    : { width: size.width, height: size.height };
}

/** Converts `crop`, in fractions of the image, to at least one whole pixel inside `imageSize`. */
export function toPixelRectangle(crop: Rectangle, imageSize: Size): Rectangle {
  const x = clamp(Math.round(crop.x * imageSize.width), 0, imageSize.width - 1);
  const y = clamp(Math.round(crop.y * imageSize.height), 0, imageSize.height - 1);
  return {
    x,
    y,
    width: clamp(Math.round(crop.width * imageSize.width), 1, imageSize.width - x),
    height: clamp(Math.round(crop.height * imageSize.height), 1, imageSize.height - y),
  };
}

/** Scales `size` down to `maxLongEdge`, and never up. */
export function limitLongEdge(size: Size, maxLongEdge = Infinity): Size {
  const scale = Math.min(1, maxLongEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Returns the largest size with the aspect ratio of `size` that fits inside `bounds`. */
export function fitInside(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

export const FULL_CROP: Rectangle = { x: 0, y: 0, width: 1, height: 1 };
