import fc from 'fast-check';

import { createCatchFields } from '../../../tests/support/catchFields';
import { toLocationInput } from '../geo/locationInput';
import type { Photo } from '../photo/photo';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/dateTime';
import { IMPERIAL_UNITS, METRIC_UNITS } from '../units/presets';
import type { Units } from '../units/units';
import type { Catch, CatchFields } from './catch';
import {
  acceptPhotoOffer,
  type CatchFormValues,
  createCatchSchema,
  getChangedFields,
  hasOpenPhotoOffer,
  mayLoseWeather,
  replacePhoto,
  toCatchFormValues,
} from './catchForm';
import type { Snapshot } from './snapshot';

const NOW = Date.parse('2027-05-11T11:41:00Z');
const CHARLESTON = { lat: 32.7712, lon: -79.8946 };
const SYDNEY = { lat: -33.8523, lon: 151.2108 };

function parseEdit(
  stored: Partial<CatchFields>,
  edits: Partial<CatchFormValues>,
  units: Units = METRIC_UNITS,
) {
  const original = { ...createCatchFields(stored), timeZone: 'America/New_York' } as Catch;
  const context = { units, now: NOW, original };
  const values = { ...toCatchFormValues(context), ...edits };
  const result = createCatchSchema(values, context).safeParse(values);
  return {
    changes: result.data && getChangedFields(original, result.data.fields),
    issues: result.error?.issues,
  };
}

test('an edit of the bait rewrites no other field', () => {
  fc.assert(
    fc.property(
      fc.record({
        lengthCm: fc.option(fc.double({ min: 0, max: 500, noNaN: true })),
        weightKg: fc.option(fc.double({ min: 0, max: 1000, noNaN: true })),
        lat: fc.double({ min: -90, max: 90, noNaN: true }),
        caughtAt: fc.integer({ min: 0, max: NOW + 300_000 }),
      }),
      fc.constantFrom(METRIC_UNITS, IMPERIAL_UNITS),
      (stored, units) => {
        expect(parseEdit(stored, { bait: ' Jig ' }, units).changes).toEqual({ bait: 'Jig' });
      },
    ),
  );
});

test('a cleared length and bait become null', () => {
  const { changes } = parseEdit({ lengthCm: 42, bait: 'Jig' }, { length: '', bait: ' ' });

  expect(changes).toEqual({ lengthCm: null, bait: null });
});

test('every invalid field is reported at once', () => {
  const { issues } = parseEdit(
    {},
    {
      species: null,
      length: '600',
      weight: { amount: '1001', ounces: '' },
      bait: 'x'.repeat(101),
      time: NOW + 1,
      location: toLocationInput(null),
      notes: 'x'.repeat(2001),
    },
  );

  expect(issues?.map(({ path }) => path[0])).toEqual([
    'species',
    'length',
    'weight',
    'bait',
    'time',
    'location',
    'notes',
  ]);
});

describe('time', () => {
  test('a chosen time is read on the clock of the chosen spot', () => {
    const time = { year: 2027, month: 5, day: 11, hour: 17, minute: 21 };

    const { changes } = parseEdit({}, { time, location: toLocationInput(SYDNEY) });

    expect(changes?.caughtAt).toBe(Date.parse('2027-05-11T17:21:00+10:00'));
  });

  test('moving a stored catch to another zone keeps 28 Dec 21:30', () => {
    const caughtAt = Date.parse('2026-12-28T21:30:00-05:00');

    const { changes } = parseEdit({ caughtAt }, { location: toLocationInput(SYDNEY) });

    expect(changes?.caughtAt).toBe(Date.parse('2026-12-28T21:30:00+11:00'));
  });

  test('a move keeps the instant when the same reading would be in the future', () => {
    const denver = toLocationInput({ lat: 39.74, lon: -104.99 });

    const { changes } = parseEdit({ caughtAt: NOW - MINUTE_MS }, { location: denver });

    expect(changes).toEqual(denver.coordinates);
  });

  test('the year 1890 is refused', () => {
    const { issues } = parseEdit(
      {},
      { time: { year: 1890, month: 5, day: 1, hour: 7, minute: 0 } },
    );

    expect(issues?.[0].message).toBe('The date must be in 1900 or later');
  });
});

describe('a photo’s details', () => {
  const OLD_TIME = { localTime: '2026-12-28T21:30:00', utcOffsetMinutes: null };
  const INITIAL_FIX = { ...toLocationInput(CHARLESTON), isInitialFix: true };

  function createPhoto(overrides: Partial<Photo>): Photo {
    const size = { width: 1280, height: 960 };
    return {
      uri: 'a.jpg',
      source: 'gallery',
      position: null,
      captureTime: null,
      ...size,
      ...overrides,
    };
  }

  function createValues(overrides: Partial<Photo>, location = INITIAL_FIX) {
    const photo = { photoKey: null, newPhoto: createPhoto(overrides), replacedValues: null };
    return { photo, time: NOW, location };
  }

  test.each([
    ['an old time', { captureTime: OLD_TIME }, true],
    ['another position', { position: SYDNEY }, true],
    ['the form’s own position', { position: CHARLESTON }, false],
    [
      'a time 3 minutes ago',
      { captureTime: { ...OLD_TIME, localTime: '2027-05-11T07:38:00' } },
      false,
    ],
    ['a camera photo’s last known position', { source: 'camera', position: SYDNEY }, false],
    ['no details', {}, false],
  ])('%s is offered: %j', (_name, overrides, expected) => {
    expect(hasOpenPhotoOffer(createValues(overrides), NOW)).toBe(expected);
  });

  test('an old time without a position empties the phone’s fix', () => {
    const { location } = acceptPhotoOffer(createValues({ captureTime: OLD_TIME }), NOW);

    expect(location.coordinates).toBeNull();
  });

  test('an old time without a position keeps a spot that the angler chose', () => {
    const chosenLocation = { ...INITIAL_FIX, isInitialFix: false };

    const values = acceptPhotoOffer(createValues({ captureTime: OLD_TIME }, chosenLocation), NOW);

    expect(values.location).toBe(chosenLocation);
  });

  test('a time within the hour keeps the phone’s fix', () => {
    const captureTime = { ...OLD_TIME, localTime: '2027-05-11T07:11:00' };

    expect(acceptPhotoOffer(createValues({ captureTime }), NOW).location).toBe(INITIAL_FIX);
  });

  test('a second photo does not keep the first one’s time and spot', () => {
    const first = acceptPhotoOffer(createValues({ captureTime: OLD_TIME, position: SYDNEY }), NOW);

    const second = replacePhoto(first, createPhoto({ uri: 'b.jpg' }));

    expect(second).toMatchObject({ time: NOW, location: INITIAL_FIX });
  });
});

test.each([
  ['a large edit of an old catch', 40 * DAY_MS, HOUR_MS, true],
  ['a small edit of an old catch', 40 * DAY_MS, 10 * MINUTE_MS, false],
  ['a large edit of yesterday’s catch', DAY_MS, HOUR_MS, false],
])('mayLoseWeather for %s', (_name, ageMs, shiftMs, expected) => {
  const snapshot = { ...CHARLESTON, caughtAt: NOW - ageMs, status: 'ok' } as Snapshot;
  const edited = createCatchFields({ caughtAt: snapshot.caughtAt + shiftMs });

  expect(mayLoseWeather(snapshot, edited, NOW)).toBe(expected);
});
