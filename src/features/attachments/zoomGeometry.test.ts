import { MAX_ZOOM_SCALE, NO_ZOOM, panZoom, scaleZoom } from './zoomGeometry';

const viewport = { width: 400, height: 600 };
const topLeft = { x: 0, y: 0 };

test('zooming in on a corner keeps that corner in view', () => {
  expect(scaleZoom(NO_ZOOM, 2, topLeft, viewport)).toEqual({ scale: 2, x: 200, y: 300 });
});

test('the scale stops at its maximum', () => {
  expect(scaleZoom(NO_ZOOM, 100, topLeft, viewport).scale).toBe(MAX_ZOOM_SCALE);
});

test('zooming all the way out centers the image', () => {
  expect(scaleZoom({ scale: 2, x: 200, y: 300 }, 0.1, topLeft, viewport)).toEqual(NO_ZOOM);
});

test('a pan stops at the edge of the image', () => {
  expect(panZoom({ scale: 2, x: 0, y: 0 }, { x: -999, y: 50 }, viewport)).toEqual({
    scale: 2,
    x: -200,
    y: 50,
  });
});
