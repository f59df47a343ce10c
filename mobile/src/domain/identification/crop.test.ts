import fc from 'fast-check';

import { clampCropView, getCropRectangle, WHOLE_PHOTO_VIEW, zoomCropView } from './crop';

const LANDSCAPE = { width: 1280, height: 640 };

const photos = fc.record({
  width: fc.integer({ min: 1, max: 1280 }),
  height: fc.integer({ min: 1, max: 1280 }),
});
const offsets = fc.double({ min: -5, max: 5, noNaN: true });
const views = fc.record({
  zoom: fc.double({ min: 0.1, max: 9, noNaN: true }),
  offsetX: offsets,
  offsetY: offsets,
});

test('the initial view keeps the whole photo, unpadded', () => {
  fc.assert(
    fc.property(photos, (photo) => {
      expect(getCropRectangle(WHOLE_PHOTO_VIEW, photo)).toEqual({
        originX: 0,
        originY: 0,
        ...photo,
      });
    }),
  );
});

test('the rectangle never leaves the photo', () => {
  fc.assert(
    fc.property(photos, views, (photo, view) => {
      const { originX, originY, width, height } = getCropRectangle(
        clampCropView(view, photo),
        photo,
      );

      expect(Math.min(originX, originY)).toBeGreaterThanOrEqual(0);
      expect(originX + width).toBeLessThanOrEqual(photo.width);
      expect(originY + height).toBeLessThanOrEqual(photo.height);
    }),
  );
});

test('zooming in crops to the center', () => {
  const view = zoomCropView(WHOLE_PHOTO_VIEW, 2, LANDSCAPE);

  expect(getCropRectangle(view, LANDSCAPE)).toEqual({
    originX: 320,
    originY: 0,
    width: 640,
    height: 640,
  });
});

test('dragging the photo to the right reveals its left part', () => {
  const view = clampCropView({ zoom: 2, offsetX: 0.25, offsetY: 0 }, LANDSCAPE);

  expect(getCropRectangle(view, LANDSCAPE).originX).toBe(160);
});
