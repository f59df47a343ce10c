import fc from 'fast-check';

import { IMPERIAL_UNITS, METRIC_UNITS } from '../units/presets';
import { listSpecies } from './speciesLibrary';
import { buildSizeScale } from './speciesSize';

const BASS = { minLengthCm: 30, maxLengthCm: 60 };

it('places the range and the best length on a round scale', () => {
  expect(buildSizeScale(BASS, 48, METRIC_UNITS)).toMatchObject({
    rangeLabel: '30–60 cm',
    endLabel: '80',
    rangeStart: 0.375,
    rangeEnd: 0.75,
    bestPosition: 0.6,
  });
});

it('shows whole inches in imperial units', () => {
  expect(buildSizeScale(BASS, null, IMPERIAL_UNITS).rangeLabel).toBe('12–24 in');
});

it('keeps a decimal for a small fish, whose range would round to one number', () => {
  const minnow = { minLengthCm: 4, maxLengthCm: 6 };

  expect(buildSizeScale(minnow, null, IMPERIAL_UNITS).rangeLabel).toBe('1.6–2.4 in');
});

it('drops ticks that a very long best length squeezes together', () => {
  expect(buildSizeScale(BASS, 400, METRIC_UNITS).ticks).toEqual([{ label: '60', position: 0.15 }]);
});

it('keeps the range and any valid best length on the scale', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...listSpecies()),
      fc.double({ min: 0, max: 500, noNaN: true }),
      fc.constantFrom(METRIC_UNITS, IMPERIAL_UNITS),
      (species, bestLengthCm, units) => {
        const scale = buildSizeScale(species, bestLengthCm, units);

        expect(scale.rangeStart).toBeLessThan(scale.rangeEnd);
        expect(Math.max(scale.rangeEnd, scale.bestPosition)).toBeLessThanOrEqual(1);
      },
    ),
  );
});
