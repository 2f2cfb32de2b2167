import fc from 'fast-check';

import { FULL_CROP, rotateSize, toPixelRectangle } from '@/domain/imageGeometry';
import type { PageEdits } from '@/domain/scanPage';

import {
  type CropEdge,
  MIN_CROP_FRACTION,
  moveCropEdges,
  rotateClockwise,
  translateCrop,
} from './cropGeometry';

const PARAMETERS = { seed: 20270111, numRuns: 500 };
const TOLERANCE = 1e-9;

type Gesture = (edits: PageEdits) => PageEdits;

const distance = fc.double({ min: -2, max: 2, noNaN: true });
const offsets = fc.record({ x: distance, y: distance });
const edgeLists = fc.subarray<CropEdge>(['top', 'right', 'bottom', 'left'], { maxLength: 2 });
const gestures = fc.oneof(
  fc.constant<Gesture>(rotateClockwise),
  offsets.map((offset): Gesture => (edits) => ({
    ...edits,
    crop: translateCrop(edits.crop, offset),
  })),
  fc.tuple(edgeLists, offsets).map(([edges, offset]): Gesture => (edits) => ({
    ...edits,
    crop: moveCropEdges(edits.crop, edges, offset),
  })),
);
const reachableEdits = fc
  .array(gestures, { maxLength: 30 })
  .map((list) =>
    list.reduce<PageEdits>((edits, apply) => apply(edits), { rotation: 0, crop: FULL_CROP }),
  );
const edgeLength = fc.integer({ min: 1, max: 8000 });
const imageSizes = fc.record({ width: edgeLength, height: edgeLength });

test('the crop stays inside the image after any drags and rotations', () => {
  fc.assert(
    fc.property(reachableEdits, ({ crop }) => {
      expect(Math.min(crop.x, crop.y)).toBeGreaterThanOrEqual(-TOLERANCE);
      expect(Math.max(crop.x + crop.width, crop.y + crop.height)).toBeLessThanOrEqual(
        1 + TOLERANCE,
      );
    }),
    PARAMETERS,
  );
});

test('the crop never shrinks below the minimum', () => {
  fc.assert(
    fc.property(reachableEdits, ({ crop }) => {
      expect(Math.min(crop.width, crop.height)).toBeGreaterThanOrEqual(
        MIN_CROP_FRACTION - TOLERANCE,
      );
    }),
    PARAMETERS,
  );
});

test('the pixel rectangle is a non-empty integer area inside the image at every rotation', () => {
  fc.assert(
    fc.property(reachableEdits, imageSizes, ({ crop, rotation }, imageSize) => {
      const rotatedSize = rotateSize(imageSize, rotation);
      const { x, y, width, height } = toPixelRectangle(crop, rotatedSize);

      expect([x, y, width, height].every(Number.isInteger)).toBe(true);
      expect(Math.min(x, y, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
      expect(x + width).toBeLessThanOrEqual(rotatedSize.width);
      expect(y + height).toBeLessThanOrEqual(rotatedSize.height);
    }),
    PARAMETERS,
  );
});

test('four quarter turns restore the crop', () => {
  fc.assert(
    fc.property(reachableEdits, (edits) => {
      const turned = rotateClockwise(rotateClockwise(rotateClockwise(rotateClockwise(edits))));

      expect(turned).toEqual({
        rotation: edits.rotation,
        crop: {
          ...edits.crop,
          x: expect.closeTo(edits.crop.x, 9),
          y: expect.closeTo(edits.crop.y, 9),
        },
      });
    }),
    PARAMETERS,
  );
});

test('a quarter turn moves a top left crop to the top right', () => {
  const crop = { x: 0, y: 0, width: 0.5, height: 0.25 };

  expect(rotateClockwise({ rotation: 0, crop })).toEqual({
    rotation: 90,
    crop: { x: 0.75, y: 0, width: 0.25, height: 0.5 },
  });
});

test('dragging a corner leaves the opposite corner where it is', () => {
  expect(moveCropEdges(FULL_CROP, ['top', 'left'], { x: 0.25, y: 0.5 })).toEqual({
    x: 0.25,
    y: 0.5,
    width: 0.75,
    height: 0.5,
  });
});
