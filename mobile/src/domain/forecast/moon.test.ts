import fc from 'fast-check';
import { getMoonIllumination } from 'suncalc';

import { DAY_MS } from '../time/dateTime';
import { getMoon, getTypicalIllumination, MOON_PHASES } from './moon';

/** A total solar eclipse. */
const NEW_MOON = Date.parse('2024-04-08T18:21:00Z');

test('the moon is new and unlit at a solar eclipse', () => {
  expect(getMoon(NEW_MOON)).toEqual({ phase: 'new', illumination: 0 });
});

test('the moon is full and wholly lit at a lunar eclipse', () => {
  expect(getMoon(Date.parse('2025-03-14T06:59:00Z'))).toEqual({ phase: 'full', illumination: 100 });
});

test('a lunar month passes through the eight phases in order', () => {
  const phases = Array.from({ length: 29 }, (_, day) => getMoon(NEW_MOON + day * DAY_MS).phase);

  expect([...new Set(phases)]).toEqual(MOON_PHASES);
});

test('typical illumination peaks at the full moon', () => {
  expect(MOON_PHASES.map(getTypicalIllumination)).toEqual([0, 15, 50, 85, 100, 85, 50, 15]);
});

test('the phase is the one that suncalc gives within two hours', () => {
  const getReferencePhase = (epochMs) =>
    MOON_PHASES[Math.round(getMoonIllumination(new Date(epochMs)).phase * 8) % 8];
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(1950, 0), max: Date.UTC(2060, 0) }), (epochMs) => {
      const nearbyPhases = [-7_200_000, 7_200_000].map((shiftMs) =>
        getReferencePhase(epochMs + shiftMs),
      );

      expect(nearbyPhases).toContain(getMoon(epochMs).phase);
    }),
    { numRuns: 5000 },
  );
});
