import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '../time/dateTime';
import { findActiveWindow, findSkyEvents, getBiteWindows, type SkyEvents } from './solunar';

const NO_EVENTS: SkyEvents = {
  sunrises: [],
  sunsets: [],
  moonrises: [],
  moonsets: [],
  upperTransits: [],
  lowerTransits: [],
};

test('a transit is the centre of a major window of two hours', () => {
  expect(getBiteWindows({ ...NO_EVENTS, lowerTransits: [0] })).toEqual([
    { kind: 'major', start: -HOUR_MS, end: HOUR_MS },
  ]);
});

test('a moonrise is the centre of a minor window of one hour', () => {
  expect(getBiteWindows({ ...NO_EVENTS, moonrises: [0] })).toEqual([
    { kind: 'minor', start: -HOUR_MS / 2, end: HOUR_MS / 2 },
  ]);
});

test('a window includes its start and excludes its end', () => {
  const windows = getBiteWindows({ ...NO_EVENTS, upperTransits: [0] });

  expect(findActiveWindow(windows, -HOUR_MS)).toBe(windows[0]);
  expect(findActiveWindow(windows, HOUR_MS)).toBeUndefined();
});

test('a major window takes precedence over a minor one that started earlier', () => {
  const windows = getBiteWindows({ ...NO_EVENTS, moonrises: [0], upperTransits: [HOUR_MS] });

  expect(findActiveWindow(windows, 0)?.kind).toBe('major');
});

describe('over a week at any position and time', () => {
  const weeks = fc
    .record({
      lat: fc.integer({ min: -70, max: 70 }),
      lon: fc.integer({ min: -180, max: 180 }),
      start: fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2039, 0) }),
    })
    .map(({ start, ...position }) => findSkyEvents(position, { start, end: start + 7 * DAY_MS }));

  test('no transit is missed or repeated', () => {
    fc.assert(
      fc.property(weeks, ({ upperTransits, lowerTransits }) => {
        const transits = [...upperTransits, ...lowerTransits].sort(
          (first, second) => first - second,
        );
        const gapHours = transits.slice(1).map((time, index) => (time - transits[index]) / HOUR_MS);

        expect(Math.min(...gapHours)).toBeGreaterThan(12);
        expect(Math.max(...gapHours)).toBeLessThan(13);
      }),
      { numRuns: 40 },
    );
  });

  test.each([
    ['moonrises', 'moonsets'],
    ['sunrises', 'sunsets'],
  ] as const)('%s and %s alternate', (rises, sets) => {
    fc.assert(
      fc.property(weeks, (events) => {
        const sequence = [...events[rises], ...events[sets]]
          .sort((first, second) => first - second)
          .map((time) => (events[rises].includes(time) ? 'R' : 'S'));

        expect(sequence.join('')).not.toMatch(/RR|SS/);
      }),
      { numRuns: 40 },
    );
  });
});
