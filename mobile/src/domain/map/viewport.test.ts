import fc from 'fast-check';

import { IMPERIAL_UNITS, METRIC_UNITS } from '../units/presets';
import { getStartCamera, WORLD_CAMERA } from './centering';
import { getScaleBar, MAX_SCALE_BAR_WIDTH } from './scaleBar';
import { fromScreenPoint, getRenderArea, MAX_ZOOM, MIN_ZOOM, toScreenPoint } from './viewport';

const VIEWPORT = { center: { lat: 32.7712, lon: -79.8946 }, zoom: 12, width: 390, height: 700 };

function panViewport(dx) {
  return { ...VIEWPORT, center: fromScreenPoint(VIEWPORT, 195 + dx, 350) };
}

describe('render area', () => {
  const area = getRenderArea(VIEWPORT);

  test('is kept during a pan inside its margin', () => {
    expect(getRenderArea(panViewport(150), area)).toBe(area);
  });

  test('moves when a pan leaves it', () => {
    expect(getRenderArea(panViewport(250), area).left).toBeGreaterThan(area.left);
  });

  test('is replaced at another zoom level', () => {
    expect(getRenderArea({ ...VIEWPORT, zoom: 13.2 }, area).zoomLevel).toBe(13);
  });

  test('is kept when the map reports a zoom just under the requested one', () => {
    expect(getRenderArea({ ...VIEWPORT, zoom: 11.998 }, area)).toBe(area);
  });
});

test('a screen point survives the round trip across the antimeridian', () => {
  const viewport = { ...VIEWPORT, center: { lat: -16.8, lon: 179.99 } };

  expect(toScreenPoint(viewport, fromScreenPoint(viewport, 380, 20))).toEqual({
    x: expect.closeTo(380),
    y: expect.closeTo(20),
  });
});

describe('start camera', () => {
  const pin = { lat: 60, lon: 20 };

  test('prefers the own position', () => {
    expect(getStartCamera(VIEWPORT.center, pin, null).center).toEqual(VIEWPORT.center);
  });

  test('falls back to the newest pin', () => {
    expect(getStartCamera(null, pin, null).center).toEqual(pin);
  });

  test('is closer where the detailed map covers the position', () => {
    expect(getStartCamera(pin, null, { left: 0, top: 0, right: 1, bottom: 1 }).zoom).toBe(14);
  });

  test('shows the world when nothing is known', () => {
    expect(getStartCamera(null, null, null)).toBe(WORLD_CAMERA);
  });
});

describe('scale bar', () => {
  // At this latitude and zoom a point is 32.14 m.
  test.each([
    [METRIC_UNITS, '2 km', 62.2],
    [IMPERIAL_UNITS, '1 mi', 50.1],
  ])('in %s units is %s', (units, label, width) => {
    expect(getScaleBar(VIEWPORT, units)).toEqual({ label, width: expect.closeTo(width, 1) });
  });

  test('always shows a round length that fills 40% to 100% of MAX_SCALE_BAR_WIDTH', () => {
    const anyLatitude = fc.double({ min: -85, max: 85, noNaN: true });
    const anyZoom = fc.double({ min: MIN_ZOOM, max: MAX_ZOOM, noNaN: true });
    fc.assert(
      fc.property(
        anyLatitude,
        anyZoom,
        fc.constantFrom(METRIC_UNITS, IMPERIAL_UNITS),
        (lat, zoom, units) => {
          const { label, width } = getScaleBar({ center: { lat, lon: 0 }, zoom }, units);
          expect(label).toMatch(/^[125]0* (m|km|ft|mi)$/);
          expect(width / MAX_SCALE_BAR_WIDTH).toBeGreaterThanOrEqual(0.4);
          expect(width).toBeLessThanOrEqual(MAX_SCALE_BAR_WIDTH);
        },
      ),
    );
  });
});
