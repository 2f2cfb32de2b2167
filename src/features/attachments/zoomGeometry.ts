import type { Size } from '@/domain/imageGeometry';

export const MAX_ZOOM_SCALE = 6;

export interface Point {
  x: number;
  y: number;
}

/** The content is scaled about the center of the viewport, then moved by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Moves the content by `offset`, as far as it still covers the viewport. */
export function panZoom({ scale, x, y }: Zoom, offset: Point, viewport: Size): Zoom {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    scale,
    x: Math.min(Math.max(x + offset.x, -maxX), maxX),
    y: Math.min(Math.max(y + offset.y, -maxY), maxY),
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focus` where it is. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (zoom.x + viewport.width / 2 - focus.x) * growth,
    y: (zoom.y + viewport.height / 2 - focus.y) * growth,
  };
  return panZoom({ ...zoom, scale }, offset, viewport);
}
